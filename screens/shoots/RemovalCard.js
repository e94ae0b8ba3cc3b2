import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { acknowledgeRemoval } from '../../src/firebase/shootAcks';
import { useSubmit } from '../../src/hooks/useSubmit';
import { CallCaption } from './CallHeadline';
import { REMOVAL_BADGE, showWeekday } from './wording';

/** Stands in for a shoot that the member was taken off, or that was deleted, until they say they have seen it. */
export function RemovalCard({ shootId, projectTitle, date, callTime }) {
  const answer = useSubmit(() => acknowledgeRemoval(shootId), { success: 'Acknowledged' });
  return (
    <Card>
      <CallCaption caption={showWeekday(date)} badge={REMOVAL_BADGE} />
      <Text variant="strong">
        Your {callTime} call for {projectTitle} is off.
      </Text>
      <Button label="Got it, I won't go" onPress={answer.submit} isBusy={answer.isBusy} />
    </Card>
  );
}
