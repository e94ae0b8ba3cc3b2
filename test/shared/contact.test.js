import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { ageOn, readDay, shiftDay } from '../../functions/shared/days.js';
import { readEmail } from '../../functions/shared/email.js';
import { foldName, sortKeyOf } from '../../functions/shared/names.js';
import { readPhone } from '../../functions/shared/phone.js';
import { PLATFORMS, profileLinkOf, readHandle } from '../../functions/shared/socials.js';

const reads = (read, typed, value) => typed.forEach((text) => assert.deepEqual(read(text), { value }, text));
const refuses = (read, causes) =>
  Object.entries(causes).forEach(([text, cause]) => assert.match(read(text).error ?? '', cause, text));
const on = (platform) => (text) => readHandle(platform, text);

describe('contact details as people type them', () => {
  test('a phone number is Turkish unless it has a country code', () => {
    const typed = [
      '0501 234 56 78',
      '5012345678',
      '+90 0501 234 56 78',
      '(0501) 234-56-78',
      '0090 501 234 56 78',
      '905012345678',
      '(+90) 501.234.56.78',
      '\u202a+90\u00a0501 234 56 78\u202c',
      'tel:+905012345678',
    ];
    reads(readPhone, typed, '+905012345678');
    reads(readPhone, ['+39 333 765 4321', '0039 3337654321'], '+393337654321');
    refuses(readPhone, {
      '0501 23': /too short/,
      '0501 234': /phone number/,
      'call me': /whole phone number/,
      '+999 123456': /country code/,
    });
  });

  test('an email address is trimmed and lower-cased, whatever the keyboard did to its i', () => {
    reads(
      readEmail,
      [
        ' INFO@EXAMPLE.COM ',
        'İnfo@example.com',
        'ınfo@example.com',
        'mailto:info@example.com',
        'Ajans <info@example.com>',
      ],
      'info@example.com',
    );
    reads(readEmail, ['a+casting@example.com'], 'a+casting@example.com');
    refuses(readEmail, {
      'info@example': /whole email/,
      'in fo@example.com': /spaces/,
      'çağla@example.com': /ç, ğ/,
      'a@example.com,b@example.com': /whole email/,
      'a@example.com\r\nBcc: b@example.com': /spaces/,
    });
  });

  test('a handle comes from @name or a pasted profile link', () => {
    reads(
      on('instagram'),
      [
        ' @sample.user ',
        'sample.user',
        'https://www.instagram.com/sample.user?igsh=abc123',
        'İnstagram.com/sample.user/',
      ],
      'sample.user',
    );
    reads(on('tiktok'), ['https://www.tiktok.com/@sample_user?lang=tr'], 'sample_user');
    reads(on('youtube'), ['youtube.com/@%C5%9Fule/videos'], 'şule');
    reads(on('facebook'), ['https://m.facebook.com/profile.php?id=10001234'], '10001234');
    refuses(on('instagram'), {
      'sample user': /spaces/,
      'https://www.instagram.com/p/Cabc123/': /does not name a profile/,
      'https://x.com/sampleuser': /goes to X/,
      'https://instagram.com.example.com/a': /another site/,
    });
    refuses(on('tiktok'), { 'https://vm.tiktok.com/ZMabc123/': /does not name a profile/ });
    refuses(on('vimeo'), { 'vimeo.com/76979871': /video number/ });
  });

  test("each platform's own link reads back as its handle", () => {
    for (const platform of Object.keys(PLATFORMS))
      reads(on(platform), [profileLinkOf({ platform, handle: 'sample1' })], 'sample1');
  });

  test('any text gets a value or a message', () => {
    const readers = [readPhone, readEmail, readDay, ...Object.keys(PLATFORMS).map(on)];
    const text = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.webUrl(),
      fc.string().map((path) => `youtube.com/@${path}`),
    );
    fc.assert(
      fc.property(text, (typed) => readers.every((read) => Boolean(read(typed).value) !== Boolean(read(typed).error))),
      { seed: 7, numRuns: 500 },
    );
  });
});

describe('names and days', () => {
  test('a plain keyboard finds Turkish names', () => {
    assert.deepEqual(['İpek', 'IŞIK', 'Çağla  Öztürk '].map(foldName), ['ipek', 'isik', 'cagla ozturk']);
  });

  test('names sort by the Turkish alphabet', () => {
    const sorted = [
      'Can',
      'Can Öz',
      'Canan',
      'Çağla',
      'Élodie',
      'Irmak',
      'İpek',
      'Oya',
      'Ömer',
      'Su',
      'Şule',
      'Umut',
      'Ülkü',
      'Zeynep',
    ];
    assert.deepEqual(
      sorted.toReversed().sort((a, b) => (sortKeyOf(a) < sortKeyOf(b) ? -1 : 1)),
      sorted,
    );
  });

  test('days are real calendar days, and age turns on the birthday', () => {
    assert.ok(readDay('2027-02-29').error);
    assert.equal(shiftDay('2028-02-28', 1), '2028-02-29');
    assert.deepEqual(
      ['2027-03-01', '2027-03-02'].map((today) => ageOn('2009-03-02', today)),
      [17, 18],
    );
  });
});
