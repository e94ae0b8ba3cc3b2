import { useAdapters } from '../../contexts/AdaptersContext';
import { useSession } from '../../contexts/SessionContext';
import { usePreference } from '../../src/hooks/usePreference';
import { readPreference } from '../../src/storage/preferences';

const OWN_TOKEN = 'pushToken';

/** False once the user has turned push off or signed out. */
export const holdsPushToken = () => Boolean(readPreference(OWN_TOKEN));

/** An account has one token, so push is on for the phone that registered last. */
export function usePush() {
  const { pushService } = useAdapters();
  const { member } = useSession();
  const [ownToken, setOwnToken] = usePreference(OWN_TOKEN, null);
  return { pushService, isOn: Boolean(pushService && ownToken) && member.pushToken === ownToken, setOwnToken };
}
