import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { KEY_MEASUREMENTS, measurementLabel } from '../../functions/shared/measurements/catalogue.js';
import { showMeasurement } from '../../functions/shared/measurements/show.js';

export function MeasurementsSection({ member, memberId }) {
  const navigation = useNavigation();
  const edit = {
    icon: 'create-outline',
    label: 'Edit measurements',
    onPress: () => navigation.navigate('EditMeasurements', { memberId }),
  };
  return (
    <>
      <SectionTitle title="Measurements" action={edit} />
      <View style={styles.grid}>
        {KEY_MEASUREMENTS.map((field) => (
          <Card key={field} style={styles.tile}>
            <Text variant="label">{measurementLabel(field, member, { short: true })}</Text>
            <Text variant="figure">{showMeasurement(field, member[field], 'metric') || '–'}</Text>
          </Card>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, flexBasis: 100, gap: 2, padding: 12 },
});
