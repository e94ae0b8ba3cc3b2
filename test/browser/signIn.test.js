import { readRecord } from '../support/database.js';
import { callAuth, idTokenOf } from '../support/http.js';
import { latestTemporaryPassword } from '../support/mailbox.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { nextSecond, urlOf } from '../support/stack.js';
import { expect, test } from './support/test.js';

const NEW_PASSWORD = { 'New password': 'my own secret', 'Repeat new password': 'my own secret' };

const cutLastStep = ({ page }) =>
  page.route('**/memberAction', (route) =>
    route.request().postData()?.includes('finishPasswordChange') ? route.abort() : route.continue(),
  );

async function invite(signInEmail) {
  const { memberId } = await actAs(await addStaff(), 'createAccount', {
    fullName: 'Çağla Öztürk',
    email: signInEmail,
    role: 'member',
  });
  await nextSecond();
  return { id: memberId, signInEmail, password: await latestTemporaryPassword(signInEmail) };
}

test('acceptance 1: a temporary password leads to Change password, then Home', async ({ openPhone }) => {
  const invited = await invite('cagla@example.com');
  const phone = await openPhone();
  await phone.enterCredentials({ ...invited, password: `${invited.password} ` });
  await expect(phone.role('heading', 'Change password')).toBeVisible();
  await expect(phone.role('tab', 'Home')).toHaveCount(0);

  await phone.fill({ 'New password': invited.password, 'Repeat new password': invited.password });
  await phone.tap('Save password');
  await phone.sees('Choose a password that differs from the current one.');

  // The password changes, but the server never hears of it: the same form must work a second time.
  await cutLastStep(phone);
  await phone.fill(NEW_PASSWORD);
  await phone.tap('Save password');
  await phone.sees(/^Your password has changed, so use the new one/);
  await phone.page.unrouteAll();
  await phone.tap('Save password');
  await phone.sees('Hello, Çağla');
  expect((await readRecord(`members/${invited.id}`)).mustChangePassword).toBe(false);
});

test('after a restart, the forced change asks for the temporary password and no link gets past it', async ({
  openPhone,
}) => {
  const invited = await invite('cagla@example.com');
  const phone = await openPhone();
  await phone.enterCredentials(invited);
  await expect(phone.field('New password')).toBeVisible();
  await phone.visit('/profile');
  await phone.fill({ 'Current password': invited.password, ...NEW_PASSWORD });
  await phone.tap('Save password');
  await phone.sees('Hello, Çağla');
});

test('Forgot password sends a link, and whoever used it first skips the forced change', async ({ openPhone }) => {
  const invited = await invite('cagla@example.com');
  const phone = await openPhone();
  await phone.fill({ Email: 'half@' });
  for (const Email of ['nobody@example.com', ' CAGLA@example.com ']) {
    // Held for as long as a finger would, which gives an error time to push the link away.
    await phone.button('Forgot password').click({ delay: 100, position: { x: 20, y: 5 } });
    await expect(phone.button('Send reset link')).toBeVisible();
    await expect(phone.field('Email')).toHaveValue('half@');
    await phone.fill({ Email });
    await phone.tap('Send reset link');
    await phone.sees('Check your email');
    await phone.tap('Back to sign in');
  }

  const { oobCodes } = await (
    await fetch(`${urlOf('auth')}/emulator/v1/projects/${process.env.GCLOUD_PROJECT}/oobCodes`)
  ).json();
  await callAuth('resetPassword', {
    oobCode: oobCodes.findLast(({ email }) => email === invited.signInEmail).oobCode,
    newPassword: 'from the link',
  });
  await phone.enterCredentials({ ...invited, password: 'from the link' });
  await phone.sees('Hello, Çağla');
});

test('wrong details and an inactive account get their own words, and there is no sign-up', async ({ openPhone }) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const phone = await openPhone();
  await phone.enterCredentials({ ...member, password: 'not this one' });
  await phone.sees('Check your details or contact the agency');
  await phone.seesNo(/sign up|register/i);

  await actAs(staff, 'deactivateAccount', { memberId: member.id });
  await phone.enterCredentials(member);
  await phone.sees('Account inactive');
});

test('deactivation signs a member out at once and wipes the phone', async ({ openPhone }) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const phone = await openPhone(member);
  await actAs(staff, 'deactivateAccount', { memberId: member.id });
  await phone.sees('Account inactive');
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

test('an ended session returns to Sign-in', async ({ openPhone }) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const phone = await openPhone(member);
  await nextSecond();
  await actAs(staff, 'changeSignInEmail', { memberId: member.id, email: 'new@example.com' });
  await phone.sees('Your session has expired. Sign in again.');
  await phone.signIn({ ...member, signInEmail: 'new@example.com' });
});

test('changing the password in Settings keeps this phone signed in and ends the other', async ({ openPhone }) => {
  const member = await addPerson();
  const [phone, lostPhone] = [await openPhone(member), await openPhone(member)];
  await nextSecond();
  await phone.visit('/settings');
  await phone.tap('Change password');
  await phone.fill({ 'Current password': 'a guess', ...NEW_PASSWORD });
  await phone.tap('Save password');
  await phone.sees('This password is not right.');
  await phone.tap('Back');
  await phone.answer('Keep editing');

  await phone.fill({ 'Current password': member.password });
  await phone.tap('Save password');
  await phone.sees('Password changed');
  await lostPhone.sees('Your session has expired. Sign in again.');

  await phone.tap('Back');
  await phone.tapTab('Profile');
  await phone.tap('Edit address');
  await phone.fill({ City: 'İzmir' });
  await phone.tap('Save');
  await phone.sees('Saved');
});

test('the form says that the password changed when it did, and only then', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openPhone(member);
  await phone.visit('/settings/password');
  await phone.fill({
    'Current password': 'a guess',
    'New password': member.password,
    'Repeat new password': member.password,
  });
  await phone.tap('Save password');
  await phone.sees('This password is not right.');

  await phone.page.route('**/accounts:update*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.fill({ 'Current password': member.password, ...NEW_PASSWORD });
  await phone.tap('Save password');
  await phone.sees(/may already have changed/);

  await cutLastStep(phone);
  await phone.tap('Save password');
  await phone.sees('Password changed');
  expect(await idTokenOf({ ...member, password: NEW_PASSWORD['New password'] })).toBeTruthy();
});

test('the language chosen on Sign-in is also that of the reset mail', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.role('tab', 'Türkçe').click();
  await expect(phone.button('Aydınlatma metni')).toBeVisible();
  await phone.tap('Şifremi unuttum');
  await expect(phone.button('Bağlantıyı gönder')).toBeVisible();
  await phone.fill({ 'E-posta': 'cagla@example.com' });
  const [request] = await Promise.all([phone.page.waitForRequest(/sendOobCode/), phone.tap('Bağlantıyı gönder')]);
  expect(request.headers()['x-firebase-locale']).toBe('tr');
});

test('nothing of one member remains when the next signs in', async ({ openPhone }) => {
  const [first, second] = await Promise.all([
    addPerson({ phone: '+905012345678' }),
    addPerson({ fullName: 'Can Demir' }),
  ]);
  const phone = await openPhone(first);
  await phone.tapTab('Profile');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await phone.signIn(second);
  await phone.tapTab('Profile');
  await phone.sees('Can Demir');

  const traces = await phone.page.evaluate(() => JSON.stringify(localStorage) + document.body.textContent);
  for (const trace of [first.id, 'İpek', '+905012345678', '+90 501']) expect(traces).not.toContain(trace);
});
