import { StyleSheet, View } from 'react-native';
import { Input } from '../../../components/fields/Input';
import { IconButton } from '../../../components/IconButton';
import { space } from '../../../components/theme';
import { LIMITS } from '../../../functions/shared/limits.js';

export function RosterSearchBar({ value, onChange, onSubmit, onOpenFilters }) {
  return (
    <View style={styles.bar}>
      <View style={styles.box}>
        <Input
          label="Search by name, or paste a brief"
          hidesLabel
          placeholder="Name, or paste a brief"
          kind="search"
          returnKeyType="search"
          maxLength={LIMITS.messageLength}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      {Boolean(value) && <IconButton icon="close" label="Clear search" tone="hint" onPress={() => onChange('')} />}
      <IconButton icon="options" label="Filters" onPress={onOpenFilters} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The last icon lines up with the header's.
  bar: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  box: { flex: 1, marginRight: space.xs },
});
