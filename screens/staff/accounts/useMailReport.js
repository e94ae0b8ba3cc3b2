import { useToast } from '../../../contexts/ToastContext';

/** Gives `reportMail({ mailed })`, which tells staff whether a temporary password went out. */
export function useMailReport() {
  const showToast = useToast();
  return ({ mailed }) =>
    mailed
      ? showToast('Temporary password sent by email')
      : showToast('The email with the temporary password could not be sent. Check the address and issue another.', {
          tone: 'danger',
        });
}
