import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readClock } from '../../functions/shared/clock.js';
import { readLink } from '../../functions/shared/link.js';

function checkReader(read, { accepted, refused }) {
  for (const [value, typings] of Object.entries(accepted)) {
    test(`reads ${value}`, () => typings.forEach((typed) => assert.deepEqual(read(typed), { value }, typed)));
  }
  for (const [cause, typings] of Object.entries(refused)) {
    test(`refuses with "${cause}"`, () =>
      typings.forEach((typed) => assert.ok(read(typed).error?.includes(cause), typed)));
  }
}

describe('readClock', () =>
  checkReader(readClock, {
    accepted: {
      '06:30': ['06:30', '6:30', '06.30', '6,30', '0630', '630', '6:30 am', '6h30', '06:30:00', '\u200e06:30 '],
      '18:30': ['6:30 PM', '6.30 p.m.', '1830'],
      '09:00': ['9', '09', '9am'],
      '00:00': ['0', '12 am', '0000'],
      '12:15': ['12:15 pm'],
    },
    refused: {
      'Hours go from 00 to 23': ['25:00', '24:00'],
      'Minutes go from 00 to 59': ['09:60'],
      'hours go from 1 to 12': ['13 pm'],
      'such as 06:30': ['', 'dawn', '6:3', '09:00-17:00'],
    },
  }));

describe('readLink', () =>
  checkReader(readLink, {
    accepted: {
      'https://photos.example.com/a?b=1': [' https://photos.example.com/a?b=1 ', '<https://photos.example.com/a?b=1>'],
      'https://photos.example.com/set/7': ['photos.example.com/set/7', 'HTTPS://Photos.Example.com/set/7'],
      'https://images.example.com/AbC': ['İmages.example.com/AbC'],
    },
    refused: {
      'Only secure links': ['javascript:alert(1)', 'http://photos.example.com/a', 'data:text/html,x'],
      'Enter one web address': ['see the drive', 'https://example.com@example.org', 'example.com/a example.com/b'],
      'at most 2,000 characters': [`https://example.com/${'a'.repeat(2000)}`],
    },
  }));
