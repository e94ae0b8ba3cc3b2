import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { ageOn } from '../../functions/shared/days.js';
import { t } from '../../functions/shared/language.js';
import { labelsFor, SKILLS, SPOKEN_LANGUAGES, TALENTS } from '../../functions/shared/talents.js';
import { localDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { ProfilePhoto } from './ProfilePhoto';

const MOST_OF_A_LIST = 2;
/** With less room than a long surname takes, the words drop under the photo. */
const NAME_WIDTH = 170;

/** One line, so Turkish goes without saying and the rest is left to the section below. */
function summariseWork({ talents, spokenLanguages, skills }) {
  const foreign = spokenLanguages?.filter((language) => language !== 'turkish');
  const few = (labels) => labels.slice(0, MOST_OF_A_LIST).join(', ');
  return joinFacts(
    labelsFor(TALENTS, talents).join(', '),
    few(labelsFor(SPOKEN_LANGUAGES, foreign)),
    few(labelsFor(SKILLS, skills)),
  );
}

/** Who a `useProfile` is about. `action` is an icon button's `{ icon, label, onPress }`. */
export function ProfileHeading({ profile, action, children }) {
  const { fullName, birthDate, address } = profile.data;
  const facts = joinFacts(birthDate && t('profile.age', { count: ageOn(birthDate, localDay()) }), address.city);
  const { fontScale } = useWindowDimensions();
  const work = summariseWork(profile.data);
  return (
    <View style={[styles.heading, profile.isOwn && styles.atTop]}>
      <ProfilePhoto profile={profile} />
      <View style={[styles.words, { flexBasis: NAME_WIDTH * fontScale }]}>
        <Text variant="figure" role="heading">
          {fullName}
        </Text>
        <View style={styles.line}>
          <View style={styles.facts}>
            {Boolean(facts) && <Text tone="accent">{facts}</Text>}
            {Boolean(work) && <Text variant="hint">{work}</Text>}
          </View>
          {action && <IconButton {...action} />}
        </View>
        <View style={styles.badges}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: space.xs },
  atTop: { paddingTop: space.lg },
  words: { flexGrow: 1, flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  facts: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
