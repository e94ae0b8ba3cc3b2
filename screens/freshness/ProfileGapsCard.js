import { useNavigation } from '@react-navigation/native';
import { Tag, TagRow } from '../../components/Tag';
import { useSession } from '../../contexts/SessionContext';
import { isBookable } from '../../functions/shared/freshness.js';
import { KEY_MEASUREMENTS, measurementLabel } from '../../functions/shared/measurements/catalogue.js';
import { PromptCard } from './PromptCard';

function findSizeGaps(member) {
  const missing = KEY_MEASUREMENTS.filter((field) => !member[field]);
  if (missing.length === KEY_MEASUREMENTS.length) return [{ name: 'Sizes', route: 'MeasureMe' }];
  return missing.map((field) => ({
    name: measurementLabel(field, member),
    route: 'EditMeasurements',
    params: { field },
  }));
}

/** What a booker searches by, or needs to put someone forward. */
function findGaps(member) {
  const inSection = (name, section) => ({ name, route: 'EditSection', params: { section } });
  return [
    ...findSizeGaps(member),
    !member.photoKey && { name: 'Photo', route: 'Profile' },
    !member.birthDate && inSection('Birth date', 'personal'),
    !member.gender && inSection('Gender', 'personal'),
    !member.phone && inSection('Phone', 'contact'),
    !member.address.city && inSection('City', 'address'),
  ].filter(Boolean);
}

export function ProfileGapsCard() {
  const navigation = useNavigation();
  const { member } = useSession();
  const gaps = findGaps(member);
  if (gaps.length === 0 || !isBookable(member)) return null;
  return (
    <PromptCard icon="person-outline" title="Complete your profile" lines={['Bookers need these to put you forward.']}>
      <TagRow>
        {gaps.map(({ name, route, params }) => (
          <Tag
            key={name}
            icon="add"
            label={name}
            aria-label={`Add your ${name.toLowerCase()}`}
            onPress={() => navigation.navigate(route, params)}
          />
        ))}
      </TagRow>
    </PromptCard>
  );
}
