import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { EVENT_TYPES, eventSchema, guestIdsSchema } from '../../../functions/shared/events.js';
import { countOf } from '../../../functions/shared/text.js';
import { zoneChoices } from '../../../functions/shared/timeZones.js';
import { eventSource, saveEvent } from '../../../src/firebase/events';
import { guestListSource } from '../../../src/firebase/invitations';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { settings } from '../../../utils/settings';

const schema = eventSchema.safeExtend({ memberIds: guestIdsSchema });

const BLANK = {
  title: '',
  type: '',
  city: '',
  venue: '',
  date: '',
  startTime: '',
  endTime: '',
  timeZone: settings.timeZone,
};

const valuesOf = (event) => ({
  ...Object.fromEntries(Object.keys(BLANK).map((field) => [field, event[field]])),
  // Left empty for a one-day event, so that moving its date moves all of it.
  endDate: event.endDate > event.date ? event.endDate : '',
});

const without = (ids, others) => ids.filter((id) => !others.includes(id));

export function EditEventScreen({ navigation, route }) {
  const id = route.params?.id;
  const event = useLive(id && eventSource(id));
  const guestList = useLive(id && guestListSource(id));
  if (!id) return <EventForm event={BLANK} guests={[]} leave={(saved) => navigation.replace('Event', saved)} />;
  return (
    <LoadedPage title="Edit event" live={event.data ? guestList : event}>
      {(guests) => <EventForm event={event.data} guests={guests} />}
    </LoadedPage>
  );
}

/** An error on the end is often mended in another field, and the form rechecks only the field that changed. */
function useEndRecheck({ control, getFieldState, trigger }) {
  const [date, startTime, endDate] = useWatch({ control, name: ['date', 'startTime', 'endDate'] });
  useEffect(() => {
    for (const name of ['endTime', 'endDate']) if (getFieldState(name).invalid) trigger(name);
  }, [date, startTime, endDate, getFieldState, trigger]);
}

function EventForm({ event, guests, leave }) {
  // Only the difference from this list is sent, so whoever a colleague invites meanwhile stays invited.
  const [openedWith] = useState(() => guests.map(({ memberId }) => memberId));
  const editor = useEditor({
    schema,
    values: { ...valuesOf(event), memberIds: openedWith },
    confirm({ typed }) {
      const { length } = without(openedWith, typed.memberIds);
      return (
        length > 0 && {
          title: `Withdraw ${countOf(length, 'invitation')}?`,
          message: 'Those you took off the list are told, and their answers are deleted.',
          confirmLabel: 'Withdraw',
          isDestructive: true,
        }
      );
    },
    save: ({ typed: { memberIds, ...details }, requestId }) =>
      saveEvent({
        ...details,
        id: event.id,
        requestId,
        invite: without(memberIds, openedWith),
        uninvite: without(openedWith, memberIds),
      }),
    leave,
  });
  useEndRecheck(editor.form);

  return (
    <FormPage
      title={event.id ? 'Edit event' : 'New event'}
      editor={editor}
      submitLabel={event.id ? 'Save' : 'Publish event'}
    >
      <TextField name="title" label="Title" />
      <SelectField name="type" label="Type" options={EVENT_TYPES} />
      <TextField name="city" label="City" kind="name" />
      <TextField name="venue" label="Venue" kind="name" />
      <DayField name="date" label="Date" />
      <TextField name="startTime" label="Start time" placeholder="14:00" />
      <TextField name="endTime" label="End time" placeholder="17:30" />
      <DayField name="endDate" label="Last day" hint="Only if it ends on a later day." isOptional />
      <SelectField name="timeZone" label="Time zone" options={zoneChoices(settings.timeZone)} />
      <MemberPickerField
        name="memberIds"
        label="Invited"
        hint="Every member sees the event. Those invited can answer, and are told of a new time or place."
      />
    </FormPage>
  );
}
