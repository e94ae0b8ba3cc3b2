import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { t } from '../../functions/shared/language.js';
import { POLAROID_SLOTS, polaroidsOf } from '../../functions/shared/polaroids.js';
import { useNow } from '../../src/hooks/useNow';
import { describeAge } from './dating';
import { frameLook, SlotPicture } from './SlotPicture';

const SMALL_SLOTS = [
  ['half', 'full'],
  ['hairUp', 'side'],
];

/** The five slots as their member sees them, or as staff do when `memberId` is given. */
export function PolaroidsSection({ member, memberId }) {
  const navigation = useNavigation();
  const now = useNow();
  const polaroids = polaroidsOf(member);
  const open = (slot) => navigation.navigate('Polaroids', { memberId, slot });

  return (
    <>
      <SectionTitle
        title={t('polaroids.title')}
        note={polaroids.length > 0 && describeAge(polaroids, now)}
        action={polaroids.length > 0 && { icon: 'camera-outline', label: t('polaroids.open'), onPress: open }}
      />
      {polaroids.length === 0 ? (
        <Row
          icon="camera-outline"
          title={t('polaroids.open')}
          aria-label={t('polaroids.open')}
          subtitle={t('polaroids.purpose')}
          onPress={open}
        />
      ) : (
        <View style={styles.sheet}>
          <Tile member={member} slot="face" onOpen={open} />
          <View style={styles.column}>
            {SMALL_SLOTS.map((pair) => (
              <View key={pair[0]} style={styles.pair}>
                {pair.map((slot) => (
                  <Tile key={slot} member={member} slot={slot} onOpen={open} isSmall />
                ))}
              </View>
            ))}
          </View>
        </View>
      )}
    </>
  );
}

function Tile({ member, slot, onOpen, isSmall }) {
  const isFilled = Boolean(member.polaroids[slot]);
  const name = { slot: POLAROID_SLOTS[slot] };
  return (
    <Touchable
      aria-label={isFilled ? t('polaroids.view', name) : t('polaroids.add', name)}
      onPress={() => onOpen(slot)}
      style={[frameLook, styles.tile, !isSmall && styles.large, !isFilled && styles.empty]}
    >
      {isFilled ? (
        <SlotPicture member={member} slot={slot} isSmall={isSmall} />
      ) : (
        <>
          <Icon name="add" size={20} />
          <Text variant="hint" centered maxFontSizeMultiplier={1.3}>
            {name.slot}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', gap: space.xs },
  column: { flex: 1, gap: space.xs },
  pair: { flex: 1, flexDirection: 'row', gap: space.xs },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  large: { aspectRatio: 3 / 4 },
  empty: { backgroundColor: colors.canvas, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
});
