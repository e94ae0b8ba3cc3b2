import { StyleSheet, View } from 'react-native';
import { splitNote } from '../functions/shared/shoots/notes.js';
import { useOpenLink } from '../src/hooks/handOver';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';
import { Touchable } from './Touchable';

/** A note with its links as controls. With `ticks`, from `useTicks`, its dashed lines are a checklist. */
export function NoteLines({ note, ticks, variant = 'body' }) {
  const { openWebPage } = useOpenLink();
  return (
    <View>
      {splitNote(note ?? '').map(({ key, text, isItem, links }) => (
        <View key={key}>
          {isItem && ticks ? (
            <Item text={text} isTicked={ticks.has(key)} onPress={() => ticks.toggle(key)} />
          ) : (
            Boolean(text) && (
              <Text variant={variant} selectable style={styles.prose}>
                {isItem ? `• ${text}` : text}
              </Text>
            )
          )}
          {links.map(({ url, label }) => (
            <Touchable key={url} role="link" onPress={() => openWebPage(url)} style={styles.control}>
              <Icon name="link-outline" />
              <Text tone="accent" numberOfLines={1} style={styles.link}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

function Item({ text, isTicked, onPress }) {
  return (
    <Touchable role="checkbox" aria-checked={isTicked} onPress={onPress} style={styles.control}>
      <Icon name={isTicked ? 'checkbox' : 'square-outline'} />
      <Text>{text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prose: { paddingVertical: 2 },
  control: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  link: { textDecorationLine: 'underline' },
});
