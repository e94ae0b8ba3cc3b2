import { wordOr } from '../language.js';
import contracts from './contracts.js';
import deletion from './deletion.js';
import events from './events.js';
import freshness from './freshness.js';
import mail from './mail.js';
import payments from './payments.js';
import profile from './profile.js';
import shoots from './shoots.js';
import support from './support.js';

/**
 * type → `{ kind, screen, mailTopic?, letter?, title(values), body?(values) }`. `kind` is its group and `screen` the route
 * that it opens. With a `mailTopic` it is also mailed, in place of anything still queued on that topic and target.
 */
export const NOTICE_TYPES = {
  ...contracts,
  ...deletion,
  ...events,
  ...freshness,
  ...mail,
  ...payments,
  ...profile,
  ...shoots,
  ...support,
};

/** A title is mailed, so these are all that it is given: days, times, counts and keys from fixed lists. */
const TITLE_FACTS = ['day', 'oldDay', 'lastDay', 'time', 'oldTime', 'timeZone', 'count', 'kind', 'status', 'variant'];

export const titleFactsOf = (values) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => TITLE_FACTS.includes(name)));

export const titleOf = ({ type, values = {} }) => NOTICE_TYPES[type].title(titleFactsOf(values));

export const bodyOf = ({ type, values = {} }) => NOTICE_TYPES[type].body?.(values) ?? '';

/** `{ title, body }` in the reader's language, or as stored if another release gave it a type or facts unknown here. */
export function wordNotice({ title, body, ...notice }) {
  return wordOr({ title, body }, () => ({ title: titleOf(notice), body: bodyOf(notice) }));
}
