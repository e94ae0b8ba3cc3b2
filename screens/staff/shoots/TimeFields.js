import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { readClock } from '../../../functions/shared/clock.js';
import { shiftDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { datesOfDraft, readDraftTimes, trackOtherTimes } from '../../../functions/shared/shoots/draft.js';
import { placeEnd, placeSchedule, shiftClock, shiftOfOwnCall } from '../../../functions/shared/shoots/schedule.js';
import { nameDayShift } from '../../../functions/shared/shoots/timeline.js';
import { zoneChoices } from '../../../functions/shared/timeZones.js';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { localDay } from '../../../utils/dates';
import { settings } from '../../../utils/settings';
import { joinFacts } from '../../../utils/words';
import { Cell, Cells, FieldRows } from './FieldRows';
import { shootField } from './fieldWords';

/** Says how the typing was read: "630" is 06:30, and a wrap at 02:00 is on the next day. */
function TimeField({ name, dayShift = 0, ...props }) {
  const typed = useWatch({ name });
  const { value } = readClock(typed);
  const hint = joinFacts(value !== typed && value, nameDayShift(dayShift));
  return (
    <TextField name={name} kind="number" placeholder={t('booking.hhmm')} selectTextOnFocus hint={hint} {...props} />
  );
}

function useTimes() {
  const [callTime, endTime, ownCalls, schedule] = useWatch({ name: ['callTime', 'endTime', 'ownCalls', 'schedule'] });
  return readDraftTimes({ callTime, endTime, ownCalls, schedule });
}

/** Only a new shoot offers further days. A stored one gets them from its page. */
export function DayFields({ isNew }) {
  const [date, moreDays] = useWatch({ name: ['date', 'moreDays'] });
  const lastDay = datesOfDraft({ date, moreDays }).at(-1);
  const hintFor = (day) => day && day < localDay() && t('booking.hint.dayPassed');
  return (
    <>
      <DayField {...shootField('date')} hint={hintFor(date)} />
      <FieldRows
        name="moreDays"
        blank={{ date: lastDay ? shiftDay(lastDay, 1) : '' }}
        max={isNew ? LIMITS.jobDays - 1 : 0}
      >
        {(path, number) => (
          <Cell width={160} isWide>
            <DayField
              name={`${path}.date`}
              label={t('booking.row.day', { number })}
              hint={hintFor(moreDays[number - 1]?.date)}
            />
          </Cell>
        )}
      </FieldRows>
    </>
  );
}

export function CallFields() {
  const times = useTimes();
  return (
    <>
      <Cells>
        <Cell width={125} isWide>
          <TimeField {...shootField('callTime')} placeholder={t('booking.notKnownYet')} />
        </Cell>
        <Cell width={125} isWide>
          <TimeField
            {...shootField('endTime')}
            placeholder={t('booking.optional')}
            dayShift={times.endTime ? placeEnd(times).dayShift : 0}
          />
        </Cell>
      </Cells>
      <ShiftOffer {...times} />
      <SelectField {...shootField('timeZone')} options={zoneChoices(settings.timeZone)} hint={t('booking.hint.zone')} />
    </>
  );
}

/** Offers to move the schedule, own calls and end with the call. A time that was retyped since the call moved stays. */
function ShiftOffer(times) {
  const { setValue } = useFormContext();
  const [earlier, setEarlier] = useState([]);
  // The end is read by itself, since a draft has none while its call is half typed.
  const tracked = trackOtherTimes({ ...times, endTime: readClock(useWatch({ name: 'endTime' })).value }, earlier);
  if (JSON.stringify(tracked) !== JSON.stringify(earlier)) setEarlier(tracked);
  const moves = tracked
    .filter(({ plannedFor }) => plannedFor && times.callTime && plannedFor !== times.callTime)
    .map((line) => ({ ...line, to: shiftClock(line.time, line.plannedFor, times.callTime) }));
  if (moves.length === 0) return null;

  function shift() {
    moves.forEach(({ path, to }) => setValue(path, to, { shouldDirty: true }));
    setEarlier([]);
  }
  const examples = moves
    .filter(({ field }, place) => field !== moves[place - 1]?.field)
    .map(({ label, time, to }) => `${label}: ${time} → ${to}`);
  return (
    <Notice
      icon="swap-vertical-outline"
      message={[t('booking.shift.offer'), ...examples].join('\n')}
      action={{ label: t('booking.shift.action'), onPress: shift }}
    />
  );
}

export function ScheduleFields() {
  const placed = placeSchedule(useTimes());
  return (
    <FieldRows name="schedule" blank={{ time: '', label: '' }} max={LIMITS.scheduleLines}>
      {(path, number) => (
        <>
          <Cell width={90}>
            <TimeField
              name={`${path}.time`}
              label={t('booking.row.time', { number })}
              dayShift={placed.find(({ place }) => place === number - 1)?.dayShift}
            />
          </Cell>
          <Cell width={130} isWide>
            <TextField
              name={`${path}.label`}
              label={t('booking.row.whatHappens')}
              aria-label={`${t('booking.row.whatHappens')} ${number}`}
            />
          </Cell>
        </>
      )}
    </FieldRows>
  );
}

export function OwnCallFields() {
  const [cast, rows] = useWatch({ name: ['memberIds', 'ownCalls'] });
  const times = useTimes();
  const findMember = useMemberLookup([...cast, ...rows.map(({ memberId }) => memberId)]);
  const optionsOf = (ids) => Object.fromEntries(ids.map((id) => [id, findMember(id)?.fullName ?? '…']));

  function renderRow(path, number) {
    const { memberId, time } = rows[number - 1] ?? {};
    const hasLeft = Boolean(memberId) && !cast.includes(memberId);
    return (
      <>
        <Cell width={130} isWide>
          <SelectField
            name={`${path}.memberId`}
            label={t('booking.row.person', { number })}
            options={optionsOf(hasLeft ? [...cast, memberId] : cast)}
            hint={hasLeft && t('booking.hint.leftTheCast')}
          />
        </Cell>
        <Cell width={90}>
          <TimeField
            name={`${path}.time`}
            label={t('booking.row.ownCall')}
            aria-label={`${t('booking.row.ownCall')} ${number}`}
            dayShift={shiftOfOwnCall(times, readClock(time).value)}
          />
        </Cell>
      </>
    );
  }

  return (
    <FieldRows name="ownCalls" blank={{ memberId: '', time: '' }} max={cast.length}>
      {renderRow}
    </FieldRows>
  );
}
