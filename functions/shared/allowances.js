import { t } from './language.js';
import { Refusal } from './refusal.js';

/** How many of each one account may make in an hour. The rules hold threads and messages to the same numbers. */
export const HOURLY_ALLOWANCES = {
  threads: 10,
  messages: 120,
  cardStarts: 10,
  uploads: 400,
  reminders: 60,
  answers: 30,
};

export const allowancePath = (memberId, kind) => `allowances/${kind}_${memberId}`;

export function requireAllowance(kind, spent = 0) {
  const most = HOURLY_ALLOWANCES[kind];
  if (spent >= most) throw new Refusal(t(`server.tooMany.${kind}`, { most }), { reason: 'too-many' });
}
