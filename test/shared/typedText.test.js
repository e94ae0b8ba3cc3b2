import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deletionRequestSchema } from '../../functions/shared/deletion.js';
import { optionalLine, optionalNote, requiredLine, requiredNote } from '../../functions/shared/fields.js';
import { plainSymbols } from '../../functions/shared/measurements/quantity.js';

const errorOf = (schema, text) => schema.safeParse(text).error?.issues[0].message;
const EVERY_KIND = [requiredLine(), optionalLine(), requiredNote(), optionalNote()];

test('a flood of combining marks is refused for its length, and never normalised', (context) => {
  const normalize = context.mock.method(String.prototype, 'normalize');
  const flood = `a${'\u0301\u0316'.repeat(80_000)}`;
  for (const schema of EVERY_KIND) assert.match(errorOf(schema, flood), /This has 160,001/);
  assert.match(errorOf(deletionRequestSchema, { confirmation: flood }), /DELETE/);
  assert.equal(plainSymbols(flood), 'a');
  assert.equal(normalize.mock.calls.filter((call) => call.this.length > 100).length, 0);
});

test('half an emoji is refused, and a whole one kept', () => {
  for (const schema of EVERY_KIND) {
    for (const text of ['Hi \ud83d', '\ude00 there']) assert.match(errorOf(schema, text), /broken character/);
    assert.equal(schema.parse('Hi 😀'), 'Hi 😀');
  }
});

test('text that shows nothing counts as empty', () => {
  for (const text of ['\u3164', '\u2800 \u200d', '\u0301\ufe0f', '\u0007']) {
    assert.equal(errorOf(requiredLine(), text), 'This cannot be empty.');
    assert.equal(optionalNote().parse(text), '');
  }
});
