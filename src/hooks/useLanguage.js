import { useEffect, useSyncExternalStore } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { saveOwnProfile } from '../firebase/members';
import { appLanguage, watchLanguage } from '../storage/language';
import { usePreference } from './usePreference';

export const useLanguage = () => useSyncExternalStore(watchLanguage, appLanguage);

/** Mail follows the member's `language`. A phone reports each choice once, so two phones never take turns. */
export function useReportedLanguage() {
  const language = useLanguage();
  const { uid, member } = useSession();
  const isOffline = useIsOffline();
  const [reported, setReported] = usePreference('reportedLanguage', null);
  const isDue = Boolean(member && language) && !member.mustChangePassword && !isOffline && reported !== language;
  const isStored = member?.language === language;

  useEffect(() => {
    if (!isDue) return;
    if (isStored) setReported(language);
    else saveOwnProfile(uid, { language }).catch((error) => console.warn('The language was not stored', error));
  }, [isDue, isStored, language, uid, setReported]);
}
