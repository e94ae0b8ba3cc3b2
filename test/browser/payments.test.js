import { readRecord } from '../support/database.js';
import { finishAtBank, setGatewayOutage } from '../support/gateway.js';
import { addDebt, addLongHistory, cardEntries } from '../support/payments.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { expect, test } from './support/test.js';

async function openWithDebt(openPhone, firstDueDate, options) {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  await addDebt(staff, member, firstDueDate);
  const phone = await openPhone(member, options);
  await phone.tap(/₺1,500.00 outstanding/);
  return { phone, staff, member };
}

async function enterAmount(phone, amount) {
  await phone.tap('Pay by card');
  await phone.fill({ Amount: amount });
}

async function openBankPage(phone, button) {
  const [popup] = await Promise.all([phone.page.waitForEvent('popup'), phone.tap(button)]);
  await popup.getByRole('heading', { name: '3D Secure' }).waitFor();
  return {
    close: () => popup.close(),
    answer: (name) => popup.getByRole('button', { name }).click({ noWaitAfter: true }),
  };
}

test('acceptance 6: paying 2,000 of a 1,500.00 balance is refused with the limit', async ({ openPhone }) => {
  const { phone } = await openWithDebt(openPhone);
  await enterAmount(phone, '2,000');
  await phone.tap('Pay ₺2,000.00');
  await phone.sees('The amount cannot be more than the balance of ₺1,500.00.');
  expect(await cardEntries()).toEqual([]);
});

test('acceptance 7: paying 500 through 3D Secure leaves 1,000.00 and a succeeded entry', async ({ openPhone }) => {
  const { phone } = await openWithDebt(openPhone);
  await enterAmount(phone, '500');
  await (await openBankPage(phone, 'Pay ₺500.00')).answer('Approve');
  await phone.sees('Payment received');
  await expect.poll(() => phone.page.context().pages().length).toBe(1);
  await phone.tap('Done');
  await phone.sees('₺1,000.00');
  await expect(phone.button(/Card payment.*−₺500.00 Succeeded/)).toBeVisible();
  expect(await cardEntries()).toMatchObject([{ type: 'payment', amount: 500, status: 'succeeded' }]);
});

test('acceptance 8: cancelling at 3D Secure records a failed entry and leaves the balance', async ({ openPhone }) => {
  const { phone } = await openWithDebt(openPhone);
  await enterAmount(phone, '500');
  await (await openBankPage(phone, 'Pay ₺500.00')).answer('Cancel');
  await phone.sees('Payment cancelled');
  await phone.tap('Done');
  await phone.sees('Failed');
  await phone.sees('₺1,500.00');
  expect(await cardEntries()).toMatchObject([{ amount: 500, status: 'failed' }]);
});

test('a payment cut short by an outage or a closed app can be continued, cancelled or found paid', async ({
  openPhone,
}) => {
  const { phone, member } = await openWithDebt(openPhone, '2099-01-15');
  await phone.tap('Pay by card');
  await setGatewayOutage(true);
  await phone.tap('Pay ₺500.00');
  await phone.sees(/The bank could not be reached/).finally(() => setGatewayOutage(false));

  await phone.visit('/payments');
  await phone.tap('Open payment');
  await (await openBankPage(phone, 'Continue')).close();
  await phone.tap('Cancel payment');
  await phone.sees('Payment cancelled');

  const { id } = await actAs(member, 'startCardPayment', { amount: '500' });
  await finishAtBank(id, { state: 'succeeded' });
  await phone.visit('/payments');
  await expect(phone.button('Pay by card')).toBeDisabled();
  await phone.tap('Open payment');
  await phone.tap('Done');
  await phone.sees('1 of 3 paid');
});

test('where the server has no card adapter, the app says so and offers a transfer', async ({ openPhone }) => {
  const { phone } = await openWithDebt(openPhone);
  await phone.page.route('**/memberAction', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { result: false } }),
  );
  await phone.tap('Pay by card');
  await phone.sees(/has not set up card payments/);
  await phone.tap('Bank transfer');
  await phone.sees('No bank details yet');
});

test("a phone in New York sees an installment go overdue at the agency's midnight", async ({ openPhone }) => {
  const { phone } = await openWithDebt(openPhone, '2020-03-15', { timezoneId: 'America/New_York' });
  await phone.page.clock.setFixedTime('2020-03-15T23:59:00+03:00');
  await phone.visit('/payments');
  await phone.sees('Next installment ₺500.00 on 15 March');
  await phone.page.clock.setFixedTime('2020-03-16T00:00:00+03:00');
  await phone.visit('/payments');
  await phone.sees('₺500.00 overdue');
});

test('no entries is an empty state, no copy is not a zero, and a long history is paged', async ({ openPhone }) => {
  const member = await addPerson();
  const phone = await openPhone(member);
  await phone.tapTab('Payments');
  await phone.sees('No charges or payments yet');
  await expect(phone.button('Pay by card')).toBeDisabled();

  await phone.goOffline();
  await addLongHistory(member, 30);
  await phone.page.evaluate(() =>
    Object.keys(localStorage).forEach((key) => key.includes('balances/') && localStorage.removeItem(key)),
  );
  await phone.visit('/payments');
  await phone.sees('Not saved on this phone');
  await phone.seesNo(/₺|No charges/);

  await phone.goOnline();
  await phone.sees('₺303.00');
  await phone.text('Fee 30').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.text('Fee 1')).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('staff charge, plan, record and reverse, and the member sees each at once', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member)]);
  await desk.visit(`/members/${member.id}/payments`);
  async function save(editor, fields, button) {
    await desk.tap(editor);
    await desk.fill(fields);
    await desk.tap(button);
  }

  await save('Add charge', { Amount: '2.000', Description: 'Runway course' }, 'Charge ₺2,000.00');
  await phone.sees('₺2,000.00 outstanding');
  await save('Installment plan', { 'Monthly installments': '3', 'First due date': '2099-01-31' }, 'Start plan');
  await phone.sees('Next installment ₺666.66 on 31 January 2099');
  await save('Record payment', { Amount: '700,5' }, 'Record ₺700.50');
  await phone.sees('Next installment ₺632.82 on 28 February 2099');
  await save('Add adjustment', { Amount: '1500', Description: 'Scholarship' }, 'Deduct ₺1,500.00');
  await phone.sees('₺200.50 in credit');

  await save(/Scholarship/, { 'Reason (optional)': 'Wrong member' }, 'Reverse entry');
  await desk.answer('Reverse');
  await phone.sees('₺1,299.50 outstanding');
  await desk.sees('Reversed');
  await expect(desk.button(/Scholarship/)).toHaveCount(0);

  await save('Installment plan', {}, 'End current plan');
  await desk.answer('End plan');
  await phone.seesNo(/Next installment/);
});

test('a payment after a reversal shows whether it is the correction, and staff can say otherwise', async ({
  openPhone,
}) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const onBooks = (action, input) => actAs(staff, action, { memberId: member.id, ...input });
  await addDebt(staff, member);
  const deposit = await onBooks('recordPayment', { amount: '600', method: 'transfer' });
  await onBooks('setInstallmentPlan', { total: '900', count: '3', firstDueDate: '2099-01-31' });
  await onBooks('reverseEntry', deposit);
  const desk = await openPhone(staff);
  await desk.visit(`/members/${member.id}/payments`);
  await desk.tap('Record payment');
  const corrected = desk.field('Corrects a reversed entry');
  await desk.fill({ Amount: '600' });
  await expect(corrected).toHaveValue(deposit.id);
  await desk.fill({ Amount: '550' });
  await expect(corrected).toHaveValue('');
  await desk.choose('Corrects a reversed entry', '₺600.00 · Bank transfer');
  await desk.tap('Record ₺550.00');
  await desk.sees('₺950.00');
  await desk.sees('0 of 3 paid');
});

test('staff save bank details with a checked IBAN, and a member copies them', async ({ openPhone }) => {
  const [staff, member] = await Promise.all([addStaff(), addPerson()]);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member, { permissions })]);
  await desk.tapTab('Agency');
  await desk.tap(/Bank details/);
  await desk.fill({
    IBAN: 'TR330006100519786457841327',
    'Bank name': 'Örnek Bankası',
    'Account holder': 'Pera Model Ajans',
    'Your password': staff.password,
  });
  await desk.sees(/characters in this IBAN is wrong/);
  await desk.fill({ IBAN: 'tr33 0006 1005 1978 6457 8413 26' });
  await desk.tap('Save');
  await desk.sees('Saved');
  expect(await readRecord('bankInfo/agency')).not.toHaveProperty('password');

  await phone.tapTab('Payments');
  await phone.tap('Bank transfer');
  await phone.sees(member.referenceCode);
  await phone.tap('Copy IBAN');
  await phone.sees('IBAN copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('TR330006100519786457841326');
});

test('a card payment says when it is no longer owed, and when it has been reversed', async ({ openPhone }) => {
  const { phone, staff, member } = await openWithDebt(openPhone);
  const { id } = await actAs(member, 'startCardPayment', { amount: '1500' });
  await phone.tap('Open payment');
  await phone.button('Continue').waitFor();
  await actAs(staff, 'recordPayment', { memberId: member.id, amount: '1500', method: 'transfer' });
  await phone.sees('You no longer owe this much. Cancel this payment.');
  await expect(phone.button('Continue')).toHaveCount(0);

  await finishAtBank(id, { state: 'succeeded' });
  await phone.tap('Cancel payment');
  await phone.sees('Payment received');
  await actAs(staff, 'reverseEntry', { id });
  await phone.sees('Payment reversed');
  await phone.seesNo('Payment received');
});

test('a charge outside a plan is next due and then late, and staff see who owes', async ({ openPhone }) => {
  const [staff, member, other] = await Promise.all([addStaff(), addPerson(), addPerson({ fullName: 'Can Demir' })]);
  const charge = (amount, dueDate) =>
    actAs(staff, 'recordCharge', { memberId: member.id, amount, description: 'Printing', dueDate });
  await Promise.all([addDebt(staff, other), charge('300', '2099-01-31')]);
  const [desk, phone] = await Promise.all([openPhone(staff), openPhone(member, { locale: 'tr' })]);
  await phone.sees('Sıradaki ödeme: ₺300,00 (31 Ocak 2099)');
  await charge('120,50', '2020-03-15');
  await phone.tap(/Kalan borç: ₺420,50/);
  await phone.sees('Vadesi geçti');
  await phone.tap('Kartla öde');
  await expect(phone.field('Tutar')).toHaveValue('120,50');

  await desk.tapTab('Agency');
  await desk.tap(/^Who owes/);
  for (const words of ['Past due', 'Not past due', 'Can Demir']) await desk.sees(words);
  await desk.tap('İpek Işık ₺420.50 ₺120.50 late since 15 March 2020');
  await desk.sees('Late');
});
