import { Text } from '../../../components/Text';
import { countOf } from '../../../functions/shared/text.js';

function describe(castSize, waitingCount) {
  if (castSize === 0) return ['Nobody cast yet', 'hint'];
  if (waitingCount === undefined) return [countOf(castSize, 'person', 'people'), 'hint'];
  if (waitingCount === 0) return ['Everyone has acknowledged', 'success'];
  return [`${castSize - waitingCount} of ${castSize} acknowledged`, 'accent'];
}

/** Without a `waitingCount`, only the size of the cast. */
export function AckProgress({ castSize, waitingCount }) {
  const [words, tone] = describe(castSize, waitingCount);
  return (
    <Text variant="hint" tone={tone}>
      {words}
    </Text>
  );
}
