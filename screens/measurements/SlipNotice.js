import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { space } from '../../components/theme';
import { showMeasurement } from '../../functions/shared/measurements/show.js';
import { useUnits } from '../../src/hooks/useUnits';

/** Asks about a likely slip. One tap takes the suggestion, and a `value` within limits can always be kept. */
export function SlipNotice({ field, problem: { question, suggestion, error }, entry, value }) {
  const [units] = useUnits();
  const fix = suggestion && {
    label: `Use ${showMeasurement(field, suggestion, units)}`,
    onPress: () => entry.replace(suggestion),
  };
  const keep = !error && { label: `Keep ${showMeasurement(field, value, units)}`, onPress: entry.keep };
  return (
    <View style={styles.apart}>
      <Notice icon="help-circle-outline" message={question} action={fix || keep} />
      {Boolean(fix && keep) && <Button variant="link" compact {...keep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.xs },
});
