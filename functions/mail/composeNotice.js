import { agencyName } from '../core/settings.js';
import { dayAt } from '../core/time.js';
import { isMinor } from '../shared/days.js';
import { t } from '../shared/language.js';
import { isUninvited } from '../shared/member.js';
import { titleOf } from '../shared/notices/index.js';
import { linkTo } from './links.js';

export const signed = (...paragraphs) => `${[...paragraphs, agencyName()].join('\n\n')}\n`;

/** A notification's title as a mail, with a link to its screen. A minor's guardian gets a copy. */
export function composeNotice(member, facts, now, ...paragraphs) {
  if (member.status === 'inactive' || isUninvited(member)) return null;
  const isChild = isMinor(member, dayAt(now));
  // A parent may get the calls of several children at one address.
  const title = isChild ? `${member.fullName} · ${titleOf(facts)}` : titleOf(facts);
  const guardian = isChild && member.guardian?.email;
  const link = linkTo(facts.target, facts.aboutMemberId);
  const text = signed(title, ...paragraphs, t('mail.openForDetails', { link }));
  return { to: [member.email, guardian].filter(Boolean), subject: title, text };
}
