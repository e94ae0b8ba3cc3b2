import { SectionTitle } from '../../../components/SectionTitle';
import { groupThousands } from '../../../functions/shared/text.js';
import { joinFacts } from '../../../utils/words';

export const ANSWERS = {
  confirmed: { label: 'Confirmed', tone: 'success' },
  pending: { label: 'Waiting', tone: 'accent' },
  declined: { label: 'Declined', tone: 'raised' },
};

export function AnswerTotals({ guests }) {
  const totals = Object.entries(ANSWERS).map(
    ([answer, { label }]) =>
      `${groupThousands(guests.filter(({ rsvp }) => rsvp === answer).length)} ${label.toLowerCase()}`,
  );
  return <SectionTitle title="Answers" note={joinFacts(...totals)} />;
}
