import { dayAt } from '../../functions/core/time.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { readAll } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

test('staff add, edit and remove a perk, and a member copies its code', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const service = { group: 'service', description: 'At the agency' };
  await actAs(staff, 'savePerk', { ...service, title: 'Self-tape room' });
  await actAs(staff, 'savePerk', { ...service, title: 'Old workshop', validUntil: '2020-01-31' });
  const [desk, phone] = await Promise.all([
    openPhone(staff),
    openPhone(member, { permissions: ['clipboard-read', 'clipboard-write'] }),
  ]);

  await desk.tapTab('Agency');
  await desk.tap(/^Perks/);
  await desk.tap('New perk');
  await desk.choose('Group', 'Partner perks');
  await desk.fill({
    Title: 'Pilates',
    Description: 'A free month',
    'Code (optional)': ' MODA-AY ',
    'Last valid day': '2090-05-31',
  });
  await desk.tap('Save');

  await phone.tapTab('Profile');
  await phone.tap('Perks');
  for (const words of ['Services', 'Self-tape room', 'Partner perks', 'Valid until 31 May 2090'])
    await phone.sees(words);
  await phone.seesNo('Old workshop');
  await phone.tap(/^Pilates/);
  await phone.tap('Copy code');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe('MODA-AY');

  await desk.tap(/^Pilates/);
  await desk.tap('Edit');
  await desk.tap('Clear Last valid day');
  await desk.tap('Save');
  await phone.seesNo('Valid until 31 May 2090');

  await desk.tap('Remove');
  await desk.answer('Remove');
  await phone.sees('This is no longer available');
  await desk.tapTab('Expired');
  await desk.sees('Old workshop');
  expect(await readAll('perks')).toHaveLength(2);
});

test('a perk that has ended leaves the list of a phone that is offline', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const service = { group: 'service', description: 'At the agency' };
  await actAs(staff, 'savePerk', { ...service, title: 'Self-tape room' });
  await actAs(staff, 'savePerk', {
    ...service,
    title: 'Sample sale',
    validUntil: dayAt(new Date(Date.now() + DAY_MS)),
  });
  const phone = await openPhone(member);
  await phone.visit('/perks');
  await phone.sees('Sample sale');
  await phone.goOffline();
  await phone.page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
  await phone.visit('/perks');
  await phone.sees('Self-tape room');
  await phone.seesNo('Sample sale');
});
