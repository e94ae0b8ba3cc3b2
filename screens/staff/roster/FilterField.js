import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Choices } from '../../../components/fields/Choices';
import { DayPicker } from '../../../components/fields/DayPicker';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';
import { ROSTER_FILTERS } from '../../../functions/shared/roster/filters.js';

// The number pad has no dash for a range.
const RANGE = { keyboardType: 'numbers-and-punctuation', autoCorrect: false };
const KINDS = { size: 'code', suitSize: 'code', braSize: 'code', city: 'name' };

const examplesIn = (units) => ({ heightCm: units === 'imperial' ? `5'9-5'11` : '175-180', age: '18+', size: '36, S' });

/** One of ROSTER_FILTERS in a form. In a wrapping row, two text fields share a line when they fit. */
export function FilterField({ name, units }) {
  const { fontScale } = useWindowDimensions();
  const { options } = ROSTER_FILTERS[name];
  const label = ROSTER_FILTERS[name].label();
  if (options) return <OptionsField name={name} label={label} options={options} />;
  if (name === 'freeOn') return <DaysField name={name} label={label} />;
  const example = examplesIn(units)[name];
  return (
    <View style={name === 'city' ? styles.whole : [styles.half, { flexBasis: `${Math.min(35 * fontScale, 100)}%` }]}>
      <TextField
        name={name}
        label={label}
        placeholder={example ? t('roster.filters.example', { example }) : t('roster.filters.any')}
        {...(KINDS[name] ? { kind: KINDS[name] } : RANGE)}
      />
    </View>
  );
}

/** Like every filter in this form, its value is text. */
function OptionsField({ name, ...choices }) {
  const { ref, value, onChange } = useController({ name }).field;
  return (
    <View style={styles.whole}>
      <Choices ref={ref} value={value.split(',')} onChange={(keys) => onChange(keys.join())} {...choices} />
    </View>
  );
}

/** A day, and once that is chosen a last day too. */
function DaysField({ name, label }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  const [from, to = ''] = value.split('/');
  const picker = (words, day, setDay, frame) => (
    <FieldFrame label={words} {...frame}>
      <DayPicker label={words} day={day} openingDay={from || undefined} onChange={setDay} />
      {Boolean(day) && (
        <IconButton
          icon="close"
          tone="hint"
          label={t('kit.fields.clear', { label: words })}
          onPress={() => setDay('')}
        />
      )}
    </FieldFrame>
  );
  const setDays = (first, last) => onChange(first && last ? `${first}/${last}` : first);
  return (
    <View style={[styles.whole, styles.days]}>
      {picker(label, from, (day) => setDays(day, day < to && to), { ref })}
      {Boolean(from) &&
        picker(t('roster.filters.lastDay'), to, (day) => setDays(from, day), { error: fieldState.error?.message })}
    </View>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: 0 },
  whole: { width: '100%' },
  days: { gap: space.sm },
});
