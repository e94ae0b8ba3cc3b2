/** Works through `items` in turn. One that fails does not hold up the rest; the failures are thrown together at the end. */
export async function attemptEach(items, work) {
  const failures = [];
  for (const item of items) {
    try {
      await work(item);
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw new AggregateError(failures, failures.map(({ message }) => message).join('; '));
}
