import { readRecord } from '../support/database.js';
import { addPerson, addStaff } from '../support/people.js';
import { urlOf } from '../support/stack.js';
import { expect, test } from './support/test.js';

async function openEditor(openPhone, member, editLabel, options) {
  const phone = await openPhone(member, options);
  await phone.tapTab('Profile');
  await phone.tap(editLabel);
  return phone;
}

test('acceptance 2: a height of 250 gets an inline error and nothing is saved', async ({ openPhone }) => {
  const member = await addPerson();
  const before = await readRecord(`members/${member.id}`);
  const phone = await openEditor(openPhone, member, 'Edit measurements');
  await phone.fill({ Waist: '60', Height: '250' });
  await phone.tap('Save');
  await phone.sees('Height must be 100–230 cm.');
  await expect(phone.field('Height')).toBeFocused();
  expect(await readRecord(`members/${member.id}`)).toEqual(before);
});

test('a save is one write of the changed fields, and no query', async ({ openPhone }) => {
  const phone = await openEditor(openPhone, await addPerson({ heightCm: 178 }), 'Edit measurements');
  await phone.fill({ Waist: '60,5' });
  await phone.page.waitForTimeout(1000);
  const sent = [];
  phone.page.on('request', (request) => {
    if (request.url().startsWith(urlOf('functions'))) sent.push({ call: request.url() });
    for (const [key, message] of new URLSearchParams(request.postData() ?? ''))
      if (key.endsWith('__data__')) sent.push(JSON.parse(message));
  });
  await phone.tap('Save');
  await phone.sees('Saved');
  await phone.sees('60.5 cm');

  const writes = sent.flatMap((message) => message.writes ?? []);
  expect(writes.map(({ updateMask }) => updateMask.fieldPaths)).toEqual([['measuredBy', 'waistCm']]);
  expect(sent.filter(({ addTarget, call }) => addTarget || call)).toEqual([]);
});

test('a half-typed waist and a shoe size that staff save meanwhile both survive', async ({ openPhone }) => {
  const member = await addPerson({ shoeSize: 38 });
  const phone = await openEditor(openPhone, member, 'Edit measurements');
  await phone.field('Waist').pressSequentially('6');

  const desk = await openPhone(await addStaff());
  await desk.tap(/İpek Işık/);
  await desk.tap('Edit measurements');
  await desk.fill({ 'Shoe size': '39' });
  await desk.tap('Save');
  await expect(phone.field('Shoe size')).toHaveValue('39');

  await phone.page.keyboard.type('1');
  await phone.tap('Save');
  await phone.sees('Saved');
  expect(await readRecord(`members/${member.id}`)).toMatchObject({ waistCm: 61, shoeSize: 39 });
});

test('leaving with unsaved changes asks first', async ({ openPhone }) => {
  const phone = await openEditor(openPhone, await addPerson(), 'Edit address');
  await phone.fill({ City: 'İzmir' });
  await phone.tap('Back');
  await phone.answer('Keep editing');
  await expect(phone.field('City')).toHaveValue('İzmir');
  await phone.tap('Back');
  await phone.answer('Discard');
  await phone.sees('Add an address');
});

test('a refused birth date comes into view, and a good one is the same day in New York', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openEditor(openPhone, member, 'Edit personal details', { timezoneId: 'America/New_York' });
  await phone.fill({ 'Birth date': '2099-01-01' });
  await phone.page.setViewportSize({ width: 390, height: 250 });
  await phone.tap('Save');
  await expect(phone.text('A birth date cannot be in the future.')).toBeInViewport();

  await phone.fill({ 'Birth date': '2000-01-01' });
  await phone.tap('Save');
  await phone.sees('1 January 2000');
  expect((await readRecord(`members/${member.id}`)).birthDate).toBe('2000-01-01');
});

test('a pasted link becomes a handle that opens its profile, and a handle with a space is refused', async ({
  openPhone,
}) => {
  const phone = await openEditor(openPhone, await addPerson(), 'Edit social accounts');
  await phone.fill({ Instagram: 'https://www.instagram.com/sample.user?igsh=abc123', TikTok: 'sample user' });
  await phone.tap('Save');
  await phone.sees('A handle cannot contain spaces.');
  await phone.fill({ TikTok: '' });
  await phone.tap('Save');

  await phone.page.evaluate(() => (window.open = (url) => (window.opened = url)) && null);
  await phone.role('link', '@sample.user on Instagram').click();
  expect(await phone.page.evaluate(() => window.opened)).toBe('https://instagram.com/sample.user');
});
