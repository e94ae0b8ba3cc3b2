import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/Segments';
import { t } from '../../functions/shared/language.js';
import { SCALES, showUnit, UNIT_SYSTEMS } from '../../functions/shared/measurements/units.js';
import { useUnits } from '../../src/hooks/usePreference';

const symbolsOf = ({ metric, imperial }) => ({ metric: showUnit(metric), imperial: showUnit(imperial) });

/** Names the two systems, or with `symbols` ('length' or 'weight') only their units, to fit beside other things. */
export function UnitsSwitch({ symbols }) {
  const [units, setUnits] = useUnits();
  return (
    <View style={styles.room}>
      <Segments
        label={t('measurements.units')}
        options={symbols ? symbolsOf(SCALES[symbols]) : UNIT_SYSTEMS}
        value={units}
        onChange={setUnits}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { minWidth: 116 },
});
