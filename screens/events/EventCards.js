import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { eventOf, hasMoved, keepUpcoming } from '../../functions/shared/events.js';
import { t } from '../../functions/shared/language.js';
import { upcomingEventsSource } from '../../src/firebase/events';
import { invitationsByAnswerSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { joinFacts } from '../../utils/words';
import { showEventStart } from './wording';

/** Each of Home's queries reads at most this many. */
const FEW = 3;

function useAnswered(answers, isWanted = true) {
  const { uid } = useSession();
  return useLive(isWanted && invitationsByAnswerSource(uid, answers, FEW)).data?.map(eventOf);
}

/** The next event that the member has confirmed; failing that, the agency's next one that they were never invited to. */
function useNextEvent(pending, now) {
  const confirmed = useAnswered(['confirmed']);
  const [ownNext] = keepUpcoming(confirmed ?? [], now);
  const hasNone = Boolean(confirmed) && !ownNext;
  const notGoing = useAnswered(['declined', 'withdrawn'], hasNone);
  const announced = useLive(hasNone && upcomingEventsSource(FEW)).data;
  if (!pending || !notGoing || !announced) return ownNext;
  const invitedTo = new Set([...pending, ...notGoing].map(({ id }) => id));
  return keepUpcoming(announced, now).find(({ id, status }) => status === 'scheduled' && !invitedTo.has(id));
}

export function EventCards() {
  const navigation = useNavigation();
  const now = useNow();
  const pending = useAnswered(['pending']);
  const next = useNextEvent(pending, now);
  const open = keepUpcoming(pending ?? [], now).filter(({ startsAt }) => startsAt > now);

  const rowOf = (event, icon, title) => (
    <Row
      key={event.id}
      icon={icon}
      title={title}
      subtitle={joinFacts(event.city, showEventStart(event))}
      badge={hasMoved(event, event.seen) && { label: t('events.home.moved') }}
      onPress={() => navigation.navigate('Event', { id: event.id })}
    />
  );

  return (
    <>
      {open.map((event) => rowOf(event, 'ticket-outline', t('events.home.invitation', { title: event.title })))}
      {pending?.length === FEW && (
        <Row
          icon="mail-open-outline"
          title={t('events.home.all')}
          onPress={() => navigation.navigate('Work', { part: 'events', events: 'invited' })}
        />
      )}
      {next && rowOf(next, 'calendar-outline', t('events.home.next', { title: next.title }))}
    </>
  );
}
