import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../components/MediaImage';
import { NoteLines } from '../../components/NoteLines';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { t } from '../../functions/shared/language.js';
import { splitNote } from '../../functions/shared/shoots/notes.js';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

export function Bubble({ message: { text, imageKey, sentAt }, sender, isOwn }) {
  const navigation = useNavigation();
  const urls = new Set(splitNote(text).flatMap(({ links }) => links.map(({ url }) => url)));
  return (
    <View style={[styles.slot, isOwn && styles.ownSlot]}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
        {Boolean(imageKey) && (
          <Touchable
            aria-label={t('support.image.open')}
            onPress={() => navigation.navigate('SupportImage', { id: imageKey })}
          >
            <MediaImage fileKey={imageKey} label={t('support.image.label')} style={styles.image} />
          </Touchable>
        )}
        <Text variant="strong" tone={isOwn ? 'onBright' : 'strong'} selectable>
          {text}
        </Text>
        <Text variant="hint" tone={isOwn ? 'onBright' : 'body'}>
          {joinFacts(sender, showMoment(sentAt))}
        </Text>
      </View>
      {urls.size > 0 && (
        <View style={styles.links}>
          <NoteLines note={[...urls].join('\n')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingTop: space.sm, alignItems: 'flex-start' },
  ownSlot: { alignItems: 'flex-end' },
  links: { maxWidth: '85%' },
  bubble: { maxWidth: '85%', gap: space.xs, padding: space.sm, borderRadius: radius.medium },
  own: { backgroundColor: colors.accent },
  other: { backgroundColor: colors.raised },
  image: { minWidth: 200, height: 170, borderRadius: radius.small },
});
