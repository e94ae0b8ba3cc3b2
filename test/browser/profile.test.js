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
  await phone.sees(/^Height must be 100–230 cm\./);
  await expect(phone.field('Height')).toBeFocused();
  expect(await readRecord(`members/${member.id}`)).toEqual(before);
});

test('a save is one write of the changed fields, and no query', async ({ openPhone }) => {
  const phone = await openPhone();
  const answers = [];
  phone.page.on(
    'request',
    (request) => request.method() === 'POST' && answers.push(request.response().catch(() => {})),
  );
  await phone.signIn(await addPerson({ heightCm: 178 }));
  await phone.tapTab('Profile');
  await phone.tap('Edit measurements');
  await phone.fill({ Waist: '60,5' });
  // The screens' own queries go out in turn, each once the one before it is answered.
  while (answers.length > 0) {
    await Promise.all(answers.splice(0));
    await phone.page.evaluate(() => new Promise((idle) => requestIdleCallback(idle)));
  }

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

test('a social platform that this release does not know shows plainly, and survives an edit', async ({ openPhone }) => {
  const newer = { platform: 'threads', handle: 'ipek' };
  const member = await addPerson({ socials: [newer], gender: 'unsaid', talents: ['juggler'] });
  const phone = await openEditor(openPhone, member, 'Edit social accounts');
  await phone.fill({ X: 'isik' });
  await phone.tap('Save');
  for (const words of ['@isik', '@ipek', 'Unknown']) await phone.sees(words);
  expect((await readRecord(`members/${member.id}`)).socials).toEqual([{ platform: 'x', handle: 'isik' }, newer]);
});

test('what a member does leads their profile, and can be unticked again', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openEditor(openPhone, member, 'Add work, languages and skills');
  for (const choice of ['Actor', 'Model', 'Turkish', 'English', 'Dance']) await phone.role('checkbox', choice).click();
  await phone.fill({ 'Showreel link': 'vimeo.com/123' });
  await phone.tap('Save');
  await phone.sees('Model, Actor · English · Dance');
  await phone.role('link', 'Showreel').waitFor();

  await phone.tap('Edit work and skills');
  for (const choice of ['Actor', 'Dance']) await phone.role('checkbox', choice).click();
  await phone.tap('Save');
  await phone.sees('Model · English');
  expect(await readRecord(`members/${member.id}`)).toMatchObject({
    talents: ['model'],
    skills: [],
    showreelUrl: 'https://vimeo.com/123',
  });
});

test('a birth date under 18 asks for a guardian, whom staff can call', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.sees('Contact');
  await phone.seesNo('Guardian');
  await phone.tap('Edit personal details');
  await phone.fill({ 'Birth date': `${new Date().getFullYear() - 12}-01-01` });
  await phone.tap('Save');
  await phone.sees('12 years old');
  await phone.tap('Add a guardian');
  await phone.fill({ Name: 'Ayşe Işık', Phone: '0501 234 56 00', Email: 'Ayse@Example.com' });
  await phone.tap('Save');
  await phone.sees('ayse@example.com');

  const desk = await openPhone(await addStaff());
  await desk.visit(`/members/${member.id}`);
  await desk.page.evaluate(() => (window.open = (url) => (window.opened = url)) && null);
  await desk.tap('Call the guardian');
  expect(await desk.page.evaluate(() => window.opened)).toBe('tel:+905012345600');
});

test("two bookers write a member's note at once, neither is lost, and the member sees none of it", async ({
  openPhone,
}) => {
  const member = await addPerson();
  const desks = await Promise.all([addStaff().then(openPhone), addStaff().then(openPhone)]);
  for (const [place, desk] of desks.entries()) {
    await desk.visit(`/members/${member.id}`);
    await desk.tap('Add a note');
    await desk.fill({ Note: ['No fur.', 'In class on Tuesdays.'][place] });
  }
  await desks[0].tap('Save');
  await desks[0].sees('Saved');
  await desks[1].tap('Save');
  await desks[1].sees('No fur.');
  await expect(desks[1].field('Note')).toHaveValue('In class on Tuesdays.');
  await desks[1].fill({ Note: 'No fur. In class on Tuesdays.' });
  await desks[1].tap('Save');
  await desks[0].sees('No fur. In class on Tuesdays.');

  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.sees('Contact');
  await phone.seesNo(/No fur|Staff note/);
});

test("staff set the agency's contact details", async ({ openPhone }) => {
  const desk = await openPhone(await addStaff());
  await desk.tapTab('Agency');
  await desk.tap(/^Agency contact/);
  await desk.fill({ Phone: '0212 234 56 78', WhatsApp: '0501 234 56 00' });
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readRecord('agency/contact')).toMatchObject({
    phone: '+902122345678',
    whatsapp: '+905012345600',
    email: null,
  });
});
