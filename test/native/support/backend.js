import { fork } from 'node:child_process';
import { once } from 'node:events';

// The Admin SDK cannot load under a phone preset, so it runs in a process of its own.
const worker = fork('test/native/support/backendWorker.js', { execArgv: [] });
afterAll(() => worker.kill());

let lastCall = Promise.resolve();

async function call(name, args) {
  worker.send({ name, args });
  const [{ result, error }] = await once(worker, 'message');
  if (error) throw new Error(error);
  return result;
}

/** The exports of test/support's people, shoots, database and stack, such as `backend.addPerson()`, over JSON. */
export const backend = new Proxy(
  {},
  {
    get:
      (_, name) =>
      (...args) =>
        (lastCall = lastCall.catch(() => {}).then(() => call(name, args))),
  },
);
