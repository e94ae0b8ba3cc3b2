import { html } from '../../../components/print/template';
import { MINUTE_MS } from '../../../functions/shared/days.js';
import { freshnessOf } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { clientViewOf } from '../../../functions/shared/measurements/clientView.js';
import { showPhone } from '../../../functions/shared/phone.js';
import { statusOf } from '../../../functions/shared/shoots/terms.js';
import { localDay, showDay } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { nameUnusualDay, statusBadge } from '../../shoots/wording';

function phoneOf({ phone, guardian }, { isMinor }) {
  if (!isMinor) return phone && showPhone(phone);
  return guardian?.phone && t('sheets.guardianPhone', { phone: showPhone(guardian.phone) });
}

/** What a sheet may say of each of `members`: what a client may see, their `marks`, and their `phone` only if chosen. */
export function describeCast({ shoot, members, withPhones, now }) {
  return members.map((member) => {
    const view = clientViewOf(member, localDay(now));
    const isHeld = shoot.status === 'confirmed' && statusOf(shoot, member.id) === 'option';
    return {
      ...view,
      marks: [isHeld && t('shoots.status.option'), view.isMinor && t('sheets.minor')].filter(Boolean),
      isFresh: freshnessOf(member, now) === 'fresh',
      phone: withPhones && phoneOf(member, view),
    };
  });
}

export const printMarks = (marks) => marks.map((mark) => html` <span class="mark">${mark}</span>`);

/** A sheet as `useSharing` prints it. It says when it was made, on the shoot's clock: a later one may replace it. */
export function sheetDocument({ shoot, now }, { name, body, note, style }) {
  const day = showDay(shoot.date, { weekday: true, year: true });
  const [madeOn, madeAt] = new Date(now + shoot.utcOffset * MINUTE_MS).toISOString().split('T');
  const asOf = t('sheets.asOf', { day: showDay(madeOn, { year: true }), time: madeAt.slice(0, 5) });
  const subheading = joinFacts(name, day, nameUnusualDay(shoot), statusBadge(shoot).label);
  return {
    title: `${name} ${shoot.date} ${shoot.projectTitle}`,
    pages: [{ heading: shoot.projectTitle, subheading, body, footnote: `${note} ${asOf}` }],
    style,
  };
}
