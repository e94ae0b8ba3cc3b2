import { test as base, expect } from '@playwright/test';
import { resetAgency } from '../../support/stack.js';
import { Phone } from './phone.js';

/** Each test starts with an empty agency. `openPhone(person?, contextOptions?)` gives a Phone, signed in if `person` is given. */
export const test = base.extend({
  async openPhone({ browser }, provide) {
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
