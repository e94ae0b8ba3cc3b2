import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { dropUnusedFiles } from '../../functions/media/dropUnusedFiles.js';
import { loadFile, QUOTA, removeFilesOf, storeFile } from '../../functions/media/files.js';
import { allowancePath, HOURLY_ALLOWANCES } from '../../functions/shared/allowances.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { FILE_FOLDERS, MEGABYTE, PREVIEW_SIZES } from '../../functions/shared/files.js';
import { LIMITS } from '../../functions/shared/limits.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import migrationSteps from '../../scripts/migration/profile.js';
import { db, readAll, readRecord } from '../support/database.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { idTokenOf } from '../support/http.js';
import { askMedia, askPreviews, countChunks, countPreviews, listStoredKeys } from '../support/media.js';
import { actAs, addMembers, addPerson, addStaff } from '../support/people.js';
import { describePicture, drawSvg, noisyJpeg, sidewaysJpeg, transparentPng } from '../support/pictures.js';
import { addFile, addPictures, newFileKey, padTo, sampleImage, samplePdf } from '../support/sampleFiles.js';
import { resetAgency } from '../support/stack.js';

const IMAGE = sampleImage();
const TWO_COMMITS = padTo(4 * MEGABYTE, samplePdf());

let member;
let staff;
let memberToken;
let staffToken;

beforeEach(async () => {
  await resetAgency();
  [member, staff] = await Promise.all([addPerson(), addStaff()]);
  [memberToken, staffToken] = await Promise.all([member, staff].map(idTokenOf));
});

const changeMember = (fields) => db.doc(`members/${member.id}`).update(fields);
const sweepIn = (days) => dropUnusedFiles(new Date(Date.now() + days * DAY_MS));
const attach = (setcardKey, more) => actAs(staff, 'attachSetcard', { memberId: member.id, setcardKey, ...more });
const statusOf = async (...request) => (await askMedia(...request)).status;

async function assertRefused(request, status, words) {
  const response = await request;
  assert.equal(response.status, status);
  assert.match((await response.json()).message, words);
}

/** Calls `interruption` between the first and second commit of the file's chunks. */
async function storeInterrupted(context, key, interruption) {
  const runTransaction = db.runTransaction.bind(db);
  const { mock } = context.mock.method(db, 'runTransaction');
  mock.mockImplementationOnce(async (work) => {
    mock.restore();
    await interruption();
    return runTransaction(work);
  }, 2);
  await assert.rejects(storeFile(key, TWO_COMMITS));
}

const crash = () => Promise.reject(new Error('The instance stopped.'));

describe('who may use the media function', () => {
  async function getPutDelete(token, folder = 'photo') {
    const key = await addFile(member.id, folder, IMAGE);
    return [
      await statusOf(token, 'GET', key),
      await statusOf(token, 'PUT', newFileKey(member.id, folder), IMAGE),
      await statusOf(token, 'DELETE', key),
    ];
  }

  test('the owner reads all their files, and writes only their pictures', async () => {
    for (const folder of ['photo', 'polaroid', 'support'])
      assert.deepEqual(await getPutDelete(memberToken, folder), [200, 204, 204]);
    for (const folder of ['setcard', 'contract'])
      assert.deepEqual(await getPutDelete(memberToken, folder), [200, 403, 403]);
  });

  test('staff read and write every folder', async () => {
    for (const folder of Object.keys(FILE_FOLDERS))
      assert.deepEqual(await getPutDelete(staffToken, folder), [200, 204, 204]);
  });

  test('another member gets nothing, and cannot tell whether a file exists', async () => {
    const token = await idTokenOf(await addPerson());
    for (const folder of Object.keys(FILE_FOLDERS))
      assert.deepEqual(await getPutDelete(token, folder), [403, 403, 403]);
    assert.equal(await statusOf(token, 'GET', newFileKey(member.id, 'contract')), 403);
  });

  const ENDINGS = {
    'is inactive': { status: 'inactive' },
    'must change their password': { mustChangePassword: true },
    'has an ended session': { sessionsValidFrom: Math.floor((Date.now() + DAY_MS) / 1000) },
  };
  for (const [state, fields] of Object.entries(ENDINGS)) {
    test(`an owner who ${state} gets nothing, though the token still holds`, async () => {
      await changeMember(fields);
      assert.deepEqual(await getPutDelete(memberToken), [403, 403, 403]);
    });
  }

  test('demoted staff, and a signed-in stranger with no member document, get nothing', async () => {
    await db.doc(`members/${staff.id}`).update({ role: 'member' });
    assert.deepEqual(await getPutDelete(staffToken), [403, 403, 403]);
    await db.doc(`members/${staff.id}`).delete();
    assert.deepEqual(await getPutDelete(staffToken), [403, 403, 403]);
    assert.equal(await statusOf(staffToken, 'PUT', newFileKey(staff.id, 'photo'), IMAGE), 403);
  });

  test('signed out, or with a broken token, one gets nothing', async () => {
    for (const token of [null, 'not-a-token']) assert.deepEqual(await getPutDelete(token), [401, 401, 401]);
  });
});

describe('storing a file', () => {
  test('10 MB come back byte for byte, with the real type and headers that keep them private', async () => {
    const [key, bytes] = [newFileKey(member.id, 'contract'), padTo(LIMITS.fileBytes, samplePdf())];
    assert.equal(await statusOf(staffToken, 'PUT', key, bytes), 204);
    const response = await askMedia(memberToken, 'GET', key);
    assert.ok(bytes.equals(Buffer.from(await response.arrayBuffer())));
    assert.equal(await countChunks(), 12);
    assert.deepEqual(
      ['content-type', 'cache-control', 'x-content-type-options', 'content-disposition'].map((name) =>
        response.headers.get(name),
      ),
      ['application/pdf', 'no-store', 'nosniff', 'attachment'],
    );
  });

  test('a file that is too large, empty or of the wrong type is refused with the cause', async () => {
    const put = (folder, bytes) => askMedia(staffToken, 'PUT', newFileKey(member.id, folder), bytes);
    await assertRefused(put('setcard', padTo(LIMITS.fileBytes + 1, IMAGE)), 413, /10\.1 MB.*at most 10 MB/);
    await assertRefused(put('setcard', Buffer.alloc(0)), 415, /empty/);
    await assertRefused(put('setcard', '<svg xmlns="http://www.w3.org/2000/svg"/>'), 415, /not a JPEG, PNG or PDF/);
    await assertRefused(put('photo', samplePdf()), 415, /not a JPEG or PNG/);
    assert.deepEqual(await listStoredKeys(), []);
  });

  test('two callers at once are each refused in their own language', async () => {
    const put = (language) => askMedia(memberToken, 'PUT', newFileKey(member.id, 'photo'), samplePdf(), language);
    await Promise.all([
      assertRefused(put('tr'), 415, /JPEG ya da PNG değil/),
      assertRefused(put('en'), 415, /not a JPEG/),
    ]);
  });

  test("past the hour's allowance an upload is refused, for that account alone", async () => {
    await db
      .doc(allowancePath(member.id, 'uploads'))
      .set({ memberId: member.id, count: HOURLY_ALLOWANCES.uploads - 1 });
    const put = (token) => askMedia(token, 'PUT', newFileKey(member.id, 'support'), IMAGE);
    assert.equal((await put(memberToken)).status, 204);
    await assertRefused(put(memberToken), 429, /hour/);
    assert.equal((await put(staffToken)).status, 204);
  });

  test('only a well-formed key names a file', async () => {
    const own = `members/${member.id}`;
    for (const key of [
      '',
      own,
      `${own}/photo/short`,
      `${own}/notes/${randomUUID()}`,
      `${own}/photo/${randomUUID()}/x`,
    ]) {
      assert.equal(await statusOf(staffToken, 'PUT', key, IMAGE), 404);
    }
  });

  test("a retry is harmless, but a key's bytes never change", async () => {
    const key = await addFile(member.id, 'photo', IMAGE);
    assert.equal(await statusOf(memberToken, 'PUT', key, IMAGE), 204);
    await assertRefused(askMedia(memberToken, 'PUT', key, padTo(5000, IMAGE)), 409, /cannot be changed/);
    assert.ok(IMAGE.equals((await loadFile(key)).bytes));
  });

  test("a full folder refuses more, and leaves room for the agency's files", async () => {
    await addFile(member.id, 'support', IMAGE);
    const [stored] = await readAll('files');
    await db.doc(`files/${stored.id}`).update({ size: QUOTA.bytes - IMAGE.length });
    const put = (token, folder) => askMedia(token, 'PUT', newFileKey(member.id, folder), IMAGE);
    assert.equal((await put(memberToken, 'support')).status, 204);
    await assertRefused(put(memberToken, 'support'), 413, /no room.*200 MB/);
    assert.equal((await put(staffToken, 'contract')).status, 204);
  });

  test('an upload cut short leaves the old setcard in place, and a retry finishes it', async (context) => {
    const [oldKey, newKey] = [await addFile(member.id, 'setcard', IMAGE), newFileKey(member.id, 'setcard')];
    await attach(oldKey);
    await storeInterrupted(context, newKey, crash);
    assert.equal(await statusOf(memberToken, 'GET', newKey), 404);
    await assert.rejects(attach(newKey), /did not arrive/);
    assert.equal(await statusOf(memberToken, 'GET', oldKey), 200);

    await storeFile(newKey, TWO_COMMITS);
    assert.ok(TWO_COMMITS.equals((await loadFile(newKey)).bytes));
  });

  test("erasure leaves nothing, even of an upload under way, and spares others' files", async (context) => {
    const othersKey = await addFile(staff.id, 'photo', IMAGE);
    await addFile(member.id, 'photo', IMAGE);
    await storeInterrupted(context, newFileKey(member.id, 'contract'), async () => {
      await changeMember({ erasing: true });
      await removeFilesOf(member.id);
    });
    await assertRefused(askMedia(staffToken, 'PUT', newFileKey(member.id, 'contract'), IMAGE), 404, /being erased/);
    assert.deepEqual([await listStoredKeys(), await countChunks(), await countPreviews()], [[othersKey], 1, 2]);
  });
});

describe('previews', () => {
  async function readPreview(key, size) {
    const [uri] = await (await askPreviews(staffToken, size, [key])).json();
    return uri && Buffer.from(uri.split(',')[1], 'base64');
  }
  const previewOf = async (bytes, size) => readPreview(await addFile(member.id, 'polaroid', await bytes), size);

  test('only the owner and staff get them, and one key of another member spoils the whole request', async () => {
    const other = await addPerson();
    const [{ face }, { photo }] = await Promise.all([
      addPictures(member.id, ['face']),
      addPictures(other.id, ['photo']),
    ]);
    const otherToken = await idTokenOf(other);
    const status = async (token, keys) => (await askPreviews(token, 'thumbnail', keys)).status;
    assert.deepEqual([await status(memberToken, [face]), await status(staffToken, [face, photo])], [200, 200]);
    assert.deepEqual([await status(otherToken, [photo]), await status(otherToken, [photo, face])], [200, 403]);
    assert.equal(await status(null, [face]), 401);
    await changeMember({ status: 'inactive' });
    assert.equal(await status(memberToken, [face]), 403);
  });

  test('they come in the order asked, with null for what has none, and nine at most', async () => {
    const { face } = await addPictures(member.id, ['face']);
    const keys = [newFileKey(member.id, 'polaroid'), face, await addFile(member.id, 'contract', IMAGE)];
    const uris = await (await askPreviews(memberToken, 'print', keys)).json();
    assert.deepEqual(
      uris.map((uri) => uri?.split(',')[0] ?? null),
      [null, 'data:image/jpeg;base64', null],
    );
    assert.equal((await askPreviews(memberToken, 'print', Array(10).fill(face))).status, 400);
    assert.equal((await askPreviews(memberToken, 'poster', [face])).status, 400);
  });

  test('a sideways picture of 48 megapixels gives upright, uncropped ones with no tags', async () => {
    assert.deepEqual(await describePicture(await previewOf(sidewaysJpeg(8000, 6000), 'print')), {
      width: 600,
      height: 800,
      hasTags: false,
      colours: ['green', 'red', 'blue', 'green'],
    });
  });

  test('what is transparent becomes white', async () => {
    const { colours } = await describePicture(await previewOf(transparentPng(), 'print'));
    assert.deepEqual(colours, Array(4).fill('white'));
  });

  test('even noise stays within each length', async () => {
    const key = await addFile(member.id, 'polaroid', await noisyJpeg(600, 800));
    for (const [size, { bytes }] of Object.entries(PREVIEW_SIZES)) {
      const { length } = await readPreview(key, size);
      assert.ok(length <= bytes && length > bytes / 8, `A ${size} has ${length} bytes.`);
    }
  });

  test('a picture that is cut short, or unpacks to too many pixels, is refused and leaves nothing', async () => {
    const huge = await drawSvg(9000, 9000, '').png({ compressionLevel: 1 }).toBuffer();
    for (const bytes of [(await noisyJpeg(600, 800)).subarray(0, 20_000), huge])
      await assertRefused(
        askMedia(memberToken, 'PUT', newFileKey(member.id, 'polaroid'), bytes),
        415,
        /could not be read/,
      );
    assert.deepEqual(await listStoredKeys(), []);
  });

  test("the migration makes them for the first release's photos, twice over, and passes over a damaged one", async () => {
    const { photoKey } = (await loadFirstRelease()).member;
    const damaged = await addFile(member.id, 'photo');
    const manifest = db.doc(`files/${damaged.replaceAll('/', ':')}`);
    await db.recursiveDelete(manifest.collection('previews'));
    await manifest
      .collection('chunks')
      .doc('0')
      .update({ bytes: IMAGE.subarray(0, 99) });
    const { bytes } = await loadFile(photoKey);

    for (const step of [...migrationSteps, ...migrationSteps]) await step(new Date());
    assert.equal((await describePicture(await readPreview(photoKey, 'print'))).hasTags, false);
    assert.ok((await readPreview(photoKey, 'thumbnail')).length < bytes.length);
    assert.ok(bytes.equals((await loadFile(photoKey)).bytes));
    assert.deepEqual([await readPreview(damaged, 'thumbnail'), (await loadFile(damaged)).bytes.length], [null, 99]);
  });
});

describe('pictures taken at the agency', () => {
  const edit = (changes) => actAs(staff, 'editMember', { memberId: member.id, changes });

  test('staff set the photo and one slot at a time, and an old picture keeps its date', async () => {
    const { half } = await addPictures(member.id, ['half', 'side']);
    const [photoKey, face, full] = await Promise.all(
      ['photo', 'polaroid', 'polaroid'].map((folder) => addFile(member.id, folder)),
    );
    const [started, lastYear] = [Date.now(), Date.now() - 365 * DAY_MS];
    await edit({ photoKey, polaroids: { face: { key: face }, full: { key: full, takenAt: lastYear }, side: null } });
    const { polaroids, ...stored } = (await db.doc(`members/${member.id}`).get()).data();
    assert.deepEqual(
      [stored.photoKey, polaroids.face.key, polaroids.half.key, polaroids.side],
      [photoKey, face, half, null],
    );
    assert.ok(polaroids.face.takenAt.toMillis() >= started);
    assert.equal(polaroids.full.takenAt.toMillis(), lastYear);
  });

  test("another member's file, another folder's, an unknown slot and a future date are refused", async () => {
    const [key, othersKey] = [await addFile(member.id, 'polaroid'), await addFile(staff.id, 'polaroid')];
    await assert.rejects(edit({ polaroids: { face: { key: othersKey } } }), /did not arrive/);
    await assert.rejects(edit({ photoKey: key }), /did not arrive/);
    await assert.rejects(edit({ polaroids: { back: { key } } }), /not a valid value/);
    await assert.rejects(edit({ polaroids: { face: { key, takenAt: Date.now() + DAY_MS } } }), /not a valid value/);
  });
});

describe('removing files', () => {
  async function addFilesInUse() {
    const keys = [];
    for (const folder of ['contract', 'photo', 'polaroid', 'setcard', 'support'])
      keys.push(await addFile(member.id, folder, IMAGE));
    const [documentKey, photoKey, key, setcardKey, imageKey] = keys;
    await changeMember({ photoKey, setcardKey, polaroids: { face: null, side: { key, takenAt: new Date() } } });
    await db.doc('contracts/one').set({ memberId: member.id, documentKey });
    await db.doc('threads/one/messages/one').set({ memberId: member.id, senderRole: 'staff', imageKey });
    return keys;
  }

  test('a file that a record shows cannot be removed', async () => {
    for (const key of await addFilesInUse()) await assertRefused(askMedia(staffToken, 'DELETE', key), 409, /in use/);
  });

  test('after a day the sweep removes unfinished and unattached files, and later a replaced one', async (context) => {
    const inUse = await addFilesInUse();
    await addFile(member.id, 'support', IMAGE);
    await storeInterrupted(context, newFileKey(member.id, 'contract'), crash);
    await sweepIn(0.9);
    assert.equal((await listStoredKeys()).length, 7);
    await sweepIn(1.1);
    assert.deepEqual([await listStoredKeys(), await countChunks()], [inUse, 5]);

    await changeMember({ photoKey: null });
    await sweepIn(32);
    assert.deepEqual(
      await listStoredKeys(),
      inUse.filter((key) => !key.includes('/photo/')),
    );
  });
});

describe('attaching a setcard', () => {
  test('it replaces the old file and tells the member, once for a repeated request', async () => {
    await attach(await addFile(member.id, 'setcard', IMAGE));
    const [key, requestId] = [await addFile(member.id, 'setcard', samplePdf()), randomUUID()];
    await attach(key, { requestId });
    await attach(key, { requestId });
    assert.equal((await readRecord(`members/${member.id}`)).setcardKey, key);
    assert.deepEqual(await listStoredKeys(), [key]);
    const titles = (await readAll('notifications')).map((notice) => wordNotice(notice).title);
    assert.deepEqual(titles.sort(), ['You have a new setcard', 'Your setcard is ready']);
  });

  test("it refuses another member's file, another folder's, and one never uploaded", async () => {
    const [other] = await addMembers([{}]);
    const keys = [await addFile(other.id, 'setcard', IMAGE), await addFile(member.id, 'contract', IMAGE)];
    for (const key of [...keys, newFileKey(member.id, 'setcard'), 'setcard.pdf', ''])
      await assert.rejects(attach(key), /did not arrive/);
  });

  test("with another media store it takes a key it has no bytes for, but only the member's own", async (context) => {
    process.env.KULIS_MEDIA_ADAPTER = 'dev/adapters/localMediaStore.js';
    context.after(() => delete process.env.KULIS_MEDIA_ADAPTER);
    const key = newFileKey(member.id, 'setcard');
    await attach(key);
    await assert.rejects(attach(newFileKey(staff.id, 'setcard')), /did not arrive/);
    assert.equal((await readRecord(`members/${member.id}`)).setcardKey, key);
  });
});
