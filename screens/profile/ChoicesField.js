import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Tag, TagRow } from '../../components/Tag';
import { Text } from '../../components/Text';
import { knownKeys } from '../../functions/shared/talents.js';

/** Any number of `options`, as the field `name` of the form around it. Its value is their keys. */
export function ChoicesField({ name, label, options }) {
  const { value, onChange } = useController({ name }).field;
  const toggle = (key) =>
    onChange(value.includes(key) ? value.filter((other) => other !== key) : knownKeys(options, [...value, key]));
  return (
    <View>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <TagRow role="group" aria-label={label}>
        {Object.entries(options).map(([key, words]) => (
          <Tag
            key={key}
            role="checkbox"
            aria-checked={value.includes(key)}
            label={words}
            icon={value.includes(key) ? 'checkmark' : 'add'}
            isOn={value.includes(key)}
            onPress={() => toggle(key)}
          />
        ))}
      </TagRow>
    </View>
  );
}
