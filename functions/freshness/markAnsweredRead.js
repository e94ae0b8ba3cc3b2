import { markRead } from '../notifications/markRead.js';
import { datedAt, FRESHNESS_TOPICS } from '../shared/freshness.js';
import { NOTICE_TYPES } from '../shared/notices/index.js';
import { toMillis } from './sendRequests.js';

/** Fresh sizes or polaroids, whoever took them, answer the notifications that had asked for them. */
export async function markAnsweredRead({ at, memberId, before, after }) {
  for (const topic of FRESHNESS_TOPICS) {
    if (datedAt(toMillis(after), topic) <= datedAt(toMillis(before), topic)) continue;
    await markRead(memberId, { screen: NOTICE_TYPES[`${topic}Asked`].screen, upTo: at.toMillis() });
  }
}
