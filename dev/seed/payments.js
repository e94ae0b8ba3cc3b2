import { db } from '../../functions/core/admin.js';
import { DAY_MS, shiftDay } from '../../functions/shared/days.js';
import { finishAtBank } from '../../test/support/gateway.js';
import { actAs } from '../../test/support/people.js';

async function backdate({ id }, daysAgo) {
  await db.doc(`ledger/${id}`).update({ createdAt: new Date(Date.now() - daysAgo * DAY_MS) });
  return id;
}

async function payByCard(member, daysAgo, amount) {
  const { id } = await actAs(member, 'startCardPayment', { amount });
  await finishAtBank(id, { state: 'succeeded' });
  return backdate(await actAs(member, 'checkCardPayment', { id }), daysAgo);
}

export default async function seedPayments({ staff, member, members, today }) {
  const record = async ({ id: memberId }, daysAgo, action, entry) =>
    backdate(await actAs(staff, action, { memberId, ...entry }), daysAgo);
  const plan = ({ id: memberId }, total, count, daysAgo) =>
    actAs(staff, 'setInstallmentPlan', { memberId, total, count, firstDueDate: shiftDay(today, -daysAgo) });

  const chargeId = await record(member, 24, 'recordCharge', { amount: '2500', description: 'Portfolyo çekimi' });
  await record(member, 23, 'recordAdjustment', { amount: '500', description: 'Yeni yüz indirimi' });
  await plan(member, '2000', '4', 12);
  const cardPaymentId = await payByCard(member, 13, '500');

  const latePayer = members[2];
  await record(latePayer, 50, 'recordCharge', { amount: '4800', description: 'Podyum eğitimi' });
  await plan(latePayer, '4800', '6', 40);
  await record(latePayer, 38, 'recordPayment', { amount: '1000', method: 'transfer' });
  const printing = { amount: '450', description: 'Set kartı baskısı' };
  await record(latePayer, 12, 'recordCharge', { ...printing, dueDate: shiftDay(today, -2) });
  await record(members[1], 3, 'recordCharge', { ...printing, dueDate: shiftDay(today, 10) });

  await actAs(staff, 'saveBankDetails', {
    bankName: 'Örnek Bankası',
    holder: 'Pera Model Ajans Ltd. Şti.',
    iban: 'TR330006100519786457841326',
  });
  return { chargeId, cardPaymentId, latePayerId: latePayer.id };
}
