import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { CheckRow, Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { answeredTogether } from '../../functions/shared/shoots/bookings.js';
import { bookingsDuring } from '../../functions/shared/shoots/daysOff.js';
import { declineSchema } from '../../functions/shared/shoots/schemas.js';
import { callTermsOf, isOn } from '../../functions/shared/shoots/terms.js';
import { answerBookings } from '../../src/firebase/bookings';
import { useEditor } from '../../src/hooks/useEditor';
import { joinFacts } from '../../utils/words';
import { RingButton, useAgencyPhone } from './ringing';
import { useUpcomingBookings } from './useBookings';
import { iconOf, showCallTime, showWeekday } from './wording';

const idsOf = (bookings) => bookings.map(({ id }) => id);

/** The days to choose from and those ticked at first: of the shoot `id` and its job, or else of a range of days off. */
function findDays({ id, ...range }, upcoming) {
  const expected = upcoming.filter(({ shoot, answer }) => isOn(shoot) && answer !== 'no');
  const booking = expected.find(({ shootId }) => shootId === id);
  const offered = id ? expected.filter(({ jobId }) => jobId === booking?.jobId) : bookingsDuring(range, expected);
  return { offeredIds: idsOf(offered), tickedIds: idsOf(booking ? answeredTogether(booking, offered) : offered) };
}

export function DeclineShootScreen({ route }) {
  const { uid } = useSession();
  return (
    <LoadedPage title={t('callSheet.answer.decline')} live={useUpcomingBookings(uid)}>
      {(upcoming) => <DeclineForm upcoming={upcoming} {...route.params} />}
    </LoadedPage>
  );
}

function DeclineForm({ upcoming, reason = '', ...subject }) {
  const agencyPhone = useAgencyPhone();
  const [{ offeredIds, tickedIds }, setDays] = useState(() => findDays(subject, upcoming));
  const offered = upcoming.filter(({ id, shoot }) => offeredIds.includes(id) && isOn(shoot));
  const editor = useEditor({
    schema: declineSchema,
    values: { reason },
    success: t('callSheet.answer.sent'),
    async save({ typed }) {
      const ticked = offered.filter(({ id }) => tickedIds.includes(id));
      if (ticked.length === 0) throw new Refusal(t('callSheet.decline.chooseDay'));
      await answerBookings(ticked, 'no', typed.reason);
    },
  });

  function renderDay({ id, shoot, memberId }) {
    const row = {
      icon: iconOf(shoot),
      title: showWeekday(callTermsOf(shoot, memberId).date),
      subtitle: joinFacts(showCallTime(shoot, memberId), shoot.projectTitle),
    };
    if (offeredIds.length === 1) return <Row key={id} {...row} />;
    const others = tickedIds.filter((other) => other !== id);
    const tick = (isTicked) => setDays({ offeredIds, tickedIds: isTicked ? [...others, id] : others });
    return <CheckRow key={id} {...row} isChecked={tickedIds.includes(id)} onChange={tick} />;
  }

  if (offered.length === 0) {
    return (
      <Page title={t('callSheet.answer.decline')}>
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('callSheet.decline.nothing')}
          message={t('callSheet.decline.nothingHint')}
        />
      </Page>
    );
  }
  return (
    <FormPage title={t('callSheet.answer.decline')} editor={editor} submitLabel={t('callSheet.decline.send')}>
      {offeredIds.length > 1 && <SectionTitle title={t('callSheet.decline.whichDays')} />}
      {offered.map(renderDay)}
      <TextField name="reason" label={t('callSheet.decline.reason')} hint={t('callSheet.decline.reasonHint')} />
      <Notice message={t('callSheet.answer.stands')} />
      {agencyPhone && <RingButton label={t('callSheet.ringAgency')} phone={agencyPhone} />}
    </FormPage>
  );
}
