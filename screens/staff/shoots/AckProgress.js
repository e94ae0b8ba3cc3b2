import { Text } from '../../../components/Text';
import { countOf } from '../../../functions/shared/text.js';

function describe(askedCount, waitingCount) {
  if (askedCount === 0) return ['Nobody cast yet', 'hint'];
  if (waitingCount === undefined) return [countOf(askedCount, 'person', 'people'), 'hint'];
  if (waitingCount === 0) return ['Everyone has acknowledged', 'success'];
  return [`${askedCount - waitingCount} of ${askedCount} acknowledged`, 'accent'];
}

/** `waiting` holds the unanswered acks, also of people taken off. Without it, this gives only the size of the cast. */
export function AckProgress({ shoot, waiting }) {
  const asked = new Set([...shoot.memberIds, ...(waiting ?? []).map(({ memberId }) => memberId)]);
  const [words, tone] = describe(asked.size, waiting?.length);
  return (
    <Text variant="hint" tone={tone}>
      {words}
    </Text>
  );
}
