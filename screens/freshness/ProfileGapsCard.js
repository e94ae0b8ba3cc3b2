import { useNavigation } from '@react-navigation/native';
import { Tag, TagRow } from '../../components/Tag';
import { useSession } from '../../contexts/SessionContext';
import { isMinor } from '../../functions/shared/days.js';
import { datedAt, isBookable } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { findMissingKeySizes, hasAnyKeySize, measurementLabel } from '../../functions/shared/measurements/wearer.js';
import { avatarKeyOf } from '../../functions/shared/polaroids.js';
import { localDay } from '../../utils/dates';
import { PromptCard } from './PromptCard';

const gap = (key, route, params) => ({ name: t(`freshness.gaps.name.${key}`), route, params });
const inSection = (key, section) => gap(key, 'EditSection', { section });

function findSizeGaps(member) {
  if (!hasAnyKeySize(member)) return [gap('sizes', 'MeasureMe')];
  const missingColors = ['hairColor', 'eyeColor'].filter((field) => !member[field]);
  return [...findMissingKeySizes(member), ...missingColors].map((field) => ({
    name: measurementLabel(field, member),
    route: 'EditMeasurements',
    params: { field },
  }));
}

/** What a booker needs to put someone forward. Gender and age lead, because they decide which sizes are asked. */
function findGaps(member) {
  return [
    !member.gender && inSection('gender', 'personal'),
    !member.birthDate && inSection('birthDate', 'personal'),
    isMinor(member, localDay()) && !member.guardian && inSection('guardian', 'guardian'),
    ...findSizeGaps(member),
    !datedAt(member, 'polaroids') && gap('polaroids', 'Polaroids'),
    !avatarKeyOf(member) && gap('photo', 'Profile'),
    !member.phone && !member.guardian?.phone && inSection('phone', 'contact'),
    !member.address.city && inSection('city', 'address'),
  ].filter(Boolean);
}

export function ProfileGapsCard() {
  const navigation = useNavigation();
  const { member } = useSession();
  const gaps = findGaps(member);
  if (gaps.length === 0 || !isBookable(member)) return null;
  return (
    <PromptCard icon="person-outline" title={t('freshness.gaps.title')} lines={[t('freshness.gaps.reason')]}>
      <TagRow>
        {gaps.map(({ name, route, params }) => (
          <Tag
            key={name}
            icon="add"
            label={name}
            aria-label={t('freshness.gaps.add', { name })}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
      </TagRow>
    </PromptCard>
  );
}
