import { useProfile } from '../src/hooks/useProfile';
import { Text } from './Text';

/** Tells staff which member a screen is about. A member sees nothing. */
export function WhoseRecord({ memberId }) {
  const { isOwn, data: member } = useProfile(memberId);
  if (isOwn || !member) return null;
  return <Text variant="heading">{member.fullName}</Text>;
}
