import { useMemo } from 'react';
import { eventOf } from '../../functions/shared/events.js';
import { eventSource } from '../../src/firebase/events';
import { invitationSource } from '../../src/firebase/invitations';
import { useLive } from '../../src/hooks/useLive';

/** A live read of an event, with the `rsvp` and `seen` of the member's invitation if they have one. */
export function useOwnEvent(id, memberId) {
  const event = useLive(eventSource(id));
  const invitation = useLive(invitationSource(id, memberId));
  return useMemo(() => {
    const isLive = event.isLive && invitation.isLive;
    if (!invitation.data || event.data === null) return { ...event, isLive };
    const copy = eventOf(invitation.data);
    // Coming from Home, the invitation's copy may be the only one on the phone, or the newer one.
    if (event.data?.revision >= copy.revision) return { ...event, isLive, data: { ...copy, ...event.data } };
    return { ...event, isLive, data: copy, savedAt: invitation.savedAt };
  }, [event, invitation]);
}
