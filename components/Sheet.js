import { StyleSheet, View } from 'react-native';
import { t } from '../functions/shared/language.js';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Spread } from './Spread';
import { Text } from './Text';
import { space } from './theme';
import { SheetToastHost } from './ToastHost';

/** A bottom sheet, shown while it is mounted. `isTall` makes room for a list. */
export function Sheet({ title, onClose, onDone = onClose, doneLabel = t('common.done'), isTall, children }) {
  return (
    <Overlay label={title} onClose={onClose} isAtBottom isTall={isTall}>
      <Spread>
        <Text variant="heading" tone="accent" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label={t('common.close')} tone="strong" onPress={onClose} />
      </Spread>
      <View style={[styles.body, isTall && styles.tall]}>
        {children}
        <SheetToastHost />
      </View>
      <Button variant="primary" label={doneLabel} onPress={onDone} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  body: { flexShrink: 1, gap: space.md },
  tall: { flex: 1 },
});
