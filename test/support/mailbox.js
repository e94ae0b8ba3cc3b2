import { eventually, urlOf } from './stack.js';

export async function mailTo(address) {
  return (await (await fetch(urlOf('mailbox'))).json()).filter(({ to }) => to === address);
}

export const setMailOutage = (isDown) => fetch(`${urlOf('mailbox')}/outage`, { method: isDown ? 'PUT' : 'DELETE' });

export function latestTemporaryPassword(address) {
  return eventually(
    async () => /(?:Temporary password|Geçici şifre): (\S+)/.exec((await mailTo(address)).at(-1).text)[1],
  );
}
