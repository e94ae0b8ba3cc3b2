import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Sheet } from '../Sheet';
import { colors, space } from '../theme';
import { ChoiceButton } from './ChoiceButton';
import { controlLook, FieldFrame } from './FieldFrame';

/** A choice outside a form. `options` maps each value to its label; `emptyLabel` adds a choice of none, which is ''. */
export function Select({ ref, label, hint, error, options, emptyLabel, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const placeholder = emptyLabel ?? 'Choose';
  const choices = [...(emptyLabel || !value ? [['', placeholder]] : []), ...Object.entries(options)];
  // On iOS the picker is a wheel, too tall to stand in a form.
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.accent}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.inline}
    >
      {choices.map(([choice, name]) => (
        <Picker.Item key={choice} value={choice} label={name} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame ref={ref} label={label} hint={hint} error={error}>
      {isWheel ? (
        <ChoiceButton label={label} shown={options[value]} placeholder={placeholder} onPress={() => setIsOpen(true)} />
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

const styles = StyleSheet.create({
  inline: { ...controlLook, fontFamily: 'System', paddingLeft: space.sm, marginRight: space.sm },
  wheelItem: { color: colors.strong },
});
