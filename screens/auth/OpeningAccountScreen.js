import { EmptyState } from '../../components/EmptyState';
import { Spinner } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';

/** Between signing in and the first sight of the member document. */
export function OpeningAccountScreen() {
  const { signOut } = useSession();
  return (
    <Page>
      {useIsOffline() ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('accounts.opening.title')}
          message={t('accounts.opening.message')}
          action={{ label: t('accounts.signOut'), onPress: signOut }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
