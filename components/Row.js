import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** A list item. `badge` is `{ label, tone }`; `leading` and `trailing` replace the icon and the chevron. */
export function Row({ icon, leading, title, subtitle, badge, trailing, onPress, children, ...props }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.row} onPress={onPress} {...props}>
      {leading ?? (icon && <Icon name={icon} />)}
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && <Text variant="hint">{subtitle}</Text>}
          {children}
        </View>
        {Boolean(badge) && <Badge {...badge} />}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" tone="hint" size={18} />)}
    </Frame>
  );
}

/** A row that is on or off. */
export function CheckRow({ isChecked, onChange, ...row }) {
  const box = (
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} tone={row.disabled ? 'idle' : 'accent'} size={24} />
  );
  return <Row role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} trailing={box} {...row} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
  },
  // The badge drops under the words when they would be squeezed.
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
