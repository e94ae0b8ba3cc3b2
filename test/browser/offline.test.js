import { readRecord } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { urlOf } from '../support/stack.js';
import { expect, test } from './support/test.js';

test('offline, a form stays editable, saving gives a toast, and it saves once back online', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openPhone(member);
  await phone.goOffline();
  await phone.visit('/profile/edit/address');
  await phone.sees('Offline');
  await phone.fill({ City: 'İzmir' });
  await phone.tap('Save');
  await phone.sees(/You're offline/);
  expect((await readRecord(`members/${member.id}`)).address.city).toBe('');

  await phone.goOnline();
  await phone.seesNo('Offline');
  await phone.tap('Save');
  await phone.sees('Saved');
  expect((await readRecord(`members/${member.id}`)).address.city).toBe('İzmir');
});

test('a network that does not reach the server counts as offline, not as a deleted account', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson({ heightCm: 178 }));
  await phone.page.route(`${urlOf('firestore')}/**`, (route) => route.abort());
  await phone.visit('/profile');
  await phone.sees('Offline');
  await phone.sees('178 cm');
  await phone.sees('Last updated just now');
});

test('the saved copy shows while Auth is still waiting for the server', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson({ heightCm: 178 }));
  await phone.page.route(`${urlOf('auth')}/**`, () => {});
  await phone.visit('/profile');
  await phone.sees('178 cm');
});

test('with no saved copy, a link still opens its screen', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson({ heightCm: 178 }));
  await phone.page.addInitScript(() =>
    Object.keys(localStorage).forEach((key) => key.startsWith('kulis:') && localStorage.removeItem(key)),
  );
  await phone.visit('/profile');
  await phone.sees('178 cm');
});

test('a save with no answer gives no success and no endless spinner, and an edited retry is confirmed', async ({
  openPhone,
}) => {
  const phone = await openPhone(await addPerson());
  await phone.visit('/profile/edit/address');
  await phone.fill({ City: 'İzmir' });
  const held = [];
  await phone.page.route(/Firestore\/Write/, (route) => held.push(route), { times: 1 });
  await phone.tap('Save');
  await phone.sees(/Not confirmed yet/);
  await phone.seesNo('Saved');
  await expect(phone.button('Save')).toBeEnabled();
  await expect(phone.field('City')).toHaveValue('İzmir');

  await phone.fill({ District: 'Bornova' });
  await phone.tap('Save');
  await held[0].continue();
  await phone.sees('Hello, İpek');
});

test("a staff phone keeps no copy of members' data", async ({ openPhone }) => {
  const member = await addPerson({ heightCm: 178 });
  const desk = await openPhone(await addStaff());
  await desk.tap(/İpek Işık/);
  await desk.sees('178 cm');
  const stored = await desk.page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain('Selin Aksoy');
  for (const trace of [member.id, 'İpek']) expect(stored).not.toContain(trace);
});
