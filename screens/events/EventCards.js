import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { upcomingEventsSource } from '../../src/firebase/events';
import { invitationsByAnswerSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { joinFacts } from '../../utils/words';
import { eventOf, keepUpcoming } from './eventLists';
import { showEventStart } from './eventTimes';

/** Each of Home's queries reads at most this many. */
const FEW = 3;

function useAnswered(rsvp, isWanted = true) {
  const { uid } = useSession();
  return useLive(isWanted && invitationsByAnswerSource(uid, rsvp, FEW)).data?.map(eventOf);
}

/** The next event that the member has confirmed; failing that, the agency's next one that asks nothing of them. */
function useNextEvent(pending, now) {
  const confirmed = useAnswered('confirmed');
  const [ownNext] = keepUpcoming(confirmed ?? [], now);
  const hasNone = Boolean(confirmed) && !ownNext;
  const declined = useAnswered('declined', hasNone);
  const announced = useLive(hasNone && upcomingEventsSource(FEW)).data;
  if (!pending || !declined || !announced) return ownNext;
  const invitedTo = new Set([...pending, ...declined].map(({ id }) => id));
  return keepUpcoming(announced, now).find(({ id, status }) => status === 'scheduled' && !invitedTo.has(id));
}

export function EventCards() {
  const navigation = useNavigation();
  const now = useNow();
  const pending = useAnswered('pending');
  const next = useNextEvent(pending, now);
  const open = keepUpcoming(pending ?? [], now).filter(({ startsAt }) => startsAt > now);

  const rowOf = (event, icon, heading) => (
    <Row
      key={event.id}
      icon={icon}
      title={`${heading}: ${event.title}`}
      subtitle={joinFacts(event.city, showEventStart(event))}
      onPress={() => navigation.navigate('Event', { id: event.id })}
    />
  );

  return (
    <>
      {open.map((event) => rowOf(event, 'ticket-outline', 'Invitation'))}
      {pending?.length === FEW && (
        <Row
          icon="mail-open-outline"
          title="All invitations"
          onPress={() => navigation.navigate('Work', { part: 'events', events: 'invited' })}
        />
      )}
      {next && rowOf(next, 'calendar-outline', 'Next event')}
    </>
  );
}
