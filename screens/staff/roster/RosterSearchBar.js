import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Input } from '../../../components/fields/Input';
import { IconButton } from '../../../components/IconButton';
import { space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';

const LINE_HEIGHT = 24;
const MARGIN = 12;

// A one-line box would turn a pasted brief's line breaks into spaces, and "Kilo: 50-58" would run into "Yaş".
// React Native for web knows only `blurOnSubmit`.
const KEEPS_LINES = { multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true };

export function RosterSearchBar({ value, onChange, onSubmit, onOpenFilters }) {
  const height = LINE_HEIGHT * useWindowDimensions().fontScale + 2 * MARGIN;
  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        <Input
          label={t('roster.search.label')}
          hidesLabel
          placeholder={t('roster.search.placeholder')}
          kind="search"
          returnKeyType="search"
          {...KEEPS_LINES}
          style={[styles.input, { height }]}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      {Boolean(value) && (
        <IconButton icon="close" label={t('roster.search.clear')} tone="hint" onPress={() => onChange('')} />
      )}
      <IconButton icon="options" label={t('roster.filters.title')} onPress={onOpenFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The last icon lines up with the header's.
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  box: { flex: 1, marginRight: space.xs },
  input: { lineHeight: LINE_HEIGHT, paddingTop: MARGIN, paddingBottom: MARGIN },
});
