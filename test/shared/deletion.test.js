import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../functions/shared/days.js';
import { deletionDaysLeft, deletionDueAt, deletionRequestSchema } from '../../functions/shared/deletion.js';

test('the confirmation is the word itself, however it was typed', () => {
  const accepts = (confirmation) => deletionRequestSchema.safeParse({ confirmation }).success;
  for (const typed of ['DELETE', 'delete', ' Delete ']) assert.ok(accepts(typed), typed);
  for (const typed of ['', 'DELET', 'do not delete', true, undefined]) assert.ok(!accepts(typed), String(typed));
});

test('the days left run from 30, also on a slow clock, to none at the deadline', () => {
  const requestedAt = Date.UTC(2027, 0, 7, 9);
  const dueAt = deletionDueAt(requestedAt);
  const moments = [requestedAt - 1000, requestedAt, requestedAt + DAY_MS, dueAt - 1, dueAt, dueAt + 9 * DAY_MS];
  assert.deepEqual(
    moments.map((now) => deletionDaysLeft(requestedAt, now)),
    [30, 30, 29, 1, 0, 0],
  );
});
