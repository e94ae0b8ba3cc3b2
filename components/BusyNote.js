import { t } from '../functions/shared/language.js';
import { describeCommitment, isBusy } from '../functions/shared/shoots/clashes.js';
import { Text } from './Text';

/** For staff: what a member already has on the days in question. */
export function BusyNote({ commitments, numberOfLines }) {
  if (!commitments) return null;
  return (
    <Text variant="hint" tone={isBusy(commitments) ? 'danger' : 'accent'} numberOfLines={numberOfLines}>
      {isBusy(commitments) ? describeCommitment(commitments[0]) : t('roster.busy.otherOption')}
    </Text>
  );
}
