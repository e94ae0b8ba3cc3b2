import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Loaded } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useProfile } from '../../../src/hooks/useProfile';
import { MeasurementsSection } from '../../measurements/MeasurementsSection';
import { ProfileHeading } from '../../profile/ProfileHeading';
import { ProfileSections } from '../../profile/ProfileSections';
import { accountBadge } from '../accounts/accountBadge';
import { AskForFresh } from '../freshness/AskForFresh';
import { SetcardRow } from '../setcard/SetcardRow';

const LINKS = [
  { route: 'MemberContracts', icon: 'document-text-outline', title: 'Contracts and offers' },
  { route: 'MemberPayments', icon: 'card-outline', title: 'Payments' },
  { route: 'Nutrition', icon: 'nutrition-outline', title: 'Nutrition card' },
];

export function MemberFileScreen({ navigation, route }) {
  const memberId = route.params.id;
  const profile = useProfile(memberId);
  const open = (name) => () => navigation.navigate(name, { memberId });
  return (
    <Page title="Member">
      <Loaded live={profile}>
        {(member) => (
          <>
            <ProfileHeading member={member} photo={<Avatar member={member} />}>
              {accountBadge(member) && <Badge {...accountBadge(member)} />}
            </ProfileHeading>
            {member.role === 'member' && (
              <>
                <AskForFresh member={member} topic="polaroids" />
                <MeasurementsSection member={member} memberId={memberId} />
                <AskForFresh member={member} topic="sizes" />
                <SectionTitle title="With the agency" />
                <SetcardRow member={member} />
                {LINKS.map(({ route: name, ...row }) => (
                  <Row key={name} {...row} onPress={open(name)} />
                ))}
              </>
            )}
            <Row icon="key-outline" title="Account" subtitle="Sign-in, role and access" onPress={open('Account')} />
            <ProfileSections member={member} memberId={memberId} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
