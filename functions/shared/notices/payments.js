import { showLira } from '../amount.js';
import { showDay } from '../days.js';
import { saying, t } from '../language.js';
import { describeDoubt, describeEntry } from '../payments.js';

const OF_BALANCE = { kind: 'payment', screen: 'Payments' };
const OF_ENTRY = {
  ...OF_BALANCE,
  mailTopic: 'entry',
  body: ({ kind, ...entry }) => `${showLira(entry.amount)} · ${describeEntry({ ...entry, type: kind })}`,
};
const OF_CARD = { kind: 'payment', screen: 'CardPayment', body: ({ amount }) => showLira(amount) };

export default {
  entryRecorded: { ...OF_ENTRY, title: ({ kind }) => t(`payments.notice.recorded.${kind}`) },
  entryReversed: { ...OF_ENTRY, title: ({ kind }) => t(`payments.notice.reversed.${kind}`) },
  planStarted: {
    ...OF_BALANCE,
    mailTopic: 'plan',
    title: saying('payments.notice.planStarted'),
    body: ({ amount, count }) => t('payments.notice.planTerms', { amount: showLira(amount), count }),
  },
  planEnded: { ...OF_BALANCE, title: saying('payments.notice.planEnded'), body: saying('payments.notice.sameBalance') },
  installmentReminder: {
    ...OF_BALANCE,
    mailTopic: 'installment',
    title: ({ status }) => t(`payments.notice.installment.${status}.title`),
    body: ({ status, amount, day }) =>
      t(`payments.notice.installment.${status}.body`, { amount: showLira(amount), day: showDay(day, { year: true }) }),
  },
  cardPaid: { ...OF_CARD, mailTopic: 'entry', title: saying('payments.notice.cardPaid') },
  cardFailed: { ...OF_CARD, title: ({ status }) => t(`payments.notice.cardFailed.${status}`) },
  cardInDoubt: { ...OF_CARD, mailTopic: 'entry', title: saying('payments.notice.cardInDoubt') },
  cardNeedsChecking: {
    kind: 'payment',
    screen: 'MemberPayments',
    mailTopic: 'cardCheck',
    title: saying('payments.notice.cardNeedsChecking'),
    body(entry) {
      const doubt = describeDoubt(entry);
      return doubt ? t('payments.notice.notCredited', { doubt }) : t('payments.notice.creditedAfterAll');
    },
  },
};
