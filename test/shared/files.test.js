import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseFilesToDrop, detectFileType, MEGABYTE, placeOfFile } from '../../functions/shared/files.js';

test("a file's first bytes tell its type", () => {
  const typeOf = (hex) => detectFileType(Buffer.from(hex, 'hex'));
  assert.deepEqual(['ffd8ffe1', '89504e47', '25504446'].map(typeOf), ['image/jpeg', 'image/png', 'application/pdf']);
  for (const other of ['', 'ffd8', '504b0304', '47494638']) assert.equal(typeOf(other), undefined);
});

test('a key names its owner and folder, and nothing else is a key', () => {
  const key = 'members/ipek/setcard/0123456789abcdef';
  assert.deepEqual(placeOfFile(key), { memberId: 'ipek', folder: 'setcard' });
  for (const other of [null, `/${key}`, `${key}\n`, `${key}.pdf`, key.replace('ipek', '..')]) {
    assert.equal(placeOfFile(other), null);
  }
});

test('a phone drops files that no record names, then support images and the oldest contracts past the cap', () => {
  const folders = ['setcard', 'photo', ...Array(11).fill('contract'), 'support'];
  const files = folders.map((folder, place) => ({
    key: `members/ipek/${folder}/0123456789abcdef${place}`,
    size: 10 * MEGABYTE,
  }));
  const dropped = (some, isNamed) => chooseFilesToDrop(some, isNamed).map((file) => files.indexOf(file));
  assert.deepEqual(
    dropped(files, (key) => !key.includes('photo')),
    [1, 13, 2, 3],
  );
  assert.deepEqual(
    dropped(files.slice(0, 10), () => true),
    [],
  );
});
