import { shiftDay } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';

// title, type, city, venue, days from today, start, end, how many are invited
const EVENTS = [
  ['Denim campaign casting', 'casting', 'İstanbul', 'Atölye Bomonti, Şişli', 4, '14:00', '17:00', 6],
  ['Runway walk workshop', 'workshop', 'İstanbul', 'Agency studio, Nişantaşı', 9, '10:30', '13:00', 3],
  ['Bridal week opening show', 'fashion_show', 'İzmir', 'Fuar İzmir, Hall B', 23, '19:00', '21:30', 0],
  ['Fragrance launch', 'launch', 'Ankara', 'CerModern', -12, '19:30', '23:00', 0],
];

export default async function seed({ staff, members, today }) {
  const [casting, workshop] = await Promise.all(
    EVENTS.map(([title, type, city, venue, days, startTime, endTime, guests]) =>
      actAs(staff, 'saveEvent', {
        ...{ title, type, city, venue, startTime, endTime },
        date: shiftDay(today, days),
        timeZone: 'Europe/Istanbul',
        invite: members.slice(0, guests).map(({ id }) => id),
      }),
    ),
  );
  const answer = (place, { id }, rsvp) => actAs(members[place], 'answerInvitation', { eventId: id, rsvp });
  await Promise.all([
    answer(0, workshop, 'confirmed'),
    answer(1, casting, 'confirmed'),
    answer(3, casting, 'confirmed'),
    answer(2, casting, 'declined'),
  ]);
  return { eventId: casting.id };
}
