import { Notice } from '../../../components/Notice';
import { useToast } from '../../../contexts/ToastContext';
import { t } from '../../../functions/shared/language.js';
import { hasJoined, isInvitable, TEMPORARY_PASSWORD_HOURS } from '../../../functions/shared/member.js';
import { inviteMembers } from '../../../src/firebase/accounts';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showNames } from '../../../utils/words';

/** Gives `reportMail({ mailed })`, which tells staff whether a temporary password went out. */
export function useMailReport() {
  const showToast = useToast();
  return ({ mailed }) =>
    mailed ? showToast(t('accounts.account.mailed')) : showToast(t('accounts.account.notMailed'), { tone: 'danger' });
}

/** Gives `{ submit, isBusy }`, which asks and then invites those of `members` who can be invited. */
export function useInvite(members, { onDone } = {}) {
  const showToast = useToast();
  const waiting = members.filter(isInvitable);
  const { submit, isBusy } = useSubmit(inviteMembers, {
    confirm: () => ({
      title: t('accounts.invite.question', { count: waiting.length, name: waiting[0].fullName }),
      message: t('accounts.invite.effect', { hours: TEMPORARY_PASSWORD_HOURS }),
      confirmLabel: t('accounts.invite.one'),
    }),
    success: ({ count }) => (count > 0 ? t('accounts.invite.queued', { count }) : t('accounts.invite.nobody')),
    onDone,
  });
  return {
    submit: () =>
      waiting.length > 0
        ? submit(waiting.map(({ id }) => id))
        : showToast(t('accounts.invite.nobody'), { tone: 'info' }),
    isBusy,
  };
}

/** Warns a booker that some of `members` will not hear of a booking through Kulis. */
export function NotJoinedNotice({ members }) {
  const absent = members.filter((member) => member?.status === 'active' && !hasJoined(member));
  const invite = useInvite(absent);
  const count = absent.length;
  if (count === 0) return null;
  const names = showNames(absent);
  return (
    <Notice
      icon="eye-off-outline"
      message={t('accounts.invite.cannotSee', { count, names })}
      action={absent.some(isInvitable) && { label: t('accounts.invite.one'), onPress: invite.submit }}
    />
  );
}
