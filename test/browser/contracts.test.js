import { DAY_MS } from '../../functions/shared/days.js';
import { addContract, answer, letLapse, offerRenewal, offerScholarship } from '../support/contracts.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { samplePdf } from '../support/sampleFiles.js';
import { dayFromToday } from '../support/shoots.js';
import { chooseFile } from './support/files.js';
import { expect, test } from './support/test.js';

const addBoth = () => Promise.all([addStaff(), addPerson()]);

test('acceptance 4: accepting a renewal notifies staff, who confirm it to extend the contract', async ({
  openPhone,
}) => {
  const [staff, member] = await addBoth();
  const contract = await addContract(staff, member);
  const offer = await offerRenewal(staff, contract, { newEndDate: '2090-05-31' });
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);

  await phone.tap(/^Renewal offer/);
  await phone.tap('Accept');
  await phone.answer('Accept');
  await phone.sees('Accepted');
  expect((await readRecord(`offers/${offer.id}`)).status).toBe('accepted');
  expect((await readRecord(`contracts/${contract.id}`)).endDate).toBe(contract.endDate);

  await desk.visit('/inbox?part=notifications');
  await desk.tap(/Renewal offer accepted/);
  await desk.tap('Confirm renewal');
  await desk.answer('Confirm');
  await phone.sees(/ – 31 May 2090$/);
});

test('acceptance 5: an offer past its expiry shows Expired, with its buttons disabled', async ({ openPhone }) => {
  const [staff, member] = await addBoth();
  await letLapse(await offerScholarship(staff, member));
  const phone = await openPhone(member);
  await phone.tapTab('Contracts');
  await phone.tapTab('Offers');
  await phone.tap(/^Scholarship offer/);
  await phone.sees('Expired');
  for (const name of ['Accept', 'Decline']) await expect(phone.button(name)).toBeDisabled();
});

test("an answer to changed terms, or one that is late by the server's clock, is refused", async ({ openPhone }) => {
  const [staff, member] = await addBoth();
  const offer = await offerScholarship(staff, member);
  const phone = await openPhone(member);
  await phone.page.clock.setSystemTime(Date.now() - 2 * DAY_MS);
  await phone.tap(/^Scholarship offer/);
  await phone.tap('Accept');
  await actAs(staff, 'saveOffer', { ...offer, amount: '2000' });
  await phone.page.getByText('₺2,000.00').waitFor();
  await phone.answer('Accept');
  await phone.sees(/The agency has changed this offer/);

  await letLapse(offer);
  await phone.tap('Accept');
  await phone.answer('Accept');
  await phone.sees('This offer has expired.');
  await phone.sees('Expired');
});

test('staff send an offer, which is declined with a reason, and take back another', async ({ openPhone }) => {
  const [staff, member] = await addBoth();
  await addContract(staff, member);
  await offerScholarship(staff, member);
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);

  await desk.tap(/İpek Işık/);
  await desk.tap('Contracts and offers');
  await desk.tapTab('Offers');
  await desk.tap('New offer');
  await desk.fill({
    'New end date': dayFromToday(10),
    'Amount (optional)': '12.500,50',
    'Discount (optional)': '%12,5',
    Terms: 'One more year',
    'Answer by': dayFromToday(3),
  });
  await desk.tap('Send offer');
  await desk.sees("Choose a date after the contract's current end.");
  await desk.fill({ 'New end date': dayFromToday(400) });
  await desk.tap('Send offer');

  await phone.tap(/^Renewal offer/);
  for (const words of ['₺12,500.50', '12.5%', 'One more year']) await phone.sees(words);
  await phone.tap('Decline');
  await phone.fill({ 'Reason (optional)': "I'm moving to İzmir" });
  await phone.tap('Decline offer');
  await phone.answer('Decline');
  await phone.sees('Declined');
  await desk.tap(/^Renewal offer/);
  await desk.sees("I'm moving to İzmir");

  await Promise.all([desk.tap('Back'), phone.tap('Back')]);
  await phone.sees('Scholarship offer');
  await desk.tap(/^Scholarship offer/);
  await desk.tap('Take back');
  await desk.answer('Take back');
  await expect(desk.button('New offer')).toBeVisible();
  await phone.seesNo(/^(Renewal|Scholarship) offer$/);
});

test('staff add, terminate and remove a contract, whose document opens offline once viewed', async ({ openPhone }) => {
  const [staff, member] = await addBoth();
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);
  const pdf = samplePdf('Representation');

  await desk.visit(`/members/${member.id}/contracts`);
  await desk.tap('New contract');
  await desk.fill({
    Title: 'Temsil sözleşmesi',
    'First day': dayFromToday(0),
    'Last day': dayFromToday(364),
    'Fee terms': '20%',
  });
  await desk.tap('Save');
  await desk.sees('Add the signed document.');
  await chooseFile(desk, /^Signed document/, { name: 'signed.pdf', mimeType: 'application/pdf', buffer: pdf });
  await desk.sees('signed.pdf');
  await desk.tap('Save');

  await phone.tapTab('Contracts');
  await phone.sees('Temsil sözleşmesi');
  await desk.tap(/^Temsil sözleşmesi/);
  await desk.tap('Edit');
  await desk.fill({ 'Fee terms': '15%' });
  await desk.tap('Save');
  await desk.tap('Terminate');
  await desk.answer('Terminate');
  await phone.sees('No active contracts');
  expect(await readAll('contracts')).toMatchObject([{ status: 'terminated', feeTerms: '15%' }]);

  async function readDocument() {
    await phone.tapTab('Past');
    await phone.tap(/^Temsil sözleşmesi/);
    await phone.tap('Open document');
    return phone.page.locator('iframe').evaluate(async ({ src }) => (await fetch(src)).text());
  }
  expect(await readDocument()).toBe(pdf.toString());
  await phone.goOffline();
  await phone.visit('/contracts');
  expect(await readDocument()).toBe(pdf.toString());

  await phone.goOnline();
  await desk.tap('Remove');
  await desk.answer('Remove');
  await expect(desk.button('New contract')).toBeVisible();
  await phone.sees('This is no longer available');
});

test('staff apply an accepted scholarship and withdraw an accepted renewal, and the member sees both', async ({
  openPhone,
}) => {
  const [staff, member] = await addBoth();
  const [scholarship, renewal] = [
    await offerScholarship(staff, member),
    await offerRenewal(staff, await addContract(staff, member)),
  ];
  for (const offer of [scholarship, renewal]) await answer(member, offer, 'accepted');
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);

  await desk.visit(`/offers/${scholarship.id}`);
  await desk.tap('Apply to balance');
  await desk.tap('Deduct ₺4,500.00');
  await desk.tap('Open their payments');
  // Reversed and entered again, it is still applied.
  await desk.tap(/^Scholarship/);
  await desk.tap('Reverse entry');
  await desk.answer('Reverse');
  await desk.tap('Add adjustment');
  await desk.fill({ Amount: '4500' });
  await desk.field('Description (optional)').waitFor();
  await desk.tap('Deduct ₺4,500.00');
  await desk.sees('In credit');
  await desk.visit(`/offers/${renewal.id}`);
  await desk.tap('Withdraw');
  await desk.answer('Withdraw');

  await phone.visit('/contracts?part=offers');
  await phone.sees(/^₺4,500.00 taken off the balance/);
  await phone.sees('Withdrawn');
  await phone.tapTab('Payments');
  await phone.sees('Scholarship');
});

test('kinds, types and statuses from a later release show neutrally', async ({ openPhone }) => {
  const [staff, member] = await addBoth();
  const offer = await offerScholarship(staff, member);
  const entry = await actAs(staff, 'recordCharge', { memberId: member.id, amount: '75', description: 'Late fee' });
  await db.doc(`offers/${offer.id}`).update({ kind: 'advance', status: 'paused' });
  await db.doc(`ledger/${entry.id}`).update({ type: 'penalty' });
  const phone = await openPhone(member);
  await phone.tapTab('Payments');
  await phone.sees(/^Unknown · /);
  await phone.seesNo(/^[−+]₺/);
  await phone.visit(`/offers/${offer.id}`);
  await phone.sees('Unknown');
  await phone.seesNo(/^Answer by|^Accept$/);
});
