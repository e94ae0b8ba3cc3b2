import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { LIMITS } from '../../../functions/shared/limits.js';
import { SHOOT_STATUSES } from '../../../functions/shared/shoots/terms.js';
import { zoneChoices } from '../../../functions/shared/timeZones.js';
import { localDay } from '../../../utils/dates';
import { settings } from '../../../utils/settings';
import { Cell, FieldRows } from './FieldRows';
import { shootField } from './labels';
import { ProjectField } from './ProjectField';
import { OwnCallFields, ScheduleFields, TimeField } from './TimeFields';

export function ShootFields({ doubleBookings }) {
  const date = useWatch({ name: 'date' });
  return (
    <>
      <Text variant="hint">Like a paper call sheet, the whole cast can see everything here.</Text>
      <ProjectField />
      <SelectField {...shootField('status')} options={SHOOT_STATUSES} />

      <SectionTitle title="When and who" />
      <DayField {...shootField('date')} hint={date && date < localDay() && 'This day has passed.'} />
      <TimeField {...shootField('callTime')} />
      <SelectField
        {...shootField('timeZone')}
        options={zoneChoices(settings.timeZone)}
        hint="Enter every time as the clocks show it on set."
      />
      <MemberPickerField {...shootField('memberIds')} />
      {Boolean(doubleBookings) && <Notice icon="warning-outline" message={doubleBookings} />}
      <OwnCallFields />

      <SectionTitle title="Where" />
      <TextField {...shootField('location')} hint="A name or address that a maps app can find." />
      <TextField {...shootField('directions')} kind="note" placeholder="Which door, which floor, where to park" />
      <TextField {...shootField('contactName')} kind="name" />
      <TextField {...shootField('contactPhone')} kind="phone" />

      <SectionTitle title="Schedule" note="Pickup to wrap, in order. It may pass midnight." />
      <ScheduleFields />

      <SectionTitle title="Notes" note="Lines that start with a dash become a checklist." />
      <TextField {...shootField('prepNotes')} kind="note" />
      <TextField {...shootField('costumeNotes')} kind="note" />

      <SectionTitle title="Photos" note="The cast is told of each new link." />
      <FieldRows name="photoLinks" noun="photo link" blank={{ url: '', label: '' }} max={LIMITS.photoLinks}>
        {(path, place) => (
          <>
            <Cell width={220} isWide>
              <TextField name={`${path}.url`} label={`Link ${place + 1}`} kind="link" placeholder="https://" />
            </Cell>
            <Cell width={160} isWide>
              <TextField name={`${path}.label`} label={`Name of link ${place + 1}`} placeholder="Optional" />
            </Cell>
          </>
        )}
      </FieldRows>
      <TextField {...shootField('photoCredit')} />
      <DayField {...shootField('embargoDate')} isOptional openingDay={date} />
    </>
  );
}
