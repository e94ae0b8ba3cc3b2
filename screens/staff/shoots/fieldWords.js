import { showDay } from '../../../functions/shared/days.js';
import { labelsOf } from '../../../functions/shared/language.js';
import { EMPTY_SHOOT_DRAFT } from '../../../functions/shared/shoots/draft.js';
import { nameShootDay, showTerm } from '../../../functions/shared/shoots/terms.js';
import { useMemberLookup } from '../../../src/hooks/useRoster';

/** What the editor calls each field of a draft. */
export const SHOOT_LABELS = labelsOf('shoots.field', Object.keys(EMPTY_SHOOT_DRAFT));

export const shootField = (name) => ({ name, label: SHOOT_LABELS[name] });

/** The `showField` of `MergingFormPage`. */
export function useShownField(merge) {
  const findMember = useMemberLookup(merge?.theirs.memberIds);
  const nameOf = (id) => findMember(id)?.fullName;
  const each = (showRow) => (rows) => rows.map(showRow).join(', ');
  return (shoot, field) => {
    const show = {
      projectId: () => shoot.projectTitle,
      kind: (kind) => nameShootDay({ kind }),
      embargoDate: showDay,
      memberIds: each(nameOf),
      ownCalls: each(({ memberId, time }) => `${nameOf(memberId)} ${time}`),
      photoLinks: each(({ url }) => url),
    }[field];
    return shoot[field] && (show ? show(shoot[field]) : showTerm(field, shoot[field]));
  };
}
