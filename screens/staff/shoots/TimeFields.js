import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { readClock } from '../../../functions/shared/clock.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { placeSchedule, shiftOfOwnCall } from '../../../functions/shared/shoots/schedule.js';
import { useMemberLookup } from '../../../src/hooks/useMemberLookup';
import { joinFacts } from '../../../utils/words';
import { nameDayShift } from '../../shoots/wording';
import { Cell, FieldRows } from './FieldRows';

/** Says how the typing was read: "630" is 06:30, and a wrap at 02:00 is on the next day. */
export function TimeField({ name, dayShift = 0, ...props }) {
  const typed = useWatch({ name });
  const { value } = readClock(typed);
  const hint = joinFacts(value !== typed && value, nameDayShift(dayShift));
  return <TextField name={name} kind="number" placeholder="hhmm" selectTextOnFocus hint={hint} {...props} />;
}

/** The call time and the rows of the list `name`, with each time as read; undefined where it cannot be yet. */
function useReadTimes(name) {
  const [callTime, rows] = useWatch({ name: ['callTime', name] });
  return {
    callTime: readClock(callTime).value,
    rows: rows.map((row, place) => ({ ...row, place, time: readClock(row.time).value })),
  };
}

export function ScheduleFields() {
  const { callTime, rows } = useReadTimes('schedule');
  const placed = callTime ? placeSchedule({ callTime, schedule: rows.filter(({ time }) => time) }) : [];
  return (
    <FieldRows name="schedule" noun="schedule line" blank={{ time: '', label: '' }} max={LIMITS.scheduleLines}>
      {(path, place) => (
        <>
          <Cell width={90}>
            <TimeField
              name={`${path}.time`}
              label={`Time ${place + 1}`}
              dayShift={placed.find((line) => line.place === place)?.dayShift}
            />
          </Cell>
          <Cell width={130} isWide>
            <TextField name={`${path}.label`} label="What happens" aria-label={`What happens ${place + 1}`} />
          </Cell>
        </>
      )}
    </FieldRows>
  );
}

export function OwnCallFields() {
  const cast = useWatch({ name: 'memberIds' });
  const { callTime, rows } = useReadTimes('ownCalls');
  const findMember = useMemberLookup([...cast, ...rows.map(({ memberId }) => memberId)]);
  const optionsOf = (ids) => Object.fromEntries(ids.map((id) => [id, findMember(id)?.fullName ?? 'Loading…']));

  function renderRow(path, place) {
    const { memberId, time } = rows[place] ?? {};
    const hasLeft = Boolean(memberId) && !cast.includes(memberId);
    return (
      <>
        <Cell width={130} isWide>
          <SelectField
            name={`${path}.memberId`}
            label={`Person ${place + 1}`}
            options={optionsOf(hasLeft ? [...cast, memberId] : cast)}
            hint={hasLeft && 'No longer in the cast, so this is not saved.'}
          />
        </Cell>
        <Cell width={90}>
          <TimeField
            name={`${path}.time`}
            label="Own call"
            aria-label={`Own call ${place + 1}`}
            dayShift={callTime && time && shiftOfOwnCall(callTime, time)}
          />
        </Cell>
      </>
    );
  }

  return (
    <FieldRows name="ownCalls" noun="own call time" blank={{ memberId: '', time: '' }} max={cast.length}>
      {renderRow}
    </FieldRows>
  );
}
