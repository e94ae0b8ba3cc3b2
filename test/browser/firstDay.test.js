import { readAll } from '../support/database.js';
import { latestTemporaryPassword } from '../support/mailbox.js';
import { addStaff } from '../support/people.js';
import { sampleImage } from '../support/sampleFiles.js';
import { nextSecond } from '../support/stack.js';
import { chooseFile } from './support/files.js';
import { expect, test } from './support/test.js';

const SECTIONS = {
  'personal details': { typed: { 'Birth date': '2002-03-02' }, chosen: { Gender: 'Female' }, shown: '2 March 2002' },
  contact: { typed: { Phone: '0501 234 56 78', Email: 'Booking@Example.com' }, shown: '+90 501 234 56 78' },
  address: {
    typed: { 'Street address': 'Lale Sokak 3/2', District: 'Kadıköy', City: 'İstanbul', Postcode: '34710' },
    shown: '34710 Kadıköy İstanbul',
  },
  'social accounts': { typed: { Instagram: '@sample.user' }, shown: '@sample.user' },
  measurements: {
    typed: {
      ...{ Height: '1,78', Bust: '84', Waist: '60,5', Hips: '89', 'Clothing size': '36', 'Shoe size': '38,5' },
      ...{ Inseam: '84', Outseam: '110', Neck: '31', Shoulders: '39', Sleeve: '82', Head: '55' },
      ...{ 'Bra size': '75 b', 'Tattoos, piercings, scars': 'Pierced ears', Weight: '57' },
    },
    chosen: { 'Hair colour': 'Brown', 'Eye colour': 'Green' },
    shown: '178 cm',
  },
};

const photoOn = ({ page }) => page.locator('img[src^="data:"]').first();

test('staff create a member, who fills the whole profile while they watch, and keeps it offline', async ({
  openPhone,
}) => {
  const signInEmail = 'ipek@example.com';
  const desk = await openPhone(await addStaff());
  await desk.button('New account').first().click();
  await desk.fill({ 'Full name': 'İpek Işık', Email: signInEmail });
  await desk.tap('Create account');
  await desk.sees('Temporary password sent by email');

  const phone = await openPhone();
  await nextSecond();
  await phone.enterCredentials({ signInEmail, password: await latestTemporaryPassword(signInEmail) });
  await phone.fill({ 'New password': 'my own secret', 'Repeat new password': 'my own secret' });
  await phone.tap('Save password');
  await phone.sees('Hello, İpek');

  await phone.tapTab('Profile');
  for (const [section, { typed, chosen = {}, shown }] of Object.entries(SECTIONS)) {
    await phone.tap(`Edit ${section}`);
    await phone.fill(typed);
    for (const [label, option] of Object.entries(chosen)) await phone.choose(label, option);
    await phone.tap('Save');
    await Promise.all([phone.sees(shown), desk.sees(shown)]);
  }
  await phone.tap('Change photo');
  await chooseFile(phone, 'Choose photo', { name: 'me.png', mimeType: 'image/png', buffer: sampleImage() });
  for (const viewer of [desk, phone]) await expect(photoOn(viewer)).toBeAttached();
  expect((await readAll('members')).find(({ role }) => role === 'member')).toMatchObject({
    ...{ signInEmail, email: 'booking@example.com', phone: '+905012345678', gender: 'female' },
    ...{ heightCm: 178, weightKg: 57, waistCm: 60.5, shoeSize: 38.5, headCm: 55, braSize: '75B', eyeColor: 'green' },
  });

  await phone.goOffline();
  await phone.visit('/profile');
  await phone.sees('Offline');
  for (const { shown } of Object.values(SECTIONS)) await phone.sees(shown);
  await expect(photoOn(phone)).toBeAttached();
});
