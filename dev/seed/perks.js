import { shiftDay } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';

// group, title, description, code, days left
const PERKS = [
  [
    'partner',
    '20% off at Lale Hair Studio',
    'Cuts and care in Nişantaşı. Ask your booker before a change of colour.',
    'KULIS20',
    75,
  ],
  ['partner', 'A free month at Moda Pilates', 'Mat and reformer classes. Show the code at the desk.', 'MODA-AY', 30],
  ['partner', 'Showroom sample sale', 'Early entry for members.', 'SHOWROOM', -10],
  ['service', 'New digitals', 'Every Wednesday afternoon at the agency. Come in plain, fitted clothes.'],
  ['service', 'Self-tape room', 'Lights, a backdrop and a reader. Book an hour through Support.'],
];

export default async function seed({ staff, today }) {
  const [{ id }] = await Promise.all(
    PERKS.map(([group, title, description, code, daysLeft]) =>
      actAs(staff, 'savePerk', { group, title, description, code, validUntil: daysLeft && shiftDay(today, daysLeft) }),
    ),
  );
  return { perkId: id };
}
