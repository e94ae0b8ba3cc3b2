import { readRecord } from '../support/database.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

test('staff are told when the password mail fails, and issue another', async ({ openPhone }) => {
  const desk = await openPhone(await addStaff());
  await setMailOutage(true);
  await desk.button('New account').first().click();
  await desk.fill({ 'Full name': 'Can Demir', Email: 'can@example.com' });
  await desk.tap('Create account');
  await desk.sees(/could not be sent/);

  await setMailOutage(false);
  await desk.tap('Issue a new password');
  await desk.answer('Issue');
  await desk.sees('Temporary password sent by email');
  expect(await mailTo('can@example.com')).toHaveLength(1);
});

test('staff change a sign-in email and a role, deactivate and reactivate', async ({ openPhone }) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const desk = await openPhone(staff);
  await desk.tap(/İpek Işık/);
  await desk.tap(/^Account/);

  await desk.tap(/^Sign-in email/);
  await desk.fill({ 'Sign-in email': staff.email, 'Your password': staff.password });
  await desk.tap('Save');
  await desk.sees('Another account already signs in with this email address.');
  await desk.fill({ 'Sign-in email': 'ipek@example.com' });
  await desk.tap('Save');

  await desk.tap('Deactivate account');
  await desk.answer('Deactivate');
  await desk.sees('Inactive');
  await desk.tap('Reactivate account');
  await desk.sees('Active');

  await desk.tap(/^Role/);
  await desk.choose('Role', 'Staff');
  await desk.fill({ 'Your password': staff.password });
  await desk.tap('Save');
  await expect(desk.button('Role Staff')).toBeVisible();
  expect(await readRecord(`members/${member.id}`)).toMatchObject({ email: member.email, status: 'active' });

  const promoted = await openPhone({ ...member, signInEmail: 'ipek@example.com' });
  await expect(promoted.role('tab', 'Members')).toBeVisible();
});
