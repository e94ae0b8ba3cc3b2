import { ScrollView, StyleSheet } from 'react-native';
import { useCurrentQuestion } from '../contexts/DialogContext';
import { t } from '../functions/shared/language.js';
import { Button, ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { fontSize, space } from './theme';

const LETTER_WIDTH = 9;

/** On a narrow phone the buttons stack, rather than break a long word. */
const widthToFit = (words) => Math.max(110, ...words.split(' ').map(({ length }) => length * LETTER_WIDTH + 24));

export function DialogHost() {
  const question = useCurrentQuestion();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive, answer } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <ScrollView style={styles.words} contentContainerStyle={styles.spaced}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        {Boolean(message) && <Text>{message}</Text>}
      </ScrollView>
      <ButtonRow minWidth={widthToFit(`${cancelLabel} ${confirmLabel}`)}>
        <Button label={cancelLabel} onPress={() => answer(false)} />
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => answer(true)} />
      </ButtonRow>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 0 },
  spaced: { gap: space.sm },
  title: { fontSize: fontSize.heading },
});
