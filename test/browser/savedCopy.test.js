import { FieldValue } from '../../functions/core/admin.js';
import { HOUR_MS } from '../../functions/shared/days.js';
import { bookingIdOf } from '../../functions/shared/shoots/bookings.js';
import { db } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { addShoot, changeShoot, dayFromToday } from '../support/shoots.js';
import { expect, test } from './support/test.js';

async function openBooked(openPhone) {
  const [staff, member] = await Promise.all([addStaff(), addPerson({ heightCm: 178 })]);
  const shoot = await addShoot(staff, { memberIds: [member.id], callTime: '06:45' });
  return { staff, member, shoot, phone: await openPhone(member) };
}

const readCopy = (phone) => phone.page.evaluate(() => JSON.stringify(localStorage));

test('offline, a saved project agrees with what Home heard since: one shoot lost, one cancelled', async ({
  openPhone,
}) => {
  const { staff, member, shoot, phone } = await openBooked(openPhone);
  const { projectId } = shoot;
  const other = await addShoot(staff, { projectId, memberIds: [member.id], date: dayFromToday(4), callTime: '11:15' });
  await phone.visit(`/projects/${projectId}`);
  await phone.sees(/06:45/);
  await phone.sees(/11:15/);
  await phone.visit('about:blank');

  await changeShoot(staff, shoot, { memberIds: [] });
  await changeShoot(staff, other, { status: 'cancelled' });
  await phone.visit('/');
  await expect.poll(() => readCopy(phone)).toContain('cancelled');
  await phone.goOffline();
  await phone.visit(`/projects/${projectId}`);
  await phone.sees('Cancelled');
  await phone.seesNo(/06:45/);
});

test('an open project that was lost comes back when the member is booked again', async ({ openPhone }) => {
  const { staff, member, shoot, phone } = await openBooked(openPhone);
  await phone.visit(`/projects/${shoot.projectId}`);
  await phone.sees(/06:45/);
  await changeShoot(staff, shoot, { memberIds: [] });
  await phone.seesNo('Yün Atölye');
  await changeShoot(staff, shoot, { memberIds: [member.id] });
  await phone.sees('Yün Atölye');
});

test('a broken record crashes only its screens, and no longer than the server keeps it broken', async ({
  openPhone,
}) => {
  const { member, shoot, phone } = await openBooked(openPhone);
  const booking = db.doc(`bookings/${bookingIdOf(shoot.id, member.id)}`);
  const sound = (await booking.get()).get('shoot');
  await booking.update({ shoot: FieldValue.delete() });
  await phone.sees('This page could not open');
  await phone.tapTab('Profile');
  await phone.sees('178 cm');

  await phone.visit('about:blank');
  await booking.update({ shoot: sound });
  await phone.visit('/');
  await phone.sees('06:45');
});

test("a phone whose clock is hours from the server's says so", async ({ openPhone }) => {
  const phone = await openPhone(await addPerson());
  await phone.page.clock.setSystemTime(Date.now() - 3 * HOUR_MS);
  await phone.visit('/');
  await phone.sees(/^This phone's clock is wrong/);
});
