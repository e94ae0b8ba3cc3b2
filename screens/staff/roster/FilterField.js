import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DayPicker } from '../../../components/fields/DayPicker';
import { FieldFrame } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { IconButton } from '../../../components/IconButton';
import { useBringIntoView } from '../../../components/pageScroll';
import { Tag, TagRow } from '../../../components/Tag';
import { Text } from '../../../components/Text';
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
  if (options) return <ChoicesField name={name} label={label} options={options} />;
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

function ChoicesField({ name, label, options }) {
  const { ref, value, onChange } = useController({ name }).field;
  const group = useRef(null);
  const bringIntoView = useBringIntoView();
  useImperativeHandle(ref, () => ({ focus: () => bringIntoView(group.current) }));
  const chosen = value.split(',').filter(Boolean);
  const toggle = (key) => (chosen.includes(key) ? chosen.filter((other) => other !== key) : [...chosen, key]);
  return (
    <View ref={group} role="group" aria-label={label} style={styles.whole}>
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
