// An agency stored by the first release, migrated, and read at the links that that release gave out.
import { showLira } from '../../functions/shared/amount.js';
import { showDay } from '../../functions/shared/days.js';
import { migrate } from '../../scripts/migration/index.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { expect, test } from './support/test.js';

/** Tall, so that a list draws all its rows. */
const TALL_PHONE = { viewport: { width: 390, height: 4000 } };

async function openMigrated(openPhone, role) {
  const agency = await loadFirstRelease();
  await migrate();
  const phone = await openPhone(agency[role], TALL_PHONE);
  const stored = (collection, isWanted = () => true) =>
    Object.entries(agency.documents)
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === collection)
      .map(([path, record]) => ({ ...record, id: path.split('/').at(-1) }))
      .filter(isWanted);
  async function finds(link, facts) {
    await phone.follow(`/${link}`);
    const wanted = facts.flat(Infinity).filter(Boolean);
    expect(wanted, link).not.toEqual([]);
    const missing = async () => {
      const shown = (await phone.page.locator('body').innerText()).replaceAll('\u00a0', ' ');
      return wanted.filter((fact) => !shown.includes(fact));
    };
    await expect.configure({ soft: true }).poll(missing, link).toEqual([]);
  }
  return { ...agency, stored, finds };
}

const linesOf = (note) => note.split('\n').map((line) => line.replace(/^- |https:\S+/g, '').trim());

const factsOfShoot = (shoot) => [
  [shoot.projectTitle, showDay(shoot.date), shoot.callTime, shoot.location, shoot.directions, shoot.photoCredit],
  shoot.schedule.map(({ time, label }) => [time, label]),
  shoot.photoLinks.map(({ label }) => label),
  [shoot.prepNotes, shoot.costumeNotes].map(linesOf),
];

const factsOfLedger = (entries) => entries.map(({ amount, description }) => [showLira(Math.abs(amount)), description]);

test('a member finds every fact that the first release stored', async ({ openPhone }) => {
  test.slow();
  const { member, stored, finds, ...ids } = await openMigrated(openPhone, 'member');
  const isHers = ({ memberId, memberIds = [memberId] }) => memberIds.includes(member.id);

  await finds('', ['06:30', 'See what changed', '₺1,500.00']);
  await finds('profile', [
    member.fullName,
    member.email,
    '+90 501 234 56 78',
    member.address.line,
    member.socials[0].handle,
  ]);
  await finds('measurements', ['178 cm', '84 cm', '60 cm', '89 cm', '110 cm', '31.5 cm', '55 cm', '70B', member.marks]);
  await finds('measurements/history', ['from 177 cm']);
  await finds('setcard', ['Pinch or double-tap to zoom']);

  for (const shoot of stored('shoots', isHers)) await finds(`shoots/${shoot.id}`, factsOfShoot(shoot));
  await finds(`shoots/${ids.shootId}`, ['09:00', "I'll be there"]);
  await finds(`shoots/${ids.optionShootId}`, ['Option', 'The agency knows']);
  await finds(`shoots/${ids.cancelledShootId}`, ['Cancelled']);
  await finds(`shoots/${ids.lostShootId}`, ['06:45', "Got it, I won't go"]);
  for (const { id, title, client, role } of stored('projects', isHers))
    await finds(`projects/${id}`, [title, client, role]);
  for (const event of stored('events')) {
    await finds(`events/${event.id}`, [event.title, event.venue, showDay(event.date), event.startTime, event.endTime]);
  }

  for (const { id, title, feeTerms } of stored('contracts', isHers)) await finds(`contracts/${id}`, [title, feeTerms]);
  for (const { id, terms, amount } of stored('offers', isHers)) await finds(`offers/${id}`, [terms, showLira(amount)]);
  await finds('payments', ['₺1,500.00', '1 of 4 paid', factsOfLedger(stored('ledger', isHers))]);
  await finds(`payments/card/${ids.cardPaymentId}`, ['Payment received']);
  await finds('payments/transfer', [member.referenceCode, stored('bankInfo')[0].holder]);

  await finds(
    'perks',
    stored('perks', ({ status }) => status === 'active').map(({ title }) => title),
  );
  await finds(`perks/${ids.perkId}`, ['KULIS20']);
  await finds(
    'nutrition',
    stored('nutrition', ({ category }) => category === 'breakfast').map(({ text }) => text),
  );
  for (const { id, subject } of stored('threads', isHers)) {
    await finds(`support/${id}`, [subject, stored(`threads/${id}/messages`).map(({ text }) => text)]);
  }
  await finds(
    'notifications',
    stored('notifications', isHers).map(({ title }) => title),
  );
});

test('staff find every fact that the first release stored', async ({ openPhone }) => {
  test.slow();
  const { members, invited, stored, finds, ...ids } = await openMigrated(openPhone, 'staff');
  const nameOf = (id) => members.find((member) => member.id === id).fullName;

  await finds(
    '',
    [...members, invited].map(({ fullName }) => fullName),
  );
  await finds(`members/${members[1].id}`, [members[1].email, '176 cm', 'by the agency']);
  await finds(`members/${invited.id}/account`, [
    invited.signInEmail,
    invited.referenceCode,
    'not chosen their own password',
  ]);
  for (const shoot of stored('shoots'))
    await finds(`shoots/${shoot.id}`, [factsOfShoot(shoot), shoot.memberIds.map(nameOf)]);
  await finds(`shoots/${ids.shootId}`, ['2 coming', '11:00']);
  await finds(
    `events/${ids.eventId}`,
    stored('invitations', ({ eventId }) => eventId === ids.eventId).map(({ memberId }) => nameOf(memberId)),
  );
  for (const { id, amount } of stored('balances')) {
    const entries = stored('ledger', ({ memberId }) => memberId === id);
    await finds(`members/${id}/payments`, [
      showLira(amount),
      factsOfLedger(entries),
      entries.map(({ reason }) => reason),
    ]);
  }
  for (const { id, terms, declineReason } of stored('offers')) await finds(`offers/${id}`, [terms, declineReason]);
  await finds(
    'inbox',
    stored('threads', ({ status }) => status === 'open').map(({ subject }) => subject),
  );
  await finds(
    'closed-requests',
    stored('threads', ({ status }) => status === 'closed').map(({ subject }) => subject),
  );
  await finds(
    'perks?part=expired',
    stored('perks', ({ status }) => status === 'expired').map(({ title }) => title),
  );
  for (const { id, memberId } of stored('deletionRequests')) await finds(`deletions/${id}`, [nameOf(memberId)]);
});
