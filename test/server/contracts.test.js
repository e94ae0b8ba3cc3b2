import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, beforeEach, describe, test } from 'node:test';
import { expireContracts, expireOffers } from '../../functions/contracts/expiry.js';
import { loadFile, requireFile } from '../../functions/media/files.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { awaitsAgency } from '../../functions/shared/offers.js';
import { addContract, answer, letLapse, offerRenewal, offerScholarship } from '../support/contracts.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { addFile, samplePdf } from '../support/sampleFiles.js';
import { dayFromToday } from '../support/shoots.js';
import { resetAgency } from '../support/stack.js';

let staff, member, other;

before(async () => {
  await resetAgency();
  [staff] = await addMembers([{ role: 'staff' }]);
});
beforeEach(async () => {
  [member, other] = await addMembers([{}, {}]);
});

const contractNow = ({ id }) => readRecord(`contracts/${id}`);
const offerNow = ({ id }) => readRecord(`offers/${id}`);
const ownRecords = async (collection) => (await readAll(collection)).filter(({ memberId }) => memberId === member.id);
const titlesOf = (notifications) => notifications.map((notice) => wordNotice(notice).title).sort();
const toldMember = async () => titlesOf(await ownRecords('notifications'));
const toldStaff = async () =>
  titlesOf((await readAll('notifications')).filter(({ aboutMemberId }) => aboutMemberId === member.id));
const lastMomentOf = (day) => new Date(`${day}T23:59:59.999+03:00`);
const justAfter = (day) => new Date(lastMomentOf(day).getTime() + 1);

describe('contracts', () => {
  test('a retried save makes one contract, and a save with no change tells nobody', async () => {
    const { id, revision, ...input } = await addContract(staff, member, { requestId: randomUUID() });
    await actAs(staff, 'saveContract', input);
    await actAs(staff, 'saveContract', { ...input, id, requestId: randomUUID() });
    assert.equal((await ownRecords('contracts')).length, 1);
    assert.deepEqual(await toldMember(), ['A contract was added for you']);
  });

  test("the document must be that member's contract file", async () => {
    for (const [owner, folder] of [
      [other, 'contract'],
      [member, 'setcard'],
    ]) {
      const documentKey = await addFile(owner.id, folder, samplePdf('Elsewhere'));
      await assert.rejects(addContract(staff, member, { documentKey }), { code: 'failed-precondition' });
    }
    assert.deepEqual(await ownRecords('contracts'), []);
  });

  test('a replaced document is removed once no contract uses it', async () => {
    const first = await addContract(staff, member);
    const second = await addContract(staff, member, { documentKey: first.documentKey });
    const documentKey = await addFile(member.id, 'contract', samplePdf('Signed again'));
    const requireOld = () => requireFile(first.documentKey, { memberId: member.id, folder: 'contract' });
    await actAs(staff, 'saveContract', { ...first, documentKey });
    await assert.doesNotReject(requireOld());
    await actAs(staff, 'saveContract', { ...second, documentKey });
    await assert.rejects(requireOld(), { name: 'Refusal' });
  });

  test("the sweep ends contracts and offers at the agency's midnight, once", async () => {
    const lastDay = dayFromToday(2);
    const contract = await addContract(staff, member, { endDate: lastDay });
    const offer = await offerRenewal(staff, contract, { answerBy: lastDay });
    async function statusesAt(now) {
      await expireOffers(now);
      await expireContracts(now);
      return [(await contractNow(contract)).status, (await offerNow(offer)).status];
    }
    assert.deepEqual(await statusesAt(lastMomentOf(lastDay)), ['active', 'pending']);
    assert.deepEqual(await statusesAt(justAfter(lastDay)), ['expired', 'expired']);
    const told = await ownRecords('notifications');
    await statusesAt(justAfter(dayFromToday(3)));
    assert.deepEqual(await ownRecords('notifications'), told);
    assert.ok(titlesOf(told).includes('Your contract has ended'));
    assert.deepEqual(await toldStaff(), ['Renewal offer expired']);
  });

  test('termination is final, and closes the renewals that were open', async () => {
    const contract = await addContract(staff, member);
    const [open, accepted] = [await offerRenewal(staff, contract), await offerRenewal(staff, contract)];
    await answer(member, accepted, 'accepted');
    await actAs(staff, 'terminateContract', contract);

    await assert.rejects(answer(member, open, 'accepted'), /expired/);
    await assert.rejects(actAs(staff, 'confirmRenewal', accepted), /terminated/);
    await assert.rejects(actAs(staff, 'saveContract', { ...contract, title: 'Back again' }), /terminated/);
    await assert.rejects(actAs(staff, 'saveOffer', open), /terminated/);
    assert.equal(awaitsAgency(await offerNow(accepted)), false);
    const { status, terminatedOn, endDate } = await contractNow(contract);
    assert.deepEqual([status, terminatedOn, endDate], ['terminated', dayFromToday(0), contract.endDate]);
  });

  test('a contract added by mistake goes with its document, renewals and notifications, and no other', async () => {
    const kept = await addContract(staff, member);
    const contract = await addContract(staff, member, { title: 'Can Demir, exclusive' });
    await answer(member, await offerRenewal(staff, contract), 'declined');
    await actAs(staff, 'terminateContract', contract);
    await actAs(staff, 'removeContract', contract);
    await actAs(staff, 'removeContract', contract);

    await assert.rejects(loadFile(contract.documentKey), /no longer exists/);
    await assert.doesNotReject(loadFile(kept.documentKey));
    assert.deepEqual(titlesOf(await ownRecords('contracts')), [kept.title]);
    assert.deepEqual([await ownRecords('offers'), await toldStaff()], [[], []]);
    assert.deepEqual(await toldMember(), ['A contract was added for you', 'The agency removed a contract']);
    assert.doesNotMatch(JSON.stringify(await ownRecords('notifications')), /Can Demir/);
  });

  test('nothing new is written about a member who is being erased', async () => {
    const contract = await addContract(staff, member, { endDate: dayFromToday(1) });
    const offer = await offerRenewal(staff, contract, { answerBy: dayFromToday(1) });
    const told = await toldMember();
    await db.doc(`members/${member.id}`).update({ erasing: true });
    const attempts = {
      saveContract: contract,
      terminateContract: contract,
      removeContract: contract,
      saveOffer: offer,
      takeBackOffer: offer,
    };
    for (const [action, input] of Object.entries(attempts)) await assert.rejects(actAs(staff, action, input), /erased/);
    await expireOffers(justAfter(dayFromToday(1)));
    await expireContracts(justAfter(dayFromToday(1)));
    assert.deepEqual([await toldMember(), await toldStaff()], [told, []]);
  });
});

describe('offers', () => {
  test('an offer that cannot be answered or would not extend its contract is refused', async () => {
    const contract = await addContract(staff, member);
    await assert.rejects(offerRenewal(staff, contract, { answerBy: dayFromToday(-1) }), /today or a later day/);
    await assert.rejects(offerRenewal(staff, contract, { newEndDate: contract.endDate }), /after the contract/);
    await assert.rejects(offerRenewal(staff, contract, { memberId: other.id }), /no longer exists/);
    await assert.doesNotReject(offerRenewal(staff, contract, { answerBy: dayFromToday(0) }));
  });

  test('a double tap is one answer, and a scholarship moves no money', async () => {
    const offer = await offerScholarship(staff, member);
    await Promise.all([answer(member, offer, 'accepted'), answer(member, offer, 'accepted')]);
    const answered = await offerNow(offer);
    await answer(member, offer, 'accepted');
    assert.deepEqual(await offerNow(offer), answered);
    assert.deepEqual(await toldStaff(), ['Scholarship offer accepted']);
    assert.deepEqual([await ownRecords('ledger'), await ownRecords('balances')], [[], []]);
    await assert.rejects(actAs(staff, 'confirmRenewal', offer), /Only a renewal/);
  });

  test('a scholarship is applied once, by the adjustment that names it, until that is reversed', async () => {
    const offer = await offerScholarship(staff, member);
    const apply = ({ id }) => actAs(staff, 'recordAdjustment', { memberId: id, amount: '4000', offerId: offer.id });
    await assert.rejects(apply(member), /does not stand/);
    await answer(member, offer, 'accepted');
    await assert.rejects(apply(other), /no longer exists/);
    const adjustment = await apply(member);
    assert.equal((await offerNow(offer)).appliedAmount, 4000);
    await assert.rejects(apply(member), /already been applied/);
    await actAs(staff, 'reverseEntry', adjustment);
    assert.equal(awaitsAgency(await offerNow(offer)), true);
  });

  test('of two different answers at once, one stands and the other is refused', async () => {
    const offer = await offerScholarship(staff, member);
    const answers = ['accepted', 'declined'];
    const results = await Promise.allSettled(answers.map((status) => answer(member, offer, status)));
    const { status } = await offerNow(offer);
    assert.deepEqual(
      results.map(({ reason }) => reason?.message),
      answers.map((sent) => (sent === status ? undefined : `This offer has already been ${status}.`)),
    );
    assert.deepEqual(await toldStaff(), [`Scholarship offer ${status}`]);
  });

  test('only its member can answer', async () => {
    const offer = await offerScholarship(staff, member);
    for (const person of [other, staff]) await assert.rejects(answer(person, offer, 'accepted'), /no longer exists/);
  });

  test('a late answer is refused and marks the offer expired, and a later last day reopens it', async () => {
    const offer = await offerScholarship(staff, member);
    await letLapse(offer);
    await assert.rejects(answer(member, offer, 'accepted'), /expired/);
    assert.equal((await offerNow(offer)).status, 'expired');
    await actAs(staff, 'saveOffer', offer);
    await answer(member, offer, 'accepted', { revision: 2 });
    assert.deepEqual(await toldStaff(), ['Scholarship offer accepted']);
  });

  test('an answer is to the terms that the member saw, and freezes them', async () => {
    const offer = await offerScholarship(staff, member);
    await actAs(staff, 'saveOffer', { ...offer, amount: '4.500,00' });
    assert.equal((await offerNow(offer)).revision, 1);
    await actAs(staff, 'saveOffer', { ...offer, amount: '2.000,50' });
    await assert.rejects(answer(member, offer, 'accepted'), /changed this offer/);
    await answer(member, offer, 'accepted', { revision: 2 });
    for (const action of ['saveOffer', 'takeBackOffer']) {
      await assert.rejects(actAs(staff, action, offer), /already been accepted/);
    }
    assert.equal((await offerNow(offer)).amount, 2000.5);
  });

  test('an offer that was taken back is gone, even if its first request comes again', async () => {
    const { id, revision, ...input } = await offerScholarship(staff, member, { requestId: randomUUID() });
    await actAs(staff, 'takeBackOffer', { id });
    await actAs(staff, 'takeBackOffer', { id });
    await actAs(staff, 'saveOffer', input);
    await assert.rejects(answer(member, { id }, 'accepted'), /no longer exists/);
    assert.deepEqual(await toldMember(), ['The agency took back a scholarship offer']);
  });
});

describe('renewals', () => {
  test('the new end date applies only when staff confirm, and only once', async () => {
    const contract = await addContract(staff, member, { endDate: dayFromToday(-3) });
    const offer = await offerRenewal(staff, contract);
    const term = () => contractNow(contract).then(({ status, endDate }) => [status, endDate]);
    await assert.rejects(actAs(staff, 'confirmRenewal', offer), /has accepted/);
    await answer(member, offer, 'accepted');
    assert.deepEqual(await term(), ['expired', contract.endDate]);

    await actAs(staff, 'confirmRenewal', offer);
    await expireContracts(new Date());
    assert.deepEqual(await term(), ['active', offer.newEndDate]);

    await actAs(staff, 'saveContract', { ...contract, revision: 2, endDate: dayFromToday(90) });
    await actAs(staff, 'confirmRenewal', offer);
    assert.deepEqual(await term(), ['active', dayFromToday(90)]);
  });

  test('an editor opened before a renewal or a colleague’s save does not undo it', async () => {
    const contract = await addContract(staff, member);
    const offer = await offerRenewal(staff, contract);
    await actAs(staff, 'saveOffer', { ...offer, terms: 'Theirs' });
    await assert.rejects(actAs(staff, 'saveOffer', { ...offer, terms: 'Mine' }), /someone else has changed/);
    await answer(member, offer, 'accepted', { revision: 2 });
    await actAs(staff, 'confirmRenewal', offer);
    await assert.rejects(actAs(staff, 'saveContract', { ...contract, title: 'Mine' }), /someone else has changed/);
    assert.equal((await contractNow(contract)).endDate, offer.newEndDate);
  });

  test('an accepted renewal can be withdrawn until it is confirmed', async () => {
    const contract = await addContract(staff, member);
    const [wrong, right] = [await offerRenewal(staff, contract), await offerRenewal(staff, contract)];
    await assert.rejects(actAs(staff, 'withdrawOffer', wrong), /Only an accepted offer/);
    for (const offer of [wrong, right]) await answer(member, offer, 'accepted');
    await actAs(staff, 'withdrawOffer', wrong);
    await assert.rejects(actAs(staff, 'confirmRenewal', wrong), /withdrawn/);
    assert.equal((await contractNow(contract)).endDate, contract.endDate);
    assert.ok((await toldMember()).includes('The agency withdrew the renewal that you accepted'));
    await actAs(staff, 'confirmRenewal', right);
    await assert.rejects(actAs(staff, 'withdrawOffer', right), /has not taken effect/);
  });

  test('a renewal cannot end in the past, when it is sent or when it is confirmed', async () => {
    const contract = await addContract(staff, member, { endDate: dayFromToday(-30) });
    await assert.rejects(offerRenewal(staff, contract, { newEndDate: dayFromToday(-1) }), /cannot end before/);
    const offer = await offerRenewal(staff, contract);
    await answer(member, offer, 'accepted');
    await db.doc(`offers/${offer.id}`).update({ newEndDate: dayFromToday(-1) });
    await assert.rejects(actAs(staff, 'confirmRenewal', offer), /end date has passed/);
  });

  test('a renewal never shortens a contract', async () => {
    const contract = await addContract(staff, member);
    const offer = await offerRenewal(staff, contract);
    await answer(member, offer, 'accepted');
    await actAs(staff, 'saveContract', { ...contract, endDate: dayFromToday(900) });
    await actAs(staff, 'confirmRenewal', offer);
    assert.equal((await contractNow(contract)).endDate, dayFromToday(900));
  });
});
