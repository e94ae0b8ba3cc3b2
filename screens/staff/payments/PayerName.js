import { Text } from '../../../components/Text';
import { useProfile } from '../../../src/hooks/useProfile';
import { joinFacts } from '../../../utils/words';

/** Whose money a staff screen is about, with the code that their transfers carry. */
export function PayerName({ memberId }) {
  const { data: member } = useProfile(memberId);
  return <Text centered>{joinFacts(member?.fullName, member?.referenceCode)}</Text>;
}
