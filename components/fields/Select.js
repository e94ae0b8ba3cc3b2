import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { labelOf, t } from '../../functions/shared/language.js';
import { Sheet } from '../Sheet';
import { colors, space, SYSTEM_FONT } from '../theme';
import { ChoiceButton } from './ChoiceButton';
import { controlLook, FieldFrame } from './FieldFrame';

/** A choice outside a form. `options` maps each value to its label; `emptyLabel` adds a choice of none, which is ''. */
export function Select({ ref, label, hint, error, options, emptyLabel, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = emptyLabel ?? t('kit.fields.choose');
  // A stored value that this release does not know stays chosen, rather than pass for the first option.
  const offered = value ? { ...options, [value]: labelOf(options, value) } : options;
  const choices = [...(emptyLabel || !value ? [['', placeholder]] : []), ...Object.entries(offered)];
  // On iOS the picker is a wheel, too tall to stand in a form.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      numberOfLines={2}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.accent}
      itemStyle={styles.wheelItem}
      style={!isWheel && [styles.inline, styles.wrapping]}
    >
      {choices.map(([choice, name]) => (
        <Picker.Item key={choice} value={choice} label={name} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      {isWheel ? (
        <ChoiceButton label={label} shown={offered[value]} placeholder={placeholder} onPress={() => setIsOpen(true)} />
      ) : (
        picker
      )}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}

/** A `Select` bound to the field `name` of the form around it. */
export function SelectField({ name, ...props }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name });
  return <Select ref={ref} value={value} onChange={onChange} error={fieldState.error?.message} {...props} />;
}

const styles = StyleSheet.create({
  inline: { ...controlLook, fontFamily: SYSTEM_FONT, paddingLeft: space.sm, marginRight: space.sm },
  // What `numberOfLines` does on a phone.
  wrapping: Platform.select({ web: { whiteSpace: 'normal', fieldSizing: 'content' }, default: {} }),
  wheelItem: { color: colors.strong },
});
