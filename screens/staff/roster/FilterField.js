import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TextField } from '../../../components/fields/TextField';
import { Tag, TagRow } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { ROSTER_FILTERS } from '../../../functions/shared/roster/filters.js';

// The number pad has no dash for a range.
const RANGE = { keyboardType: 'numbers-and-punctuation', autoCorrect: false, placeholder: 'Any' };

const looksIn = (units) => ({
  heightCm: { ...RANGE, placeholder: units === 'imperial' ? `e.g. 5'9-5'11` : 'e.g. 175-180' },
  age: { ...RANGE, placeholder: 'e.g. 18+' },
  size: { kind: 'code', placeholder: 'e.g. 36 or S' },
  suitSize: { kind: 'code', placeholder: 'Any' },
  braSize: { kind: 'code', placeholder: 'Any' },
  city: { kind: 'name', placeholder: 'Any' },
});

/** One of ROSTER_FILTERS in a form. In a wrapping row, two text fields share a line when they fit. */
export function FilterField({ name, units }) {
  const { fontScale } = useWindowDimensions();
  const { label, options } = ROSTER_FILTERS[name];
  if (options) return <ChoicesField name={name} label={label} options={options} />;
  return (
    <View style={name === 'city' ? styles.whole : [styles.half, { flexBasis: `${Math.min(35 * fontScale, 100)}%` }]}>
      <TextField name={name} label={label} {...(looksIn(units)[name] ?? RANGE)} />
    </View>
  );
}

function ChoicesField({ name, label, options }) {
  const { value, onChange } = useController({ name }).field;
  const chosen = value.split(',').filter(Boolean);
  const toggle = (key) => (chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key]);
  return (
    <View role="group" aria-label={label} style={styles.whole}>
      <Text variant="label">{label}</Text>
      <TagRow>
        {Object.entries(options).map(([key, option]) => (
          <Tag
            key={key}
            role="checkbox"
            aria-checked={chosen.includes(key)}
            isOn={chosen.includes(key)}
            label={option}
            onPress={() => onChange(toggle(key).join())}
          />
        ))}
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: 0 },
  whole: { width: '100%' },
});
