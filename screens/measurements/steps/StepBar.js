import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../functions/shared/language.js';
import { UnitsSwitch } from '../UnitsSwitch';

/** How far "Measure me" has come, the way to the step before, and the units. */
export function StepBar({ place, steps, onBack }) {
  const position =
    place < steps.length
      ? t('measurements.steps.position', { step: place + 1, total: steps.length })
      : t('measurements.steps.review');
  return (
    <>
      <Spread>
        {place > 0 ? (
          <Touchable aria-label={t('measurements.steps.previous', { position })} onPress={onBack} style={styles.back}>
            <Icon name="chevron-back" size={18} />
            <Text variant="hint">{position}</Text>
          </Touchable>
        ) : (
          <Text variant="hint">{position}</Text>
        )}
        <UnitsSwitch symbols={steps[place] === 'weightKg' ? 'weight' : 'length'} />
      </Spread>
      <View aria-hidden style={styles.track}>
        {steps.map((step, order) => (
          <View key={step} style={[styles.notch, order <= place && styles.reached]} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  back: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
  track: { flexDirection: 'row', gap: space.xs },
  notch: { flex: 1, height: 3, borderRadius: radius.pill, backgroundColor: colors.raised },
  reached: { backgroundColor: colors.accent },
});
