import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { showMeasurement } from '../../functions/shared/measurements/show.js';
import { useUnits } from '../../src/hooks/usePreference';

/** Asks about a likely slip. One tap takes the suggestion or a choice, and a `value` within limits can always be kept. */
export function SlipNotice({ field, problem: { question, suggestion, choices, error }, entry, value }) {
  const [units] = useUnits();
  const show = (amount) => showMeasurement(field, amount, units);
  const fix = suggestion && {
    label: t('measurements.doubt.use', { value: show(suggestion) }),
    onPress: () => entry.replace(suggestion),
  };
  const keep = !error && { label: t('measurements.doubt.keep', { value: show(value) }), onPress: entry.keep };
  return (
    <View style={styles.apart}>
      <Notice icon="help-circle-outline" message={question} action={!choices && (fix || keep)} />
      {choices && (
        <ButtonRow minWidth={130}>
          {choices.map((choice) => (
            <Button
              key={choice.value}
              compact
              label={t('measurements.doubt.useFor', { origin: choice.origin, value: show(choice.value) })}
              onPress={() => entry.replace(choice.value)}
            />
          ))}
        </ButtonRow>
      )}
      {Boolean((fix || choices) && keep) && <Button variant="link" compact {...keep} />}
    </View>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.xs, gap: space.xs },
});
