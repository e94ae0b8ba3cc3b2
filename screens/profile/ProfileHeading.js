import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { ageOn } from '../../functions/shared/days.js';
import { localDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

export function ProfileHeading({ member, photo, children }) {
  const facts = joinFacts(member.birthDate && ageOn(member.birthDate, localDay()), member.address.city);
  return (
    <View style={styles.heading}>
      {photo}
      <Text variant="figure" role="heading" centered>
        {member.fullName}
      </Text>
      {Boolean(facts) && (
        <Text tone="accent" centered>
          {facts}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: space.xs, paddingTop: space.lg },
});
