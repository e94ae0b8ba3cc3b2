import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { showDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { MEASUREMENT_FIELDS } from '../../../functions/shared/measurements/catalogue.js';
import { showMeasurementChange } from '../../../functions/shared/measurements/history.js';
import { measurementLabel } from '../../../functions/shared/measurements/wearer.js';
import { useUnits } from '../../../src/hooks/usePreference';
import { localDay } from '../../../utils/dates';
import { actorOf } from '../confirmation';

export function ChangeCard({ entry: { at, by, changes }, member, isOwn }) {
  const [units] = useUnits();
  return (
    <Card>
      <Text variant="label">{t(`measurements.history.by.${actorOf(by, isOwn)}`, { day: showDay(localDay(at)) })}</Text>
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
