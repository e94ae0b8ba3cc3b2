import { shiftDay } from '../../functions/shared/days.js';
import { actAs } from '../../test/support/people.js';

const CASTING_NOTES = 'Makyajsız gelin.\n- Dar kesim kot\n- Düz beyaz tişört';

// title, type, city, venue, days from today, start, end, how many are invited, notes
const EVENTS = [
  ['Denim kampanyası castingi', 'casting', 'İstanbul', 'Atölye Bomonti, Şişli', 4, '14:00', '17:00', 6, CASTING_NOTES],
  ['Podyum yürüyüşü atölyesi', 'workshop', 'İstanbul', 'Ajans stüdyosu, Nişantaşı', 6, '10:30', '13:00', 3],
  ['Gelinlik haftası açılış defilesi', 'fashion_show', 'İzmir', 'Fuar İzmir, B Holü', 23, '19:00', '21:30', 0],
  ['Parfüm lansmanı', 'launch', 'Ankara', 'CerModern', -12, '19:30', '23:00', 0],
];

export default async function seed({ staff, members, today }) {
  const [casting, workshop] = await Promise.all(
    EVENTS.map(([title, type, city, venue, days, startTime, endTime, guests, notes]) =>
      actAs(staff, 'saveEvent', {
        ...{ title, type, city, venue, startTime, endTime, notes },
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
