import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MediaImage } from '../../components/MediaImage';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

export function Bubble({ message: { text, imageKey, sentAt }, sender, isOwn }) {
  const navigation = useNavigation();
  return (
    <View style={styles.slot}>
      <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
        {Boolean(imageKey) && (
          <Touchable aria-label="Open the image" onPress={() => navigation.navigate('SupportImage', { id: imageKey })}>
            <MediaImage fileKey={imageKey} label="Attached image" style={styles.image} />
          </Touchable>
        )}
        <Text variant="strong" tone={isOwn ? 'onBright' : 'strong'} selectable>
          {text}
        </Text>
        <Text variant="hint" tone={isOwn ? 'onBright' : 'body'}>
          {joinFacts(sender, showMoment(sentAt))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingTop: space.sm },
  bubble: { maxWidth: '85%', gap: space.xs, padding: space.sm, borderRadius: radius.medium },
  own: { alignSelf: 'flex-end', backgroundColor: colors.accent },
  other: { alignSelf: 'flex-start', backgroundColor: colors.raised },
  image: { minWidth: 200, height: 170, borderRadius: radius.small },
});
