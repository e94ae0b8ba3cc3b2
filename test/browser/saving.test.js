import { readAll, readRecord } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

/** Holds up the next request to `address`. Gives a function that lets it go. */
async function holdNext({ page }, address) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(address, (route) => released.then(() => route.continue()), { times: 1 });
  return release;
}

async function saveCityOnSlowLine(openPhone) {
  const member = await addPerson({ address: { line: '', district: '', city: 'Bursa', postcode: '' } });
  const phone = await openPhone(member);
  await phone.visit('/profile/edit/address');
  await phone.fill({ City: 'İzmir' });
  const release = await holdNext(phone, /Firestore\/Write/);
  await phone.tap('Save');
  return { phone, release, readCity: async () => (await readRecord(`members/${member.id}`)).address.city };
}

test('a save that is on its way cannot pass for discarded, and is confirmed after leaving', async ({ openPhone }) => {
  const { phone, release, readCity } = await saveCityOnSlowLine(openPhone);
  await phone.tap('Back');
  await phone.sees('Still on its way');
  await phone.seesNo('Discard');
  await phone.answer('Leave');
  await phone.sees('Hello, İpek');
  release();
  await phone.sees('Saved');
  expect(await readCity()).toBe('İzmir');
});

test('putting the old value back undoes a save that had no answer', async ({ openPhone }) => {
  const { phone, release, readCity } = await saveCityOnSlowLine(openPhone);
  await phone.sees(/Not confirmed yet/);
  await phone.fill({ City: 'Bursa' });
  await phone.tap('Save');
  release();
  await phone.sees('Saved');
  expect(await readCity()).toBe('Bursa');
});

test('the last language chosen in Settings is stored, on a slow line too, and outlasts sign-out', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const stored = () => readRecord(`members/${member.id}`);
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.tap('Settings');
  const { updatedAt } = await stored();
  const release = await holdNext(phone, /Firestore\/Write/);
  await phone.tapTab('Türkçe');
  await phone.sees('Ayarlar');
  await phone.tapTab('English');
  release();
  await expect.poll(() => stored().then((now) => !now.updatedAt.isEqual(updatedAt) && now.language)).toBe('en');

  await phone.tapTab('Türkçe');
  await expect.poll(stored).toMatchObject({ language: 'tr' });
  await phone.tap('Geri');
  await phone.tapTab('Profil');
  await phone.tap('Ayarlar');
  await phone.tap('Çıkış yap');
  await phone.answer('Çıkış yap');
  await phone.button('Giriş yap').waitFor();
  await phone.visit('/');
  await phone.fill({ 'E-posta': member.signInEmail });
  await phone.tapTab('English');
  await expect(phone.field('Email')).toHaveValue(member.signInEmail);
});

test('a charge that is corrected while it spins is made once, however often it is sent again', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const desk = await openPhone(await addStaff());
  await desk.visit(`/members/${member.id}/payments/new/charge`);
  await desk.fill({ Amount: '3000', Description: 'Kurs ucreti' });
  const release = await holdNext(desk, /staffAction/);
  await desk.tap(/^Charge ₺3,000/);
  await desk.fill({ Description: 'Kurs ücreti' });
  release();
  await desk.sees(/^What you sent was saved/);
  for (let again = 0; again < 2; again += 1) {
    await Promise.all([desk.page.waitForResponse(/staffAction/), desk.tap(/^Charge ₺3,000/)]);
    await desk.sees(/was saved after all/);
  }
  expect(await readAll('ledger')).toMatchObject([{ amount: 3000, description: 'Kurs ucreti' }]);
});

test('a double tap neither answers the dialog that it opens, nor reaches the page behind one', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addPerson());
  await phone.visit('/profile/edit/address');
  await phone.fill({ City: 'İzmir' });
  await phone.button('Back').dblclick();
  await phone.sees('Discard your changes?');

  await phone.page.evaluate(() => {
    window.reached = [];
    document.addEventListener(
      'mousedown',
      ({ target }) => window.reached.push(target.closest('[tabindex], input')?.ariaLabel),
      true,
    );
  });
  await phone.button('Keep editing').dblclick();
  expect(await phone.page.evaluate(() => window.reached)).toEqual(['Keep editing', undefined]);
});

test('a toast leaves the title, Back and the main button in view', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson(), { viewport: { width: 320, height: 568 } });
  await phone.goOffline();
  await phone.visit('/profile/edit/address');
  await phone.tap('Save');
  const [title, toast, button] = await Promise.all(
    [phone.role('heading', 'Address'), phone.text(/You're offline/), phone.button('Save')].map((part) =>
      part.boundingBox(),
    ),
  );
  expect(toast.y).toBeGreaterThan(title.y + title.height);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});
