import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { Badge } from '../../../components/Badge';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { isMinor } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { useOpenLink } from '../../../src/hooks/handOver';
import { useProfile } from '../../../src/hooks/useProfile';
import { localDay } from '../../../utils/dates';
import { MeasurementsSection } from '../../measurements/MeasurementsSection';
import { PolaroidsSection } from '../../polaroids/PolaroidsSection';
import { ProfileHeading } from '../../profile/ProfileHeading';
import { ProfileSections } from '../../profile/ProfileSections';
import { accountBadge } from '../accounts/accountBadge';
import { AskForFresh } from '../freshness/AskForFresh';
import { StaffNoteSection } from '../notes/StaffNoteSection';
import { SetcardRow } from '../setcard/SetcardRow';
import { ComingDays } from '../shoots/ComingDays';

/** About a child, the agency calls the guardian. */
function callAction(member, openInApp) {
  const guardianPhone = isMinor(member, localDay()) && member.guardian?.phone;
  const phone = guardianPhone || member.phone;
  const label = guardianPhone ? t('profile.file.callGuardian') : t('profile.file.call');
  return Boolean(phone) && { icon: 'call-outline', label, onPress: () => openInApp(`tel:${phone}`) };
}

// These two do not depend on the member's document, so a save does not redraw them.
const DiaryAndNote = memo(function DiaryAndNote({ memberId }) {
  return (
    <>
      <ComingDays memberId={memberId} />
      <StaffNoteSection memberId={memberId} />
    </>
  );
});

const RecordLinks = memo(function RecordLinks({ memberId }) {
  const navigation = useNavigation();
  const open = (name) => () => navigation.navigate(name, { memberId });
  return (
    <>
      <Row icon="document-text-outline" title={t('profile.file.contracts')} onPress={open('MemberContracts')} />
      <Row icon="card-outline" title={t('profile.file.payments')} onPress={open('MemberPayments')} />
      <Row icon="nutrition-outline" title={t('profile.link.nutrition')} onPress={open('Nutrition')} />
    </>
  );
});

const MemberFile = memo(function MemberFile({ profile, memberId }) {
  const navigation = useNavigation();
  const { openInApp } = useOpenLink();
  return (
    <Page title={t('profile.file.title')}>
      <Loaded live={profile}>
        {(member) => (
          <>
            <ProfileHeading profile={profile} action={callAction(member, openInApp)}>
              {accountBadge(member) && <Badge {...accountBadge(member)} />}
            </ProfileHeading>
            {member.role === 'member' && (
              <>
                <PolaroidsSection member={member} memberId={memberId} />
                <AskForFresh member={member} topic="polaroids" />
                <MeasurementsSection memberId={memberId} />
                <AskForFresh member={member} topic="sizes" />
                <DiaryAndNote memberId={memberId} />
                <SectionTitle title={t('profile.file.withAgency')} />
                <SetcardRow member={member} />
                <RecordLinks memberId={memberId} />
              </>
            )}
            <Row
              icon="key-outline"
              title={t('profile.file.account')}
              subtitle={t('profile.file.accountHint')}
              onPress={() => navigation.navigate('Account', { memberId })}
            />
            <ProfileSections member={member} memberId={memberId} />
          </>
        )}
      </Loaded>
    </Page>
  );
});

/** The sizes follow the member by themselves, so they do not wait for the rest of this long page to be redrawn. */
export function MemberFileScreen({ route }) {
  const memberId = route.params.id;
  return <MemberFile profile={useDeferredValue(useProfile(memberId))} memberId={memberId} />;
}
