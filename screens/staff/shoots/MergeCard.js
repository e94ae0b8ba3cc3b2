import { Fragment } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Text } from '../../../components/Text';
import { SHOOT_STATUSES } from '../../../functions/shared/shoots/terms.js';
import { nameZone } from '../../../functions/shared/timeZones.js';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { showWeekday } from '../../shoots/wording';
import { SHOOT_LABELS } from './labels';

function showField(shoot, field, nameOf) {
  const each = (showRow) => (rows) => rows.map(showRow).join(', ');
  const show = {
    projectId: () => shoot.projectTitle,
    status: (status) => SHOOT_STATUSES[status],
    date: showWeekday,
    embargoDate: showWeekday,
    timeZone: nameZone,
    memberIds: each(nameOf),
    ownCalls: each(({ memberId, time }) => `${nameOf(memberId)} ${time}`),
    schedule: each(({ time, label }) => `${label} ${time}`),
    photoLinks: each(({ url }) => url),
  }[field];
  return (shoot[field] && (show ?? String)(shoot[field])) || 'Emptied';
}

/** What a colleague saved while this editor was open. */
export function MergeCard({ merge: { shoot, taken, disputed }, onTakeTheirs }) {
  const findMember = useMemberLookup();
  const theirs = (field) => (
    <Detail key={field} label={SHOOT_LABELS[field]} value={showField(shoot, field, (id) => findMember(id)?.fullName)} />
  );
  return (
    <Card outlined title="Someone else saved this shoot first">
      {disputed.length > 0 && <Text>You both changed these. The form keeps yours, and theirs was:</Text>}
      {disputed.map((field) => (
        <Fragment key={field}>
          {theirs(field)}
          <Button
            compact
            label="Use theirs"
            spokenLabel={`Use theirs: ${SHOOT_LABELS[field]}`}
            onPress={() => onTakeTheirs(field)}
          />
        </Fragment>
      ))}
      {taken.length > 0 && <Text>These changes of theirs are now in your form:</Text>}
      {taken.map(theirs)}
      {taken.length + disputed.length === 0 && <Text>Your form already agrees with it.</Text>}
    </Card>
  );
}
