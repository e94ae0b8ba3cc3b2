import { urlOf } from './stack.js';

async function tellEmulators(command) {
  const response = await fetch(`${urlOf('hub')}/functions/${command}`, { method: 'PUT' });
  if (!response.ok) throw new Error(await response.text());
}

/** For bulk set-up: the Functions emulator would start a process for each of the writes. Switching back takes seconds. */
export async function withoutTriggers(write) {
  await tellEmulators('disableBackgroundTriggers');
  try {
    return await write();
  } finally {
    await tellEmulators('enableBackgroundTriggers');
  }
}
