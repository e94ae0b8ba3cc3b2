import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contractSchema } from '../../functions/shared/contracts.js';
import { offerSchema } from '../../functions/shared/offerSchemas.js';

const SCHOLARSHIP = { kind: 'scholarship', terms: 'Acting course', amount: '4500', answerBy: '2030-01-31' };
const CONTRACT = { title: 'Representation', startDate: '2030-01-01', endDate: '2030-12-31', feeTerms: '20%' };

const refusedFields = (schema, input) => schema.safeParse(input).error?.issues.map(({ path }) => path[0]) ?? [];
const refusedInOffer = (fields) => refusedFields(offerSchema, { ...SCHOLARSHIP, ...fields });

test('a discount reads the same however it is typed', () => {
  for (const discountPct of ['12.5', '12,5', '%12,5', '% 12,50', '12.5%', ' 12,5 % ']) {
    assert.equal(offerSchema.parse({ ...SCHOLARSHIP, discountPct }).discountPct, 12.5, discountPct);
  }
});

test('a discount is a percentage from 0 to 100', () => {
  for (const discountPct of ['0', '100', '']) assert.deepEqual(refusedInOffer({ discountPct }), []);
  for (const discountPct of ['100,01', '-5', '1e1', 'half', '%', '12.345', '1,2,3']) {
    assert.deepEqual(refusedInOffer({ discountPct }), ['discountPct'], discountPct);
  }
});

test('a scholarship needs an amount or a discount, and a renewal a contract and a date', () => {
  assert.deepEqual(refusedInOffer({ amount: '0', discountPct: '' }), ['amount']);
  assert.deepEqual(refusedInOffer({ amount: '', discountPct: '50' }), []);
  assert.deepEqual(refusedInOffer({ kind: 'renewal', contractId: '', newEndDate: '' }), ['contractId', 'newEndDate']);
  assert.deepEqual(refusedInOffer({ kind: 'renewal', contractId: 'a1', newEndDate: '2031-01-01', amount: '' }), []);
  assert.deepEqual(refusedInOffer({ kind: 'renewal', contractId: 'a1', answerBy: '' }), ['answerBy', 'newEndDate']);
  assert.deepEqual(refusedInOffer({ amount: 'lots' }), ['amount']);
});

test('a contract may last one day, and a missing date is not also called out of order', () => {
  const refused = (fields) => refusedFields(contractSchema, { ...CONTRACT, ...fields });
  assert.deepEqual(refused({ endDate: '2030-01-01' }), []);
  assert.deepEqual(refused({ endDate: '2029-12-31' }), ['endDate']);
  assert.deepEqual(refused({ startDate: '' }), ['startDate']);
});
