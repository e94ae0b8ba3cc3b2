import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Spinner } from '../../components/Spinner';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';

/** Between signing in and the first sight of the member document. */
export function OpeningAccountScreen() {
  const { signOut } = useSession();
  return (
    <Page>
      {useIsOffline() ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="Waiting for a connection"
          message="Your account will open once you're connected."
          action={{ label: 'Sign out', onPress: signOut }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
