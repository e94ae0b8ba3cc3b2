import { shiftDay } from '../../functions/shared/days.js';
import { acknowledge, addProject, addShoot, changeShoot } from '../../test/support/shoots.js';

const scheduleOf = (lines) => Object.entries(lines).map(([time, label]) => ({ time, label }));
const idsOf = (people) => people.map(({ id }) => id);

/** Tomorrow's call has moved from 09:00 to 06:30, and the sample member has not seen it yet. */
async function seedLookbook({ staff, members: [ipek, cagla, irmak, can], today }) {
  const date = shiftDay(today, 1);
  const project = await addProject(staff, { role: 'Lead model', startDate: date, endDate: shiftDay(date, 1) });
  const booked = await addShoot(staff, {
    projectId: project.id,
    date,
    memberIds: idsOf([ipek, cagla, irmak, can]),
    ownCalls: [{ memberId: can.id, time: '11:00' }],
    directions: 'Side entrance, second floor',
    contactName: 'Burcu Erdem',
    contactPhone: '0501 234 56 01',
    schedule: scheduleOf({ '05:45': 'Pickup', '09:30': 'On set', '13:00': 'Lunch', '17:00': 'Expected wrap' }),
    prepNotes: '- Clean, dry hair, no product\n- Natural nails',
    costumeNotes: '- Plain black heels\n- Seamless underwear\nThe looks: https://example.com/knitwear-board',
  });
  await acknowledge(ipek, booked);
  const moved = await changeShoot(staff, booked, { callTime: '06:30' });
  await Promise.all([cagla, can].map((person) => acknowledge(person, moved)));
  return { shootId: booked.id, projectId: project.id };
}

async function seedNightOption({ staff, members: [ipek, , , can], today }) {
  const date = shiftDay(today, 9);
  const project = await addProject(staff, { title: 'Bosphorus night film', client: 'Lodos Parfüm', startDate: date });
  const shoot = await addShoot(staff, {
    projectId: project.id,
    status: 'option',
    date,
    callTime: '18:00',
    location: 'Karaköy pier, Beyoğlu',
    memberIds: idsOf([ipek, can]),
    schedule: scheduleOf({ '20:30': 'Boat leaves', '23:00': 'Supper', '02:00': 'Expected wrap' }),
    prepNotes: 'It gets cold on the water.\n- A warm coat for between takes',
  });
  await acknowledge(ipek, shoot);
  return { optionShootId: shoot.id };
}

async function seedPastEditorial({ staff, members: [ipek, , irmak], today }) {
  const date = shiftDay(today, -12);
  const period = { startDate: date, endDate: date };
  const project = await addProject(staff, { title: 'Balat denim editorial', client: 'Sokak Dergi', ...period });
  const shoot = await addShoot(staff, {
    projectId: project.id,
    date,
    callTime: '08:00',
    location: 'Merdivenli Yokuş, Balat',
    memberIds: idsOf([ipek, irmak]),
    photoLinks: [
      { url: 'https://photos.example.com/balat/finals', label: 'Retouched finals' },
      { url: 'https://photos.example.com/balat/backstage', label: 'Backstage' },
    ],
    photoCredit: 'Photo: Deniz Arslan for Sokak Dergi',
    embargoDate: shiftDay(today, 14),
  });
  return { pastShootId: shoot.id };
}

export default async function seedShoots(sample) {
  const ids = {};
  for (const seed of [seedPastEditorial, seedNightOption, seedLookbook]) Object.assign(ids, await seed(sample));
  return ids;
}
