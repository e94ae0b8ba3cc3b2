import { shiftDay } from '../../functions/shared/days.js';
import {
  addDaysOff,
  addProject,
  addShoot,
  answer,
  changeShoot,
  daysOfJob,
  setStatus,
} from '../../test/support/shoots.js';

const scheduleOf = (lines) => Object.entries(lines).map(([time, label]) => ({ time, label }));
const idsOf = (people) => people.map(({ id }) => id);

/** Two days after a fitting. Tomorrow's call has moved from 09:00 to 06:30, and the sample member has not seen it yet. */
async function seedLookbook({ staff, members: [ipek, cagla, irmak, can], today }) {
  const [date, lastDay] = [shiftDay(today, 1), shiftDay(today, 2)];
  const period = { startDate: shiftDay(today, -1), endDate: lastDay };
  const project = await addProject(staff, { title: 'İlkbahar triko kataloğu', role: 'Ana model', ...period });
  const job = { projectId: project.id, memberIds: idsOf([ipek, cagla, irmak, can]) };
  const fitting = { kind: 'fitting', callTime: '15:00', endTime: '16:00', location: 'Yün Atölye, Nişantaşı' };
  const { id: besideId } = await addShoot(staff, { ...job, ...fitting, date: period.startDate });
  const booked = await addShoot(staff, {
    ...job,
    besideId,
    date,
    moreDays: [{ date: lastDay }],
    endTime: '17:00',
    location: 'Stüdyo 4, Maslak',
    ownCalls: [{ memberId: can.id, time: '11:00' }],
    directions: 'Yan kapı, ikinci kat',
    contactName: 'Burcu Erdem',
    contactPhone: '0501 234 56 01',
    schedule: scheduleOf({ '08:15': 'Servis, Taksim', '13:00': 'Öğle yemeği' }),
    prepNotes: '- Temiz, kuru saç\n- Ojesiz tırnak',
    costumeNotes: '- Düz siyah topuklu\n- Dikişsiz iç çamaşırı\nKombinler: https://example.com/triko-panosu',
  });
  const days = (await daysOfJob(booked)).slice(1);
  for (const person of [ipek, cagla, irmak, can]) await answer(person, days);
  const moved = await changeShoot(staff, booked, {
    callTime: '06:30',
    schedule: scheduleOf({ '05:45': 'Servis, Taksim', '13:00': 'Öğle yemeği' }),
    prepNotes: `${booked.prepNotes}\n- Kimliğinizi getirin`,
  });
  await Promise.all([answer(can, moved), answer(cagla, moved, 'no', 'Ateşim çıktı')]);
  return { shootId: booked.id, projectId: project.id };
}

async function seedNightOption({ staff, members: [ipek, , irmak, can], today }) {
  const date = shiftDay(today, 9);
  const project = await addProject(staff, { title: 'Boğaz gece filmi', client: 'Lodos Parfüm', startDate: date });
  const shoot = await addShoot(staff, {
    projectId: project.id,
    status: 'option',
    date,
    callTime: '18:00',
    endTime: '02:00',
    location: 'Karaköy iskelesi, Beyoğlu',
    memberIds: idsOf([ipek, irmak, can]),
    schedule: scheduleOf({ '20:30': 'Tekne kalkıyor', '23:00': 'Yemek' }),
    prepNotes: 'Denizde hava soğuk oluyor.\n- Çekim araları için kalın bir mont',
  });
  await answer(ipek, shoot);
  await setStatus(staff, shoot, [irmak], 'released');
  return { optionShootId: shoot.id };
}

async function seedOpenOption({ staff, members: [ipek, cagla], today }) {
  const shoot = await addShoot(staff, {
    ...{ projectId: '', newTitle: 'Reklam filmi', newClient: 'Kule Kahve', callTime: '', location: '' },
    status: 'option',
    date: shiftDay(today, 16),
    memberIds: idsOf([ipek, cagla]),
  });
  await answer(ipek, shoot);
  return { openOptionId: shoot.id };
}

async function seedPastEditorial({ staff, members: [ipek, cagla, irmak], today }) {
  const [date, lastDay] = [shiftDay(today, -12), shiftDay(today, -5)];
  const period = { startDate: date, endDate: lastDay };
  const project = await addProject(staff, { title: 'Balat denim editoryali', client: 'Sokak Dergi', ...period });
  const sheet = { projectId: project.id, callTime: '08:00', location: 'Merdivenli Yokuş, Balat' };
  await addShoot(staff, { ...sheet, date: lastDay, memberIds: [cagla.id] });
  const shoot = await addShoot(staff, {
    ...sheet,
    date,
    memberIds: idsOf([ipek, irmak]),
    photoLinks: [
      { url: 'https://photos.example.com/balat/finals', label: 'Rötuşlu kareler' },
      { url: 'https://photos.example.com/balat/backstage', label: 'Kamera arkası' },
    ],
    photoCredit: 'Fotoğraf: Deniz Arslan, Sokak Dergi',
    embargoDate: shiftDay(today, 14),
  });
  return { pastShootId: shoot.id };
}

async function seedDaysOff({ member, today }) {
  const exams = { firstDay: shiftDay(today, 13), lastDay: shiftDay(today, 14), reason: 'Sınav' };
  return { daysOffId: (await addDaysOff(member, exams)).id };
}

export default async function seedShoots(sample) {
  const ids = {};
  for (const seed of [seedPastEditorial, seedOpenOption, seedNightOption, seedLookbook, seedDaysOff]) {
    Object.assign(ids, await seed(sample));
  }
  return ids;
}
