import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/Segments';
import { UNIT_SYSTEMS } from '../../functions/shared/measurements/units.js';
import { useUnits } from '../../src/hooks/useUnits';

const SYMBOLS = { length: { metric: 'cm', imperial: 'in' }, weight: { metric: 'kg', imperial: 'lb' } };

/** Names the two systems, or with `symbols` ('length' or 'weight') only their units, to fit beside other things. */
export function UnitsSwitch({ symbols }) {
  const [units, setUnits] = useUnits();
  return (
    <View style={styles.room}>
      <Segments label="Units" options={SYMBOLS[symbols] ?? UNIT_SYSTEMS} value={units} onChange={setUnits} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minWidth: 116 },
});
