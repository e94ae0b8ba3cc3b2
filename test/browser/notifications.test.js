import { readRecord } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { addNotifications } from '../support/notifications.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

const TO_SETTINGS = { screen: 'Settings', id: null };

test('notifications are grouped, and a tap opens the target or says that it is gone', async ({ openPhone }) => {
  const member = await addPerson();
  await addNotifications(member, [
    { kind: 'payment', title: 'Payment received', target: { screen: 'Payments', id: null } },
    { kind: 'other', title: 'From your time as staff', target: { screen: 'MemberFile', id: 'someone' } },
    { kind: 'event', title: 'You are invited', target: { screen: 'Event', id: 'removed' } },
    { kind: 'payment', title: 'New charge' },
  ]);
  const phone = await openPhone(member);
  await phone.tap('Notifications, 4 unread');
  await expect(phone.page.getByRole('heading', { level: 2 })).toHaveText(['Payments', 'Events and shoots', 'Other']);

  await phone.tap(/You are invited/);
  await phone.sees(/no longer/);
  await phone.tap('Back');
  await phone.sees('3 unread');
  await phone.tap(/From your time as staff/);
  await phone.sees('This is no longer available');
  await phone.sees('2 unread');
  await phone.tap(/Payment received/);
  await phone.sees('Bank transfer');
  await expect(phone.role('tab', 'Home')).toHaveCount(0);
  await phone.tap('Back');
  await phone.sees('1 unread');
  await phone.tap(/New charge/);
  await phone.button('Notifications').waitFor();
  await expect(phone.page.getByRole('tab', { name: 'Home', includeHidden: true })).toHaveCount(1);
});

test("staff see a capped count on the Inbox tab and the member's name, and mark all as read", async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await addNotifications(staff, [...Array(30).fill({}), { title: 'Offer accepted', aboutMemberId: member.id }]);
  const desk = await openPhone(staff);
  await desk.role('tab', 'Inbox, 9+ unread').click();
  await expect(desk.role('tab', 'Notifications (9+)')).toHaveAttribute('aria-selected', 'true');
  await expect(desk.button(/Offer accepted/)).toContainText('İpek Işık');
  await desk.tap('Mark all as read');
  await desk.role('tab', 'Inbox').waitFor();
  await desk.seesNo('New');
});

/** Stands in for the browser's permission prompt and its banners, which a test cannot see. */
async function openSettings(openPhone, member, answer) {
  const phone = await openPhone(member);
  await phone.page.evaluate((permission) => {
    window.banners = new Set();
    window.Notification = class {
      static permission = permission;
      static requestPermission = () =>
        new Promise((resolve) => (permission ? resolve(permission) : (window.answer = resolve)));
      constructor(title) {
        window.banners.add(Object.assign(this, { title }));
      }
      close = () => window.banners.delete(this);
    };
  }, answer);
  await phone.tapTab('Profile');
  await phone.tap('Settings');
  return { phone, toggle: phone.role('switch', /Push notifications/) };
}

test('push shows what is new, opens it on a tap, and ends at sign-out', async ({ openPhone }) => {
  const [member, next] = await Promise.all([addPerson(), addPerson()]);
  await addNotifications(member, [{ title: 'Old news' }]);
  const { phone, toggle } = await openSettings(openPhone, member, 'granted');
  const banners = () => phone.page.evaluate(() => [...window.banners].map(({ title }) => title));
  await toggle.click();
  await expect(toggle).toBeChecked();
  expect((await readRecord(`members/${member.id}`)).pushToken).toMatch(/^local:/);
  await phone.tap('Back');

  // Delivery starts a moment after the switch.
  await expect(async () => {
    await addNotifications(member, [{ id: 'moved', title: 'Call moved', target: TO_SETTINGS }]);
    expect(new Set(await banners())).toEqual(new Set(['Call moved']));
  }).toPass();
  await phone.page.evaluate(() => [...window.banners][0].onclick());
  await addNotifications(member, [{ title: 'Left in the tray' }]);
  await expect.poll(banners).toContain('Left in the tray');

  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await addNotifications(next, [{}]);
  await phone.signIn(next);
  await phone.button('Notifications, 1 unread').waitFor();
  await addNotifications(member, [{}]);
  await addNotifications(next, [{}]);
  await phone.button('Notifications, 2 unread').waitFor();
  expect(await banners()).toEqual([]);
});

test('a slow or refused permission leaves push off', async ({ openPhone }) => {
  const member = await addPerson();
  const { phone, toggle } = await openSettings(openPhone, member, null);
  await toggle.click();
  await phone.page.evaluate(() => window.answer('denied'));
  await phone.sees(/not allowed to show notifications/);

  await phone.page.clock.install();
  await toggle.click();
  await phone.page.clock.fastForward('00:31');
  await phone.sees(/not given in time/);
  await phone.page.evaluate(() => window.answer('granted'));
  await expect(toggle).not.toBeChecked();
  expect((await readRecord(`members/${member.id}`)).pushToken).toBeUndefined();
});

test('a notification of an unknown kind and type shows under Other in its stored words', async ({ openPhone }) => {
  const member = await addPerson();
  await addNotifications(member, [{ kind: 'travel', title: 'Your flight is booked' }]);
  const phone = await openPhone(member);
  await phone.tap('Notifications, 1 unread');
  await phone.sees('Your flight is booked');
  await expect(phone.page.getByRole('heading', { level: 2 })).toHaveText(['Other']);
});

test('a notice follows the language that its reader chooses, and its mail leads to its screen', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const reject = async () => actAs(staff, 'rejectDeletion', { id: await askForDeletion(member), reason: 'Kalın.' });
  const phone = await openPhone(member, { locale: 'tr' });
  await expect.poll(async () => (await readRecord(`members/${member.id}`)).language).toBe('tr');
  await reject();
  await expect.poll(() => mailTo(member.email)).toMatchObject([{ subject: 'Hesap silme talebiniz reddedildi' }]);
  await phone.visit(/http\S+/.exec((await mailTo(member.email))[0].text)[0]);
  await phone.sees('Son talebiniz reddedildi');

  await phone.visit('/settings');
  await phone.tapTab('English');
  await phone.sees('Change password');
  await expect.poll(async () => (await readRecord(`members/${member.id}`)).language).toBe('en');
  await phone.visit('/notifications');
  await phone.sees('Your deletion request was rejected');
  await phone.visit('/open?to=Payments');
  await expect(phone.role('tab', 'Payments')).toHaveAttribute('aria-selected', 'true');

  await phone.visit('/settings');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await phone.sees('Forgot password');
  await phone.visit('/');
  await phone.sees('Forgot password');
});

test('staff see whose mail is waiting, and send a test', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const desk = await openPhone(staff);
  await setMailOutage(true);
  await actAs(staff, 'rejectDeletion', { id: await askForDeletion(member), reason: 'Stay.' });
  const uninvited = { mustChangePassword: true, invitation: 'none' };
  const invited = await Promise.all(['Can Demir', 'Nil Kaya'].map((fullName) => addPerson({ fullName, ...uninvited })));
  await actAs(staff, 'inviteMembers', { memberIds: invited.map(({ id }) => id) });
  await desk.tapTab('Agency');
  await desk.tap(/Email delivery/);
  await desk.button(/Can Demir/).waitFor();
  await desk.button(/İpek Işık.*rejected.*could not be reached/).waitFor();
  await desk.tap('Send a test e-mail');
  await desk.sees(/421 Try again later/);
  await setMailOutage(false);
  await desk.tap('Send a test e-mail');
  await desk.sees(`Sent to ${staff.email}. Check that it arrives.`);
});
