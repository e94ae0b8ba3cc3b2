import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { acknowledgeRemoval } from '../../src/firebase/shootAcks';
import { useSubmit } from '../../src/hooks/useSubmit';
import { REMOVAL_BADGE, showWeekday } from './wording';

/** Stands in for a shoot that the member was taken off, or that was deleted, until they say they have seen it. */
export function RemovalCard({ shootId, projectTitle, date, callTime }) {
  const answer = useSubmit(() => acknowledgeRemoval(shootId), { success: 'Acknowledged' });
  return (
    <Card>
      <Spread>
        <Text variant="label">{showWeekday(date)}</Text>
        <Badge {...REMOVAL_BADGE} />
      </Spread>
      <Text variant="strong">
        Your {callTime} call for {projectTitle} is off.
      </Text>
      <Button label="Got it, I won't go" onPress={answer.submit} isBusy={answer.isBusy} />
    </Card>
  );
}
