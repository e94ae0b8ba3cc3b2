import { CopyAge } from '../../components/OfflineBanner';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { t } from '../../functions/shared/language.js';
import { useProfile } from '../../src/hooks/useProfile';
import { MeasurementsSection } from '../measurements/MeasurementsSection';
import { PolaroidsSection } from '../polaroids/PolaroidsSection';
import { ProfileHeading } from './ProfileHeading';
import { ProfileSections } from './ProfileSections';

export function OwnProfileScreen({ navigation }) {
  const profile = useProfile();
  const member = profile.data;
  const open = (route) => () => navigation.navigate(route);
  const setcard = { icon: 'id-card-outline', onPress: open('Setcard') };
  return (
    <Page>
      <ProfileHeading
        profile={profile}
        action={Boolean(member.setcardKey) && { ...setcard, label: t('files.setcard.open') }}
      />
      <CopyAge live={profile} />
      <PolaroidsSection member={member} />
      <MeasurementsSection />
      <ProfileSections member={member} />
      <SectionTitle title={t('profile.more')} />
      <Row {...setcard} title={t('files.setcard.title')} />
      <Row icon="nutrition-outline" title={t('profile.link.nutrition')} onPress={open('Nutrition')} />
      <Row icon="gift-outline" title={t('profile.link.perks')} onPress={open('Perks')} />
      <Row icon="chatbubbles-outline" title={t('profile.link.support')} onPress={open('Support')} />
      <Row icon="settings-outline" title={t('profile.link.settings')} onPress={open('Settings')} />
    </Page>
  );
}
