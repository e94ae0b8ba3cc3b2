import { SHOOT_STATUSES } from '../../../functions/shared/shoots/terms.js';
import { nameZone } from '../../../functions/shared/timeZones.js';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { showWeekday } from '../../shoots/wording';

function showField(record, field, nameOf) {
  const each = (showRow) => (rows) => rows.map(showRow).join(', ');
  const show = {
    projectId: () => record.projectTitle,
    status: (status) => SHOOT_STATUSES[status],
    date: showWeekday,
    embargoDate: showWeekday,
    startDate: showWeekday,
    endDate: showWeekday,
    timeZone: nameZone,
    memberIds: each(nameOf),
    ownCalls: each(({ memberId, time }) => `${nameOf(memberId)} ${time}`),
    schedule: each(({ time, label }) => `${label} ${time}`),
    photoLinks: each(({ url }) => url),
  }[field];
  return record[field] && (show ?? String)(record[field]);
}

/** The `showField` of `MergingFormPage`, for a shoot or project. */
export function useShownField(merge) {
  const findMember = useMemberLookup(merge?.theirs.memberIds);
  return (record, field) => showField(record, field, (id) => findMember(id)?.fullName);
}
