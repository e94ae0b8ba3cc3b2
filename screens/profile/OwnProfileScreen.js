import { CopyAge } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useProfile } from '../../src/hooks/useProfile';
import { MeasurementsSection } from '../measurements/MeasurementsSection';
import { ProfileHeading } from './ProfileHeading';
import { ProfilePhoto } from './ProfilePhoto';
import { ProfileSections } from './ProfileSections';

const LINKS = [
  { route: 'Setcard', icon: 'id-card-outline', title: 'Setcard' },
  { route: 'Nutrition', icon: 'nutrition-outline', title: 'Nutrition card' },
  { route: 'Perks', icon: 'gift-outline', title: 'Perks' },
  { route: 'Support', icon: 'chatbubbles-outline', title: 'Support' },
  { route: 'Settings', icon: 'settings-outline', title: 'Settings' },
];

export function OwnProfileScreen({ navigation }) {
  const profile = useProfile();
  return (
    <Page>
      <ProfileHeading member={profile.data} photo={<ProfilePhoto member={profile.data} />}>
        <CopyAge live={profile} />
      </ProfileHeading>
      <MeasurementsSection member={profile.data} />
      <ProfileSections member={profile.data} />
      <SectionTitle title="More" />
      {LINKS.map(({ route, ...row }) => (
        <Row key={route} {...row} onPress={() => navigation.navigate(route)} />
      ))}
    </Page>
  );
}
