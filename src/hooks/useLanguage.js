import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { saveOwnProfile } from '../firebase/members';
import { appLanguage, watchLanguage } from '../storage/language';
import { usePreference } from './usePreference';

/** While a choice is unanswered the member's `language` proves nothing, so switching back is sent too. */
const ON_ITS_WAY = 'onItsWay';

export const useLanguage = () => useSyncExternalStore(watchLanguage, appLanguage);

/** Mail follows the member's `language`. A phone reports each choice once, so two phones never take turns. */
export function useReportedLanguage() {
  const language = useLanguage();
  const { uid, member } = useSession();
  const isOffline = useIsOffline();
  const [reported, setReported] = usePreference('reportedLanguage', null);
  const isDue = Boolean(member && language) && !member.mustChangePassword && !isOffline && reported !== language;

  const report = useEffectEvent((chosen) => {
    if (reported !== ON_ITS_WAY && member.language === chosen) return setReported(chosen);
    setReported(ON_ITS_WAY);
    saveOwnProfile(uid, { language: chosen }).then(
      () => appLanguage() === chosen && setReported(chosen),
      (error) => console.warn('The language was not stored', error),
    );
  });
  useEffect(() => {
    if (isDue) report(language);
  }, [isDue, language]);
}
