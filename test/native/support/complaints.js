const complaints = [];

for (const level of ['warn', 'error'])
  jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));

/** The warnings and errors logged so far, also while modules loaded. Any that a test leaves will fail it. */
export const takeComplaints = () => complaints.splice(0);

afterEach(() => expect(takeComplaints()).toEqual([]));
