import { Button } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Spread } from './Spread';
import { Text } from './Text';

/** A bottom sheet, shown while it is mounted. It covers toasts, so close it before a write. `isTall` makes room for a list. */
export function Sheet({ title, onClose, onDone = onClose, doneLabel = 'Done', isTall, children }) {
  return (
    <Overlay label={title} onClose={onClose} isAtBottom isTall={isTall}>
      <Spread>
        <Text variant="heading" tone="accent" role="heading">
          {title}
        </Text>
        <IconButton icon="close" label="Close" tone="strong" onPress={onClose} />
      </Spread>
      {children}
      <Button variant="primary" label={doneLabel} onPress={onDone} />
    </Overlay>
  );
}
