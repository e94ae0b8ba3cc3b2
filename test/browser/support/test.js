import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { dayAt, endOfDay } from '../../../functions/core/time.js';
import { resetAgency } from '../../support/stack.js';
import { Phone } from './phone.js';

/** What a test calls "today" must stay today, so one that might run into midnight starts after it. */
async function keepWithinOneDay(testInfo) {
  const leftOfToday = endOfDay(dayAt(new Date())) - Date.now();
  if (leftOfToday > testInfo.timeout) return;
  testInfo.setTimeout(testInfo.timeout + leftOfToday);
  await sleep(leftOfToday);
}

/** Each test starts with an empty agency. `openPhone(person?, contextOptions?)` gives a Phone, signed in if `person` is given. */
export const test = base.extend({
  async openPhone({ browser }, provide, testInfo) {
    await keepWithinOneDay(testInfo);
    await resetAgency();
    const phones = [];
    await provide(async (person, options) => {
      const phone = await Phone.open(browser, person, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(phones.flatMap(({ crashes }) => crashes)).toEqual([]);
  },
});

export { expect };
