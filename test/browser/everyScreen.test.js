import { AxeBuilder } from '@axe-core/playwright';
import { seedAgency } from '../../dev/seed/index.js';
import { tourOf } from '../tour/index.js';
import { expect, test } from './support/test.js';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

/** Runs in the page: controls under 44 points, and text that runs off the side outside a sideways scroller. */
function findLayoutFaults() {
  const onTop = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
    );
  const nameOf = (node) => node.getAttribute('aria-label') ?? node.textContent;
  const scrollsSideways = (node) =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrollsSideways(node.parentElement));
  // A link inside a sentence is as tall as its line.
  const small = onTop(
    'button, input, select, textarea, [role=button], [role=tab], [role=checkbox], [role=link]:not([dir] *)',
  ).filter((node) => {
    const { width, height } = node.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });
  const cutOff = onTop('[dir=auto]').filter(
    (node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node),
  );
  return [...small.map((node) => `too small: ${nameOf(node)}`), ...cutOff.map((node) => `cut off: ${nameOf(node)}`)];
}

async function audit({ page }, screen) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  const faults = [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.evaluate(findLayoutFaults)),
  ];
  return faults.map((fault) => `${screen}: ${fault}`);
}

test('the signed-out screens pass axe and fit a small phone', async ({ openPhone }) => {
  const phone = await openPhone(null, SMALL_PHONE);
  await phone.tap('Sign in');
  await phone.sees('Enter your password.');
  const faults = await audit(phone, 'sign-in');
  await phone.tap('Forgot password');
  await phone.sees('Send reset link');
  expect([...faults, ...(await audit(phone, 'forgot-password'))]).toEqual([]);
});

for (const role of ['member', 'staff']) {
  test(`every ${role} screen passes axe, has 44-point controls and fits a small phone`, async ({ openPhone }) => {
    test.slow();
    const sample = await seedAgency();
    const phone = await openPhone(sample[role], SMALL_PHONE);
    const faults = [];
    for (const { name, path, sees } of tourOf(sample).filter((stop) => stop.role === role)) {
      await phone.visit(`/${path}`);
      await phone.sees(sees);
      faults.push(...(await audit(phone, name)));
    }
    expect(faults).toEqual([]);
  });
}
