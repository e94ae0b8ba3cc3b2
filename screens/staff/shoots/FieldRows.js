import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { t } from '../../../functions/shared/language.js';

/** A list in a form that grows by the row `blank`. `children(path, number)` gives a row's `Cell`s, counting from 1. */
export function FieldRows({ name, blank, max, children }) {
  const { fields, append, remove } = useFieldArray({ name });
  const error = useFormState({ name }).errors[name];
  const refusal = error?.root?.message ?? error?.message;
  return (
    <>
      {fields.map(({ id }, place) => (
        <View key={id} style={styles.row}>
          <View style={styles.fill}>
            <Cells>{children(`${name}.${place}`, place + 1)}</Cells>
          </View>
          <View style={styles.remove}>
            <IconButton
              icon="close"
              tone="hint"
              label={t(`booking.remove.${name}`, { number: place + 1 })}
              onPress={() => remove(place)}
            />
          </View>
        </View>
      ))}
      {Boolean(refusal) && (
        <Text variant="hint" tone="danger" role="alert">
          {refusal}
        </Text>
      )}
      {fields.length < max && (
        <Button compact icon="add" label={t(`booking.add.${name}`)} onPress={() => append(blank)} />
      )}
    </>
  );
}

export function Cells({ children }) {
  return <View style={styles.cells}>{children}</View>;
}

/** Takes at least `width`, moving to a line of its own when that does not fit. With `isWide` it takes what is left. */
export function Cell({ width, isWide, children }) {
  const flexBasis = width * useWindowDimensions().fontScale;
  return <View style={{ flexBasis, flexShrink: 1, flexGrow: isWide ? 1 : 0 }}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginRight: -space.sm },
  fill: { flex: 1 },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  remove: { paddingTop: space.lg },
});
