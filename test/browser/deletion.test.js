import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { addContract } from '../support/contracts.js';
import { readAll, readRecord } from '../support/database.js';
import { askForDeletion } from '../support/deletion.js';
import { addDebt } from '../support/payments.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

async function addDebtor() {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  await addDebt(staff, member);
  return { member, staff };
}

test('acceptance 12: after a deletion request the status is pending and the pay button is disabled', async ({
  openPhone,
}) => {
  const { member } = await addDebtor();
  const phone = await openPhone(member);
  await phone.tapTab('Payments');
  await expect(phone.button('Pay by card')).toBeEnabled();
  await phone.tapTab('Profile');
  await phone.tap('Settings');
  await phone.tap('Delete my account');

  await phone.fill({ 'Your password': 'not my password' });
  await phone.tap('Request deletion');
  await phone.sees('Type the word DELETE.');
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Request deletion');
  await phone.sees('This password is not right.');
  expect(await readAll('deletionRequests')).toEqual([]);

  await phone.fill({ 'Your password': member.password });
  await phone.tap('Request deletion');
  await phone.sees('Pending');
  await phone.sees('To be completed by');
  expect((await readRecord(`members/${member.id}`)).status).toBe('deletion_pending');
  await phone.tap('Write to the agency');
  await phone.sees('Send request');
  await phone.tap('Back');
  await phone.sees('Your request');
  await phone.tap('Back');
  await phone.button('Delete my account Pending').waitFor();
  await phone.tap('Back');
  await phone.tapTab('Payments');
  await expect(phone.button('Pay by card')).toBeDisabled();
});

test('staff reject a request with a reason, then complete the next, and sign-in stops', async ({ openPhone }) => {
  const { member, staff } = await addDebtor();
  await askForDeletion(member);
  const [phone, desk] = await Promise.all([openPhone(member), openPhone(staff)]);
  const openRequest = () => desk.tap('İpek Işık Owes ₺1,500.00 30 days left');
  await phone.visit('/settings/delete-account');
  await desk.tapTab('Inbox');
  await desk.tapTab('Deletions');
  await openRequest();
  await desk.tap('Reject');
  await desk.fill({ Reason: 'You told us on the phone to keep it.' });
  await desk.tap('Reject request');
  await phone.sees('You told us on the phone to keep it.');
  await desk.sees('Rejected on');
  await desk.tap('Back');
  await desk.sees('No deletion requests');

  await askForDeletion(member);
  await openRequest();
  await desk.tap('Complete');
  await desk.fill({ 'Your password': staff.password });
  await desk.tap('Erase account');
  await desk.sees('Erased on');
  await desk.seesNo(/İpek/);

  await phone.enterCredentials(member);
  await phone.sees('Check your details or contact the agency');
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

async function download(phone, { password }) {
  await phone.fill({ 'Your password': password });
  const [saved] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Download')]);
  const files = unzipSync(readFileSync(await saved.path()));
  return { files, records: JSON.parse(strFromU8(files['records.json'])) };
}

test('a member downloads their records and files, and staff export and then erase a former member', async ({
  openPhone,
}) => {
  const { member, staff } = await addDebtor();
  const { documentKey } = await addContract(staff, member);
  const contractFile = `contract/${documentKey.split('/').at(-1)}.pdf`;
  const phone = await openPhone(member);
  await phone.visit('/settings');
  await phone.tap('Download my data');
  const own = await download(phone, member);
  expect(Object.keys(own.files)).toEqual(['read me.txt', 'records.json', contractFile]);
  expect(strFromU8(own.files[contractFile])).toMatch(/^%PDF/);
  expect(own.records).toMatchObject({ profile: [{ fullName: 'İpek Işık' }], ledger: [{ amount: 1500 }] });

  await actAs(staff, 'deactivateAccount', { memberId: member.id });
  const desk = await openPhone(staff);
  await desk.visit(`/members/${member.id}/account`);
  await desk.tap('Export their data');
  expect((await download(desk, staff)).files[contractFile]).toEqual(own.files[contractFile]);
  await desk.tap('Back');
  await desk.tap('Erase this account');
  await desk.sees('Owes ₺1,500.00');
  await desk.fill({ 'Your password': staff.password });
  await desk.tap('Erase account');
  await desk.sees('Account erased');
  await desk.role('tab', 'Members').waitFor();
  expect(await readRecord(`members/${member.id}`)).toBeNull();
});
