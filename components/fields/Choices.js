import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { knownKeys } from '../../functions/shared/talents.js';
import { useBringIntoView } from '../pageScroll';
import { Tag, TagRow } from '../Tag';
import { Text } from '../Text';

/** Any number of `options`; `value` is their keys. A form's `ref` scrolls to them. */
export function Choices({ ref, label, options, value, onChange }) {
  const group = useRef(null);
  const bringIntoView = useBringIntoView();
  useImperativeHandle(ref, () => ({ focus: () => bringIntoView(group.current) }));
  const toggle = (key) =>
    onChange(value.includes(key) ? value.filter((other) => other !== key) : knownKeys(options, [...value, key]));
  return (
    <View ref={group} collapsable={false}>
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

/** `Choices` bound to the field `name` of the form around it. */
export function ChoicesField({ name, ...choices }) {
  const { ref, value, onChange } = useController({ name }).field;
  return <Choices ref={ref} value={value} onChange={onChange} {...choices} />;
}
