import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';

/** Weight is never on screen until it is asked for. */
export function WeightToggle({ isShown, onChange }) {
  return (
    <Row
      title={isShown ? t('measurements.form.hideWeight') : t('measurements.form.showWeight')}
      trailing={<Icon name={isShown ? 'eye-off-outline' : 'eye-outline'} size={20} />}
      onPress={() => onChange(!isShown)}
    />
  );
}

export function PrivacyNote({ isOwn }) {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" tone="hint" size={14} />
      <Text variant="hint">{isOwn ? t('measurements.form.ownPrivacy') : t('measurements.form.privacy')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
