import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { readAmount, showAmount, toKurus, toLira, typeAmount } from '../../functions/shared/amount.js';
import { readIban, showIban } from '../../functions/shared/iban.js';
import { cardPaymentSchema, installmentPlanSchema } from '../../functions/shared/payments.js';

const IBAN = 'TR330006100519786457841326';
const faultOf = (schema, input) =>
  schema
    .safeParse(input)
    .error?.issues.map(({ message }) => message)
    .join(' ');

describe('amounts', () => {
  test('read the same however they are typed', () => {
    const typings = {
      150050: ['1500.50', '1500,5', '1.500,50', '1,500.50', '₺1.500,50', '1500,50 TL', '1\u00a0500,50 LİRA'],
      200000: ['2,000', '2.000', '2000', ' 2000, ', 'TRY 2.000,00'],
      1999: ['19.99', '19,99'],
      50: ['0.5', '0,50'],
    };
    for (const [kurus, texts] of Object.entries(typings)) {
      for (const text of texts) assert.deepEqual(readAmount(text), { value: Number(kurus) }, text);
    }
  });

  test('that could mean two things, or nothing, are refused with the cause', () => {
    for (const text of ['0.500', '1,50,0', '1e3', 'five', '', '1500.505', '1.500.50', '$20']) {
      assert.match(readAmount(text).error, /at most two decimals/, text);
    }
    assert.match(readAmount('-5').error, /minus/);
    assert.match(readAmount('9'.repeat(400)).error, /at most ₺100,000,000.00/);
  });

  test('survive being stored, shown and typed back', () => {
    const survives = (kurus) =>
      [toKurus(toLira(kurus)), readAmount(showAmount(kurus)).value, readAmount(typeAmount(kurus)).value].every(
        (again) => again === kurus,
      );
    fc.assert(fc.property(fc.integer({ min: 0, max: 1e10 }), survives), { seed: 1, numRuns: 2000 });
  });

  test('paid by card run from ₺1.00 to the balance', () => {
    const schema = cardPaymentSchema(150000);
    assert.equal(faultOf(schema, { amount: '0,99' }), 'Enter at least ₺1.00.');
    assert.deepEqual(schema.parse({ amount: '1' }), { amount: 100 });
    assert.deepEqual(schema.parse({ amount: '1.500' }), { amount: 150000 });
    assert.equal(faultOf(schema, { amount: '1500,01' }), 'The amount cannot be more than the balance of ₺1,500.00.');
  });

  test('in a plan make 1 to 60 installments that a card can pay', () => {
    const faultWith = (changes) =>
      faultOf(installmentPlanSchema(150000), { total: '1500', count: '60', firstDueDate: '2027-01-31', ...changes });
    assert.equal(faultWith({}), undefined);
    for (const count of ['0', '61', '2,5']) assert.equal(faultWith({ count }), 'Enter a whole number from 1 to 60.');
    assert.equal(faultWith({ total: '59,99' }), 'Each installment must be at least ₺1.00.');
  });
});

describe('an IBAN', () => {
  test('reads the same however it is pasted', () => {
    const pasted = ['tr33 0006 1005 1978 6457 8413 26', `İBAN: ${IBAN}`, `\u202a${IBAN}\n`, showIban(IBAN)];
    for (const text of [...pasted, showIban(IBAN).replaceAll(' ', '-')]) {
      assert.deepEqual(readIban(text), { value: IBAN }, text);
    }
  });

  test('that is wrong is refused with the cause', () => {
    assert.match(readIban('TR330006100519786457841327').error, /characters in this IBAN is wrong/);
    assert.match(readIban(IBAN.slice(0, -1)).error, /has 26 characters. This has 25/);
    assert.match(readIban(IBAN.slice(2)).error, /country code/);
  });
});
