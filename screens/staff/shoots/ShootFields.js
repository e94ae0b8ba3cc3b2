import { useWatch } from 'react-hook-form';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { Notice } from '../../../components/Notice';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { CAST_STATUSES } from '../../../functions/shared/shoots/schemas.js';
import { isOn, SHOOT_KINDS, SHOOT_STATUSES } from '../../../functions/shared/shoots/terms.js';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { NotJoinedNotice } from '../accounts/inviting';
import { Cell, Cells, FieldRows } from './FieldRows';
import { shootField } from './fieldWords';
import { ProjectField } from './ProjectField';
import { CallFields, DayFields, OwnCallFields, ScheduleFields } from './TimeFields';

/** `start` is what the form began from, `stored` the shoot as saved, and `checks` what `useDraftChecks` gives. */
export function ShootFields({ start, stored, checks }) {
  return (
    <>
      <Text variant="hint">{t('booking.hint.whoSees')}</Text>
      <ProjectField stored={stored} autoFocus={start.draft.memberIds.length > 0} />
      <KindAndStatus stored={stored} />

      <SectionTitle title={t('booking.section.whenAndWho')} />
      <DayFields isNew={!start.id} />
      <CallFields />
      <CastFields stored={stored} checks={checks} />
      <OwnCallFields />

      <SectionTitle title={t('booking.section.where')} />
      <TextField {...shootField('location')} placeholder={t('shoots.toBeConfirmed')} hint={t('booking.hint.place')} />
      <TextField {...shootField('directions')} kind="note" placeholder={t('booking.hint.directions')} />
      <TextField {...shootField('contactName')} kind="name" />
      <TextField {...shootField('contactPhone')} kind="phone" />

      <SectionTitle title={t('shoots.field.schedule')} note={t('booking.hint.schedule')} />
      <ScheduleFields />

      <SectionTitle title={t('booking.section.notes')} note={t('booking.hint.notes')} />
      <TextField {...shootField('prepNotes')} kind="note" />
      <TextField {...shootField('costumeNotes')} kind="note" />

      <SectionTitle title={t('booking.section.photos')} note={t('booking.hint.photos')} />
      <PhotoFields />
    </>
  );
}

function KindAndStatus({ stored }) {
  const status = useWatch({ name: 'status' });
  const isEveryones = stored?.memberIds.length > 1 && isOn(stored) && status !== stored.status;
  return (
    <Cells>
      <Cell width={125} isWide>
        <SelectField {...shootField('kind')} options={SHOOT_KINDS} />
      </Cell>
      <Cell width={125} isWide>
        <SelectField
          {...shootField('status')}
          options={SHOOT_STATUSES}
          hint={isEveryones && t('booking.hint.status')}
        />
      </Cell>
    </Cells>
  );
}

function CastFields({ stored, checks: { days, ownIds, diary, warning } }) {
  const memberIds = useWatch({ name: 'memberIds' });
  const findMember = useMemberLookup(memberIds);
  const hasNewcomers = stored?.memberIds.length > 0 && memberIds.some((id) => !stored.memberIds.includes(id));

  return (
    <>
      <MemberPickerField {...shootField('memberIds')} days={days} exceptShootIds={ownIds} />
      {hasNewcomers && (
        <SelectField {...shootField('joinAs')} options={CAST_STATUSES} emptyLabel={t('booking.asTheShoot')} />
      )}
      {Boolean(warning) && <Notice icon="warning-outline" message={warning} />}
      {diary.error && (
        <Notice
          icon="alert-circle-outline"
          message={t('booking.clash.unknown')}
          action={{ label: t('common.tryAgain'), onPress: diary.retry }}
        />
      )}
      <NotJoinedNotice members={memberIds.map(findMember)} />
    </>
  );
}

function PhotoFields() {
  return (
    <>
      <FieldRows name="photoLinks" blank={{ url: '', label: '' }} max={LIMITS.photoLinks}>
        {(path, number) => (
          <>
            <Cell width={220} isWide>
              <TextField name={`${path}.url`} label={t('booking.row.link', { number })} kind="link" />
            </Cell>
            <Cell width={160} isWide>
              <TextField
                name={`${path}.label`}
                label={t('booking.row.linkName', { number })}
                placeholder={t('booking.optional')}
              />
            </Cell>
          </>
        )}
      </FieldRows>
      <TextField {...shootField('photoCredit')} />
      <DayField {...shootField('embargoDate')} isOptional openingDay={useWatch({ name: 'date' })} />
    </>
  );
}
