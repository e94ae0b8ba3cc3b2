import { t } from '../../functions/shared/language.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { describeTimeline, showOnSetContact } from '../../functions/shared/shoots/timeline.js';
import { showZone } from '../../functions/shared/timeZones.js';
import { joinFacts } from '../../utils/words';
import { nameUnusualDay, showWeekday, statusBadge } from './wording';

const joinLines = (lines) => lines.filter(Boolean).join('\n');

/**
 * For a driver, a parent or a crew, who may be in any zone: with `memberId`'s call, or else the general one.
 * `closing` is a last paragraph. Photo links stay out: they may be under embargo.
 */
export function callSheetText(shoot, memberId, closing) {
  const { date, callTime } = callTermsOf(shoot, memberId);
  const day = showWeekday(date);
  const times = describeTimeline(shoot, memberId, t('callSheet.call'));
  const paragraphs = [
    joinLines([
      joinFacts(shoot.projectTitle, nameUnusualDay(shoot), statusBadge(shoot).label),
      callTime
        ? t('callSheet.sharedCall', { day, time: callTime, zone: showZone(shoot.timeZone) })
        : joinFacts(day, t('callSheet.noTime')),
    ]),
    joinLines([shoot.location || t('callSheet.noPlace'), shoot.directions, showOnSetContact(shoot)]),
    times.some(({ isCall }) => !isCall) && joinLines(times.map(({ text }) => text)),
    ...['prepNotes', 'costumeNotes'].map((field) => shoot[field] && `${t(`shoots.field.${field}`)}\n${shoot[field]}`),
    closing,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
