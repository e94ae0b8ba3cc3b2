import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Detail } from '../../../components/Detail';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useSession } from '../../../contexts/SessionContext';
import { labelOf, t } from '../../../functions/shared/language.js';
import {
  ACCOUNT_STATUSES,
  accountKindOf,
  hasJoined,
  isUninvited,
  mailProblemOf,
  ROLES,
} from '../../../functions/shared/member.js';
import { deactivateAccount, reactivateAccount, reissuePassword } from '../../../src/firebase/accounts';
import { useProfile } from '../../../src/hooks/useProfile';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { DownloadDataRow } from '../../deletion/rows';
import { EraseAccountRow } from '../deletion/CompleteDeletionScreen';
import { useInvite, useMailReport } from './inviting';

export function AccountScreen({ navigation, route }) {
  const { memberId } = route.params;
  return (
    <Page title={t('accounts.account.title')}>
      <Loaded live={useProfile(memberId)}>
        {(member) => (
          <>
            <Card title={member.fullName}>
              <Detail label={t('accounts.account.status')} value={labelOf(ACCOUNT_STATUSES, member.status)} />
              <Detail label={t('accounts.account.referenceCode')} value={member.referenceCode} />
            </Card>
            <AccountNotices member={member} />
            <Row
              icon="mail-outline"
              title={t('accounts.signInEmail.title')}
              subtitle={member.signInEmail}
              onPress={() => navigation.navigate('ChangeSignInEmail', { memberId })}
            />
            <Row
              icon="shield-outline"
              title={t('accounts.role.title')}
              subtitle={labelOf(ROLES, member.role)}
              onPress={() => navigation.navigate('ChangeRole', { memberId })}
            />
            {member.status === 'inactive' ? <ReactivateButton member={member} /> : <AccessButtons member={member} />}
            <DownloadDataRow memberId={memberId} />
            <EraseAccountRow member={member} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

function AccountNotices({ member }) {
  const problem = mailProblemOf(member);
  return (
    <>
      {problem && (
        <Notice
          icon="alert-circle-outline"
          message={t(
            problem.cause === 'address' ? 'accounts.mailProblem.address' : 'accounts.mailProblem.server',
            problem,
          )}
        />
      )}
      {member.status === 'active' && !hasJoined(member) && (
        <Notice message={t(`accounts.account.state.${accountKindOf(member)}`)} />
      )}
    </>
  );
}

function ReactivateButton({ member }) {
  const { submit, isBusy } = useSubmit(() => reactivateAccount(member.id), {
    success: t('accounts.account.reactivated'),
  });
  return <Button variant="primary" label={t('accounts.account.reactivate')} onPress={submit} isBusy={isBusy} />;
}

function AccessButtons({ member }) {
  const { id, fullName: name, signInEmail: email } = member;
  const { uid } = useSession();
  const invite = useInvite([member]);
  const reissue = useSubmit(() => reissuePassword(id), {
    confirm: {
      title: t('accounts.account.reissueTitle'),
      message: t('accounts.account.reissueMessage', { email, name }),
      confirmLabel: t('accounts.account.reissueConfirm'),
    },
    onDone: useMailReport(),
  });
  const deactivate = useSubmit(() => deactivateAccount(id), {
    confirm: {
      title: t('accounts.account.deactivateTitle'),
      message: t('accounts.account.deactivateMessage', { name }),
      confirmLabel: t('accounts.account.deactivateConfirm'),
      isDestructive: true,
    },
    success: t('accounts.account.deactivated'),
  });

  return (
    <>
      {isUninvited(member) && (
        <Button variant="primary" label={t('accounts.invite.one')} onPress={invite.submit} isBusy={invite.isBusy} />
      )}
      {!isUninvited(member) && id !== uid && (
        <Button label={t('accounts.account.reissue')} onPress={reissue.submit} isBusy={reissue.isBusy} />
      )}
      <Button
        variant="danger"
        label={t('accounts.account.deactivate')}
        onPress={deactivate.submit}
        isBusy={deactivate.isBusy}
      />
    </>
  );
}
