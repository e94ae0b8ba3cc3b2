import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { useSetcardAge } from './useSetcardAge';

export function SetcardRow({ member }) {
  const navigation = useNavigation();
  const { isOutdated, summary } = useSetcardAge(member);
  return (
    <Row
      icon="id-card-outline"
      title="Setcard"
      subtitle={summary}
      badge={isOutdated && { label: 'Out of date' }}
      onPress={() => navigation.navigate('Setcard', { memberId: member.id })}
    />
  );
}
