import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { describeRosterFilters } from '../../../functions/shared/roster/filters.js';
import { joinFacts } from '../../../utils/words';

const showFilters = (filters) => joinFacts(...describeRosterFilters(filters).map(({ words }) => words));

export const nameRole = (place) => t('roster.brief.role', { number: place + 1 });

/** The client's own words, with those in `marks` highlighted. */
function MarkedText({ text, marks }) {
  const edges = [0, ...marks.flatMap(({ start, end }) => [start, end]), Math.min(text.length, LIMITS.noteLength)];
  const cuts = [...new Set(edges)].sort((a, b) => a - b);
  const parts = cuts.slice(1).map((end, place) => {
    const words = text.slice(cuts[place], end);
    if (!marks.some((mark) => mark.start < end && mark.end >= end)) return words;
    return (
      <Text key={end} variant="strong" bold style={styles.mark}>
        {words}
      </Text>
    );
  });
  return <Text selectable>{parts}</Text>;
}

/** Shows how a typed or pasted brief was understood, before one of its roles becomes the filters. */
export function BriefCard({ brief: { text, roles }, onApply }) {
  const isOneRole = roles.length === 1;
  return (
    <View style={styles.page}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.asNeeded}
        contentContainerStyle={styles.parts}
      >
        {text.length > LIMITS.noteLength && <Notice message={t('roster.brief.tooLong', { max: LIMITS.noteLength })} />}
        {isOneRole ? (
          <Card outlined>
            <Detail label={t('roster.brief.asksFor')} value={showFilters(roles[0].filters)} />
          </Card>
        ) : (
          <>
            <Text variant="heading">{t('roster.brief.whichRole', { roles: roles.length })}</Text>
            {roles.map(({ filters }, place) => (
              <Row key={place} icon="person-outline" title={nameRole(place)} onPress={() => onApply(place)}>
                <Text>{showFilters(filters)}</Text>
              </Row>
            ))}
          </>
        )}
        <Card>
          <Text variant="label">{t('roster.brief.title')}</Text>
          <MarkedText text={text} marks={roles.flatMap(({ marks }) => marks)} />
          <Text variant="hint">{t('roster.brief.legend')}</Text>
        </Card>
      </ScrollView>
      {isOneRole && <Button variant="primary" label={t('roster.brief.find')} onPress={() => onApply(0)} />}
    </View>
  );
}

/** The brief in a few lines that scroll, to check the filters against. */
export function BriefAtHand({ brief: { text, roles, role } }) {
  return (
    <ScrollView
      role="group"
      aria-label={t('roster.brief.title')}
      tabIndex={0}
      nestedScrollEnabled
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      style={[styles.asNeeded, styles.window]}
      contentContainerStyle={styles.inWindow}
    >
      <MarkedText text={text} marks={roles[role].marks} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: space.sm, paddingBottom: space.sm },
  parts: { gap: space.sm },
  asNeeded: { flexGrow: 0 },
  mark: { backgroundColor: colors.tint },
  // Half a line shows at the foot, as a sign that there is more.
  window: { maxHeight: 82, backgroundColor: colors.surface, borderRadius: radius.medium },
  inWindow: { paddingVertical: space.sm, paddingHorizontal: space.md },
});
