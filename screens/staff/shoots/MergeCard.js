import { Fragment } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Text } from '../../../components/Text';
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
  return (record[field] && (show ?? String)(record[field])) || 'Emptied';
}

/** What a colleague saved while this editor was open. */
export function MergeCard({ noun, labels, theirs, taken, disputed, takeTheirs }) {
  const findMember = useMemberLookup(theirs.memberIds);
  const renderTheirs = (field) => (
    <Detail key={field} label={labels[field]} value={showField(theirs, field, (id) => findMember(id)?.fullName)} />
  );
  return (
    <Card outlined title={`Someone else saved this ${noun} first`}>
      {disputed.length > 0 && <Text>You both changed these. The form keeps yours, and theirs was:</Text>}
      {disputed.map((field) => (
        <Fragment key={field}>
          {renderTheirs(field)}
          <Button
            compact
            label="Use theirs"
            spokenLabel={`Use theirs: ${labels[field]}`}
            onPress={() => takeTheirs(field)}
          />
        </Fragment>
      ))}
      {taken.length > 0 && <Text>These changes of theirs are now in your form:</Text>}
      {taken.map(renderTheirs)}
      {taken.length + disputed.length === 0 && <Text>Your form already agrees with it.</Text>}
    </Card>
  );
}
