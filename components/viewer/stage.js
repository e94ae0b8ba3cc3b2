import { StyleSheet } from 'react-native';
import { t } from '../../functions/shared/language.js';
import { Text } from '../Text';
import { colors, space } from '../theme';

/** A file takes the whole width, past the page's margins. */
export const stageLook = { flex: 1, marginHorizontal: -space.lg, overflow: 'hidden', backgroundColor: colors.canvas };

export const MAX_ZOOM = 5;

export function Caption({ text = t('files.zoomHint') }) {
  return (
    <Text variant="hint" centered style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: space.sm },
});
