import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { retryMail, runSweep, staffActions } from '../../functions/areas.js';
import { routeActions } from '../../functions/core/router.js';
import { queueMail } from '../../functions/mail/outbox.js';
import { HOUR_MS } from '../../functions/shared/days.js';
import { findSessionEnding } from '../../functions/shared/member.js';
import migrationSteps from '../../scripts/migration/accounts.js';
import { auth, db, readAll, readRecord } from '../support/database.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { callAction, callAuth, idTokenOf } from '../support/http.js';
import { latestTemporaryPassword, mailTo, setMailOutage } from '../support/mailbox.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { eventually, nextSecond, resetAgency } from '../support/stack.js';

const ACCOUNT = { fullName: 'Çağla Öztürk', email: 'cagla@example.com', role: 'member' };
const hoursOn = (hours) => new Date(Date.now() + hours * HOUR_MS);
const finish = (idToken) => callAction(idToken, 'memberAction', 'finishPasswordChange');

let staff;

async function invite() {
  const { memberId } = await actAs(staff, 'createAccount', ACCOUNT);
  await nextSecond();
  return { id: memberId, signInEmail: ACCOUNT.email, password: await latestTemporaryPassword(ACCOUNT.email) };
}

async function chooseOwnPassword(invited) {
  const idToken = await idTokenOf(invited);
  await callAction(idToken, 'memberAction', 'beginPasswordChange');
  await callAuth('update', { idToken, password: 'my own secret' });
  return { ...invited, password: 'my own secret' };
}

async function resetByLink(person) {
  await nextSecond();
  const oobCode = new URL(await auth.generatePasswordResetLink(person.signInEmail)).searchParams.get('oobCode');
  await callAuth('resetPassword', { oobCode, newPassword: 'from the link' });
  return { ...person, password: 'from the link' };
}

const runScript = (email) =>
  promisify(execFile)(process.execPath, [
    'scripts/createFirstStaff.js',
    ...['--project', process.env.GCLOUD_PROJECT, '--name', 'Selin Aksoy', '--email', email],
  ]);

const invitationOf = async ({ id }) => (await readRecord(`members/${id}`)).invitation;
const subjectsTo = async (address) => (await mailTo(address)).map(({ subject }) => subject);
const signInAsInvited = async (signInEmail) =>
  idTokenOf({ signInEmail, password: await latestTemporaryPassword(signInEmail) });

describe('accounts', () => {
  beforeEach(async () => {
    await resetAgency();
    staff = await addStaff();
  });

  test('the temporary password is mailed, and is neither stored nor shown to staff', async () => {
    const answer = await actAs(staff, 'createAccount', { ...ACCOUNT, email: ' CAGLA@example.com ' });
    const password = await latestTemporaryPassword(ACCOUNT.email);
    assert.deepEqual(answer, { memberId: answer.memberId, mailed: true });
    const stored = await Promise.all((await db.listCollections()).map(({ id }) => readAll(id)));
    assert.ok(!JSON.stringify(stored).includes(password));
    assert.ok(await idTokenOf({ signInEmail: ACCOUNT.email, password }));
  });

  test('a double tap makes one account and one password; a taken address is refused', async () => {
    const request = { ...ACCOUNT, requestId: randomUUID() };
    await Promise.all([actAs(staff, 'createAccount', request), actAs(staff, 'createAccount', request)]);
    assert.equal((await actAs(staff, 'createAccount', request)).mailed, true);
    await assert.rejects(actAs(staff, 'createAccount', ACCOUNT), /already signs in with this email/);
    assert.equal((await readAll('members')).length, 2);
    assert.equal((await mailTo(ACCOUNT.email)).length, 1);
  });

  test('a request id cannot be used to change an existing account', async () => {
    const member = await addPerson();
    const request = { fullName: member.fullName, email: member.email, role: 'staff', requestId: member.id };
    await assert.rejects(actAs(staff, 'createAccount', request));
    assert.equal((await auth.getUser(member.id)).customClaims.role, 'member');
  });

  test('when the mail fails staff are told, and another password replaces the first', async () => {
    await setMailOutage(true);
    const { memberId, mailed } = await actAs(staff, 'createAccount', ACCOUNT);
    assert.equal(mailed, false);
    await setMailOutage(false);
    assert.deepEqual(await actAs(staff, 'reissuePassword', { memberId }), { mailed: true });
    const first = await latestTemporaryPassword(ACCOUNT.email);
    await actAs(staff, 'reissuePassword', { memberId });
    await assert.rejects(idTokenOf({ signInEmail: ACCOUNT.email, password: first }));
  });

  test('the forced change is cleared only once the password has really changed', async () => {
    const invited = await invite();
    const oldToken = await idTokenOf(invited);
    await assert.rejects(finish(oldToken), /Choose a new password first/);

    await nextSecond();
    await finish(await idTokenOf(await chooseOwnPassword(invited)));
    assert.equal((await readRecord(`members/${invited.id}`)).mustChangePassword, false);
    await assert.rejects(finish(oldToken), /session has expired|Unauthenticated/);
  });

  test("the server's own revoking is not taken for a password change", async () => {
    const invited = await invite();
    await actAs(staff, 'deactivateAccount', { memberId: invited.id });
    await actAs(staff, 'reactivateAccount', { memberId: invited.id });
    await actAs(staff, 'changeRole', { memberId: invited.id, role: 'staff' });
    await assert.rejects(finish(await idTokenOf(invited)), /Choose a new password first/);
  });

  test('correcting the address before the first sign-in sends a new password and voids the old', async () => {
    const invited = await invite();
    const signInEmail = 'right@example.com';
    await actAs(staff, 'changeSignInEmail', { memberId: invited.id, email: signInEmail });
    await assert.rejects(idTokenOf({ ...invited, signInEmail }));
    const idToken = await idTokenOf({ signInEmail, password: await latestTemporaryPassword(signInEmail) });
    await assert.rejects(finish(idToken), /Choose a new password first/);
    assert.equal((await readRecord(`members/${invited.id}`)).email, signInEmail);
  });

  test('the sweep voids a temporary password after 72 hours', async () => {
    const invited = await invite();
    await runSweep(hoursOn(71));
    assert.ok(await idTokenOf(invited));
    await runSweep(hoursOn(73));
    await assert.rejects(idTokenOf(invited));
  });

  test('the sweep leaves alone a password that the member has replaced', async () => {
    const member = await chooseOwnPassword(await invite());
    await runSweep(hoursOn(73));
    assert.ok(await idTokenOf(member));
  });

  test('the last active staff account stays, even when two remove each other at once', async () => {
    await assert.rejects(actAs(staff, 'deactivateAccount', { memberId: staff.id }), /last active staff/);
    await assert.rejects(actAs(staff, 'changeRole', { memberId: staff.id, role: 'member' }), /last active staff/);

    const other = await addStaff();
    await Promise.allSettled([
      actAs(staff, 'deactivateAccount', { memberId: other.id }),
      actAs(other, 'changeRole', { memberId: staff.id, role: 'member' }),
    ]);
    assert.equal(
      (await readAll('members')).filter(({ role, status }) => role === 'staff' && status === 'active').length,
      1,
    );
  });

  test('a demoted booker keeps no notifications about other members', async () => {
    const other = await addStaff();
    for (const { id } of [staff, other]) await db.doc(`notifications/${id}`).set({ memberId: id });
    await actAs(staff, 'changeRole', { memberId: other.id, role: 'member' });
    assert.deepEqual(
      (await readAll('notifications')).map(({ memberId }) => memberId),
      [staff.id],
    );
  });

  test('granting a role or moving a sign-in needs a sign-in under five minutes old', async () => {
    const member = await addPerson();
    const requests = {
      changeRole: { memberId: member.id, role: 'staff' },
      changeSignInEmail: { memberId: member.id, email: 'moved@example.com' },
      createAccount: { ...ACCOUNT, role: 'staff', requestId: randomUUID() },
    };
    for (const [action, input] of Object.entries(requests)) {
      const signedInAgo = (seconds) => {
        const token = { uid: staff.id, role: 'staff', auth_time: Date.now() / 1000 - seconds };
        return routeActions(staffActions, { staffOnly: true })({ auth: { token }, data: { action, input } });
      };
      await assert.rejects(signedInAgo(310), /Enter your password again/);
      await signedInAgo(240);
    }
  });

  test('reactivating someone with an open deletion request leaves it pending', async () => {
    const member = await addPerson({ status: 'inactive' });
    await db.collection('deletionRequests').add({ memberId: member.id, status: 'pending' });
    await actAs(staff, 'reactivateAccount', { memberId: member.id });
    assert.equal((await readRecord(`members/${member.id}`)).status, 'deletion_pending');
  });

  test("staff edits are parsed like the member's, touch nothing else, and cannot reach the server's fields", async () => {
    const { id: memberId } = await addPerson({ address: { line: 'Lale Sokak', district: '', city: '', postcode: '' } });
    await actAs(staff, 'editMember', {
      memberId,
      changes: { phone: '0501 234 56 78', waistCm: '60,5', address: { city: 'İzmir' } },
    });
    const { phone, waistCm, address, measuredBy } = await readRecord(`members/${memberId}`);
    assert.deepEqual(
      [phone, waistCm, address.line, address.city, measuredBy],
      ['+905012345678', 60.5, 'Lale Sokak', 'İzmir', 'staff'],
    );
    await assert.rejects(actAs(staff, 'editMember', { memberId, changes: { heightCm: 250 } }), /100–230/);
    await assert.rejects(actAs(staff, 'editMember', { memberId, changes: { role: 'staff' } }), {
      code: 'invalid-argument',
    });
  });

  test('the script makes the first staff account, mends its address, and makes no second', async () => {
    await assert.rejects(runScript('selin@example.com'), /has staff already/);

    await resetAgency();
    await runScript('mistyped@example.com');
    await runScript('selin@example.com');
    const members = await readAll('members');
    assert.deepEqual(
      members.map(({ role, signInEmail }) => [role, signInEmail]),
      [['staff', 'selin@example.com']],
    );
    assert.ok(await signInAsInvited('selin@example.com'));
  });

  test('the script recovers an agency whose staff are all deactivated or only invited', async () => {
    await actAs(staff, 'createAccount', { ...ACCOUNT, role: 'staff' });
    await db.doc(`members/${staff.id}`).update({ status: 'inactive' });
    await auth.updateUser(staff.id, { disabled: true });
    for (const email of [staff.signInEmail, 'new.booker@example.com']) {
      await runScript(email);
      assert.ok(await signInAsInvited(email));
    }
    assert.equal((await readRecord(`members/${staff.id}`)).status, 'active');
  });

  test('staff who are only invited do not let the last working staff account go', async () => {
    await actAs(staff, 'createAccount', { ...ACCOUNT, role: 'staff' });
    await assert.rejects(actAs(staff, 'deactivateAccount', { memberId: staff.id }), /last active staff/);
    await assert.rejects(actAs(staff, 'changeRole', { memberId: staff.id, role: 'member' }), /last active staff/);
  });

  test('after a reset by link, older sessions end at the next sign-in, or else at the next sweep', async () => {
    for (const findOut of [async (member) => finish(await idTokenOf(member)), () => runSweep(new Date())]) {
      const member = await addPerson();
      await idTokenOf(member);
      const lostPhone = { auth_time: Math.floor(Date.now() / 1000), role: 'member' };
      await findOut(await resetByLink(member));
      assert.equal(findSessionEnding(await readRecord(`members/${member.id}`), lostPhone), 'expired');
    }
  });

  test("a restore, which moves Auth's time for everyone, is not taken for a password change", async () => {
    const invited = await invite();
    await auth.revokeRefreshTokens(invited.id);
    await assert.rejects(finish(await idTokenOf(invited)), /Choose a new password first/);
    await callAction(await idTokenOf(invited), 'memberAction', 'beginPasswordChange');
    await runSweep(new Date());
    await assert.rejects(finish(await idTokenOf(invited)), /Choose a new password first/);
    await runSweep(hoursOn(73));
    await assert.rejects(idTokenOf(invited));
  });

  test('a sign-in that no account stands behind does not block its address', async () => {
    await auth.createUser({ email: ACCOUNT.email, password: 'left behind' });
    assert.ok(await idTokenOf(await invite()));
    await assert.rejects(idTokenOf({ signInEmail: ACCOUNT.email, password: 'left behind' }));
  });

  test('the old address is told when the sign-in or the contact email changes', async () => {
    const member = await addPerson({ email: 'contact@example.com', signInEmail: 'old@example.com' });
    await actAs(staff, 'changeSignInEmail', { memberId: member.id, email: 'new@example.com' });
    await actAs(staff, 'editMember', { memberId: member.id, changes: { email: 'new@example.com' } });
    await eventually(async () => {
      assert.deepEqual(await subjectsTo('old@example.com'), ['Your Kulis sign-in email has changed']);
      assert.deepEqual(await subjectsTo('contact@example.com'), ['Your Kulis contact email has changed']);
    });
  });

  test('the invitation is Turkish unless staff choose English, and says where to get the app', async (context) => {
    process.env.KULIS_ANDROID_APP_URL = 'https://example.com/android';
    context.after(() => delete process.env.KULIS_ANDROID_APP_URL);
    await actAs(staff, 'createAccount', ACCOUNT);
    await actAs(staff, 'createAccount', { ...ACCOUNT, email: 'anna@example.com', language: 'en' });
    const [[turkish], [english]] = await Promise.all([ACCOUNT.email, 'anna@example.com'].map(mailTo));
    assert.match(turkish.text, /^Merhaba Çağla Öztürk.*Android: https:\/\/example.com\/android.*Geçici şifre: /s);
    assert.match(english.text, /Get the app:.*Temporary password: /s);
  });

  test('inviting passes over those who have joined or left, or whose password still works', async () => {
    const uninvited = { mustChangePassword: true, invitation: 'none' };
    const [first, second, ...others] = await addMembers([
      uninvited,
      uninvited,
      { ...uninvited, status: 'inactive' },
      {},
    ]);
    const request = { memberIds: [first, second, ...others].map(({ id }) => id), requestId: randomUUID() };
    assert.deepEqual(await actAs(staff, 'inviteMembers', request), { count: 2 });
    for (const member of [first, second]) {
      await eventually(async () => assert.equal(await invitationOf(member), 'sent'));
      assert.ok(await signInAsInvited(member.signInEmail));
    }
    await actAs(staff, 'inviteMembers', request);
    assert.deepEqual(await actAs(staff, 'inviteMembers', { memberIds: request.memberIds }), { count: 0 });
    assert.equal(await invitationOf(first), 'sent');
    assert.ok(await signInAsInvited(first.signInEmail));
    for (const { email } of others) assert.deepEqual(await mailTo(email), []);

    await runSweep(hoursOn(73));
    assert.equal(await invitationOf(first), 'expired');
    await actAs(staff, 'inviteMembers', { memberIds: [first.id] });
    await eventually(() => signInAsInvited(first.signInEmail));
  });

  test('a waiting invitation voids neither a password that has been used nor one that the member chose', async () => {
    const invited = await invite();
    async function retryAfter(meanwhile) {
      const batch = db.batch().update(db.doc(`members/${invited.id}`), { invitation: 'queued' });
      queueMail(batch, { key: 'invitation', letter: 'invitation', memberIds: [invited.id], now: hoursOn(1) });
      await batch.commit();
      const outcome = await meanwhile();
      await eventually(async () => {
        await retryMail(hoursOn(2));
        assert.deepEqual(await readAll('outbox'), []);
      });
      return outcome;
    }
    await retryAfter(async () => assert.rejects(finish(await idTokenOf(invited)), /Choose a new password first/));
    assert.ok(await idTokenOf(invited));
    assert.equal(await invitationOf(invited), 'sent');

    assert.ok(await idTokenOf(await retryAfter(() => resetByLink(invited))));
    assert.equal(await invitationOf(invited), null);
    assert.equal((await mailTo(ACCOUNT.email)).length, 1);
  });

  test('a temporary password of format 1 stays temporary through a restore, though a link once verified the address', async () => {
    const invited = await invite();
    await db.doc(`members/${invited.id}`).update({ invitation: null });
    await auth.updateUser(invited.id, { emailVerified: true });
    await auth.revokeRefreshTokens(invited.id);
    for (const step of migrationSteps) await step(new Date());
    await assert.rejects(finish(await idTokenOf(invited)), /Choose a new password first/);
  });

  test('someone not yet invited can be readdressed, deactivated and reactivated, and hears of none of it', async () => {
    const [member] = await addMembers([{ mustChangePassword: true, invitation: 'none' }]);
    const memberId = member.id;
    await assert.rejects(actAs(staff, 'createAccount', { ...ACCOUNT, email: member.email }), /already signs in/);
    await actAs(staff, 'changeSignInEmail', { memberId, email: ACCOUNT.email });
    await actAs(staff, 'deactivateAccount', { memberId });
    await actAs(staff, 'reactivateAccount', { memberId });
    await runSweep(new Date());
    assert.equal(await invitationOf(member), 'none');
    assert.deepEqual([await mailTo(member.email), await mailTo(ACCOUNT.email)], [[], []]);
  });

  test('the migration tells an open invitation from one that ran out, and can be repeated', async () => {
    const { invited, member } = await loadFirstRelease();
    await db.doc('members/late').set({ mustChangePassword: true });
    for (const step of [...migrationSteps, ...migrationSteps]) await step(new Date());
    assert.deepEqual(await Promise.all([invited, { id: 'late' }, member].map(invitationOf)), [
      'sent',
      'expired',
      undefined,
    ]);
  });
});
