export async function startFakeGateway() {
  return { stop() {} };
}
