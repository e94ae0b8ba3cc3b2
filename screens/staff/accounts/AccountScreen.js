import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useSession } from '../../../contexts/SessionContext';
import { ACCOUNT_STATUSES, ROLES, TEMPORARY_PASSWORD_HOURS } from '../../../functions/shared/member.js';
import { deactivateAccount, reactivateAccount, reissuePassword } from '../../../src/firebase/accounts';
import { useProfile } from '../../../src/hooks/useProfile';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { useMailReport } from './useMailReport';

export function AccountScreen({ navigation, route }) {
  const { memberId } = route.params;
  return (
    <Page title="Account">
      <Loaded live={useProfile(memberId)}>
        {(member) => (
          <>
            <Card title={member.fullName}>
              <Detail label="Status" value={ACCOUNT_STATUSES[member.status]} />
              <Detail label="Reference code" value={member.referenceCode} />
            </Card>
            {member.mustChangePassword && (
              <Notice
                message={`They have not chosen their own password yet. If the email did not arrive, or is over ${TEMPORARY_PASSWORD_HOURS} hours old, issue another.`}
              />
            )}
            <Row
              icon="mail-outline"
              title="Sign-in email"
              subtitle={member.signInEmail}
              onPress={() => navigation.navigate('ChangeSignInEmail', { memberId })}
            />
            <Row
              icon="shield-outline"
              title="Role"
              subtitle={ROLES[member.role]}
              onPress={() => navigation.navigate('ChangeRole', { memberId })}
            />
            <AccessButtons member={member} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function AccessButtons({ member: { id, fullName, signInEmail, status } }) {
  const { uid } = useSession();
  const reissue = useSubmit(() => reissuePassword(id), {
    confirm: {
      title: 'Issue a new password?',
      message: `It goes to ${signInEmail}. The current password stops working, and ${fullName} is signed out.`,
      confirmLabel: 'Issue',
    },
    onDone: useMailReport(),
  });
  const deactivate = useSubmit(() => deactivateAccount(id), {
    confirm: {
      title: 'Deactivate this account?',
      message: `${fullName} is signed out at once. Their data is kept, and you can reactivate them later.`,
      confirmLabel: 'Deactivate',
      isDestructive: true,
    },
    success: 'Account deactivated',
  });
  const reactivate = useSubmit(() => reactivateAccount(id), { success: 'Account reactivated' });

  if (status === 'inactive')
    return (
      <Button variant="primary" label="Reactivate account" onPress={reactivate.submit} isBusy={reactivate.isBusy} />
    );
  return (
    <>
      {id !== uid && <Button label="Issue a new password" onPress={reissue.submit} isBusy={reissue.isBusy} />}
      <Button variant="danger" label="Deactivate account" onPress={deactivate.submit} isBusy={deactivate.isBusy} />
    </>
  );
}
