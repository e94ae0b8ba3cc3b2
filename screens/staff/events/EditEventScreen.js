import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { daysBetween, readDay, shiftDay } from '../../../functions/shared/days.js';
import { EVENT_TYPES, isWithdrawn } from '../../../functions/shared/events.js';
import { eventSchema, guestIdsSchema } from '../../../functions/shared/eventSchemas.js';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { nameZone, zoneChoices } from '../../../functions/shared/timeZones.js';
import { eventSource, saveEvent } from '../../../src/firebase/events';
import { guestListSource } from '../../../src/firebase/invitations';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { showDay } from '../../../utils/dates';
import { settings } from '../../../utils/settings';

const schema = eventSchema.safeExtend({ memberIds: guestIdsSchema });
const LABELS = labelsOf('events.field', Object.keys(schema.shape));
const SHOWN_AS = { type: (type) => labelOf(EVENT_TYPES, type), date: showDay, endDate: showDay, timeZone: nameZone };

const field = (name) => ({ name, label: LABELS[name] });
const showField = (event, name) => event[name] && (SHOWN_AS[name] ?? String)(event[name]);
const without = (ids, others) => ids.filter((id) => !others.includes(id));

const draftOf = (event) => ({
  ...Object.fromEntries(Object.keys(eventSchema.shape).map((name) => [name, event[name] ?? ''])),
  // Left empty for a one-day event, so that moving its date moves all of it.
  endDate: event.endDate > event.date ? event.endDate : '',
});

export function EditEventScreen({ navigation, route }) {
  const id = route.params?.id;
  if (!id) {
    const leave = (saved) => navigation.replace('Event', { id: saved.id });
    return <EventForm event={{ timeZone: settings.timeZone }} invitations={[]} leave={leave} />;
  }
  return (
    <FirstRead title={t('events.staff.edit')} source={eventSource(id)}>
      {(event) => (
        <FirstRead title={t('events.staff.edit')} source={guestListSource(id)}>
          {(invitations) => <EventForm event={event} invitations={invitations} />}
        </FirstRead>
      )}
    </FirstRead>
  );
}

/** An error on the end is often mended in another field, and the form rechecks only the field that changed. */
function useEndRecheck({ control, getFieldState, trigger }) {
  const [date, startTime, endDate] = useWatch({ control, name: ['date', 'startTime', 'endDate'] });
  useEffect(() => {
    for (const name of ['endTime', 'endDate']) if (getFieldState(name).invalid) trigger(name);
  }, [date, startTime, endDate, getFieldState, trigger]);
}

/**
 * Gives `changesTo(memberIds)`. Only the difference is sent, so whoever a colleague invites meanwhile stays invited.
 * It also covers what this form sent before, which may have been saved.
 */
function useGuestChanges(openedWith) {
  const invited = useRef({ surely: openedWith, perhaps: openedWith });
  return (memberIds) => {
    const { surely, perhaps } = invited.current;
    const changes = { invite: without(memberIds, surely), uninvite: without(perhaps, memberIds) };
    invited.current = { surely: without(surely, changes.uninvite), perhaps: [...new Set([...perhaps, ...memberIds])] };
    return changes;
  };
}

function EventForm({ event, invitations, leave }) {
  const openedWith = invitations.filter((invitation) => !isWithdrawn(invitation)).map(({ memberId }) => memberId);
  const changesTo = useGuestChanges(openedWith);
  const start = { id: event.id, revision: event.revision, draft: { ...draftOf(event), memberIds: openedWith } };
  const editing = useMergingEditor(start, {
    schema,
    sourceOf: eventSource,
    draftOf,
    confirm({ typed }) {
      const count = without(openedWith, typed.memberIds).length;
      return (
        count > 0 && {
          title: t('events.staff.withdrawQuestion', { count }),
          message: t('events.staff.withdrawConsequence'),
          confirmLabel: t('events.staff.withdraw'),
          isDestructive: true,
        }
      );
    },
    save: ({ memberIds, ...details }) => saveEvent({ ...details, ...changesTo(memberIds) }),
    leave,
  });
  const { form } = editing.editor;
  useEndRecheck(form);

  const hasPickedLastDay = useRef(false);
  function keepLength(day) {
    const { date, endDate } = editing.stored ?? event;
    if (hasPickedLastDay.current || endDate === date || !readDay(day).value) return;
    form.setValue('endDate', shiftDay(day, daysBetween(date, endDate)), { shouldDirty: true });
  }

  return (
    <MergingFormPage
      title={event.id ? t('events.staff.edit') : t('events.staff.add')}
      submitLabel={event.id ? t('common.save') : t('events.staff.publish')}
      labels={LABELS}
      showField={showField}
      {...editing}
    >
      <TextField {...field('title')} />
      <SelectField {...field('type')} options={EVENT_TYPES} />
      <TextField {...field('city')} kind="name" />
      <TextField {...field('venue')} kind="name" />
      <DayField {...field('date')} onPick={keepLength} />
      <TextField {...field('startTime')} placeholder="14:00" />
      <TextField {...field('endTime')} placeholder="17:30" />
      <DayField
        {...field('endDate')}
        hint={t('events.staff.lastDayHint')}
        isOptional
        onPick={() => (hasPickedLastDay.current = true)}
      />
      <SelectField {...field('timeZone')} options={zoneChoices(settings.timeZone)} />
      <TextField {...field('notes')} kind="note" hint={t('events.staff.notesHint')} />
      <MemberPickerField {...field('memberIds')} hint={t('events.staff.guestsHint')} />
    </MergingFormPage>
  );
}
