import { addContract, offerScholarship } from '../support/contracts.js';
import { addNotifications } from '../support/notifications.js';
import { addDebt } from '../support/payments.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { sampleEvent } from '../support/sampleEvent.js';
import { addShoot, answer, changeShoot, dayFromToday, noticesOf } from '../support/shoots.js';
import { addThread } from '../support/threads.js';
import { expect, test } from './support/test.js';

const unreadOf = async (person) => (await noticesOf(person)).flatMap(({ read, target }) => (read ? [] : target.screen));

const setVisibility = ({ page }, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('opening a record, by whatever way, reads its own notifications and no others', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const memberIds = [member.id];
  const links = {
    Shoot: `/shoots/${(await addShoot(staff, { memberIds })).id}`,
    Event: `/events/${(await actAs(staff, 'saveEvent', sampleEvent({ invite: memberIds }))).id}`,
    Contract: `/contracts/${(await addContract(staff, member)).id}`,
    Offer: `/offers/${(await offerScholarship(staff, member)).id}`,
    Payments: '/payments',
    Polaroids: '/polaroids',
  };
  await addDebt(staff, member);
  await actAs(staff, 'askForFresh', { topic: 'polaroids', memberIds });
  await addShoot(staff, { memberIds, date: dayFromToday(9) });

  const phone = await openPhone(member);
  await phone.button('Notifications, 7 unread').waitFor();
  for (const [place, link] of Object.values(links).entries()) {
    await phone.follow(link);
    await expect.poll(() => unreadOf(member)).toEqual([...Object.keys(links).slice(place + 1), 'Shoot']);
  }
});

test('news behind a full bell is read too, but not news that comes while the phone is put away', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const shoot = await addShoot(staff, { memberIds: [member.id] });
  await addNotifications(member, Array(10).fill({ createdAt: new Date() }));
  const others = Array(10).fill('Home');
  const phone = await openPhone(member);
  await phone.tap('See the booking');
  await expect.poll(() => unreadOf(member)).toEqual(others);

  await setVisibility(phone, 'hidden');
  for (const callTime of ['07:00', '06:30']) {
    await changeShoot(staff, shoot, { callTime });
    await phone.sees(callTime);
  }
  expect(await unreadOf(member)).toEqual([...others, 'Shoot', 'Shoot']);
  await setVisibility(phone, 'visible');
  await expect.poll(() => unreadOf(member)).toEqual(others);
});

test('the Inbox badge opens on what it counts, and goes once that is seen', async ({ openPhone }) => {
  const [staff, [member]] = await Promise.all([addStaff(), addMembers([{}])]);
  await answer(member, await addShoot(staff, { memberIds: [member.id] }), 'no', 'Exam');
  const desk = await openPhone(staff);
  await desk.role('tab', 'Inbox, 1 unread').click();
  await expect(desk.role('tab', 'Notifications (1)')).toHaveAttribute('aria-selected', 'true');
  await desk.sees(/“Exam”/);
  await desk.tapTab('Work');
  await desk.tap(/Spring knitwear/);
  await expect.poll(() => unreadOf(staff)).toEqual([]);
  await desk.tap('Back');
  await desk.role('tab', 'Inbox').waitFor();

  await addThread(member);
  await desk.role('tab', 'Inbox, 1 unread').click();
  await expect(desk.role('tab', 'Support (1)')).toHaveAttribute('aria-selected', 'true');
  await desk.sees('March invoice');
});
