import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { MEASUREMENT_FIELDS, measurementLabel } from '../../../functions/shared/measurements/catalogue.js';
import { showMeasurementChange } from '../../../functions/shared/measurements/history.js';
import { useUnits } from '../../../src/hooks/useUnits';
import { localDay, showDay } from '../../../utils/dates';
import { byWhom } from '../wording';

export function ChangeCard({ entry: { at, by, changes }, member, isOwn }) {
  const [units] = useUnits();
  return (
    <Card>
      <Text variant="label">{`${showDay(localDay(at))}, ${byWhom(by, isOwn)}`}</Text>
      <View style={styles.changes}>
        {MEASUREMENT_FIELDS.filter((field) => changes[field]).map((field) => (
          <Spread key={field}>
            <Text style={styles.name}>{measurementLabel(field, member, { short: true })}</Text>
            <Text variant="strong">{showMeasurementChange(field, changes[field], units)}</Text>
          </Spread>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  changes: { gap: space.xs },
  name: { flexShrink: 0 },
});
