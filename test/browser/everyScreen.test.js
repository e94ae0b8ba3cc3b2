import axe from 'axe-core';
import { seedAgency } from '../../dev/seed/index.js';
import { LANGUAGE_CODES, listWords } from '../../functions/shared/language.js';
import * as catalogues from '../../functions/shared/words/index.js';
import { tourOf } from '../tour/index.js';
import { expect, test } from './support/test.js';

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

const textsIn = (language) =>
  Object.entries(catalogues).flatMap(([area, all]) => listWords(all, language, area).map(([, text]) => text));
/** Without placeholders, addresses and handles, which belong to no language. */
const wordsOf = (text) =>
  text
    .replace(/{{\w+}}|\S*(@|\w\.\w)\S*/g, '')
    .toLowerCase()
    .match(/\p{L}{3,}/gu) ?? [];

const turkishWords = new Set(textsIn('tr').flatMap(wordsOf));
/** The language switch's own word, and Turkish in the sample agency that happens to spell an English one. */
const LOOKALIKES = ['english', 'can', 'test'];
const ENGLISH_WORDS = new Set(
  textsIn('en')
    .flatMap(wordsOf)
    .filter((word) => !turkishWords.has(word) && !LOOKALIKES.includes(word)),
);

/** Runs in the page: controls under 44 points, text that runs off the side or is shortened, and all that can be read. */
function inspectPage() {
  const onTop = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (node) => node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true]'),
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
  const texts = onTop('[dir=auto]');
  const cutOff = texts.filter((node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node));
  // A field scrolls its own text.
  const shortened = onTop('[dir=auto]:not(input, textarea)').filter(
    (node) => node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 4,
  );
  // A chosen value cannot be scrolled, and a code is checked as a whole.
  const clipped = onTop('select, [autocapitalize=characters]').filter(
    (node) => node.scrollWidth > node.clientWidth + 1 || node.scrollHeight > node.clientHeight + 1,
  );
  // One that keeps to a line reports no overflow.
  const unwrapped = onTop('select').filter((node) => getComputedStyle(node).whiteSpace !== 'normal');
  return {
    small: small.map(nameOf),
    cutOff: [...cutOff, ...clipped, ...unwrapped].map(nameOf),
    shortened: shortened.map(nameOf),
    readable: [
      ...onTop('[dir=auto], [aria-label]').map(nameOf),
      ...onTop('select').flatMap(({ options }) => [...options].map(nameOf)),
      ...onTop('[placeholder]').map(({ placeholder }) => placeholder),
    ],
  };
}

const AXE_OPTIONS = { resultTypes: ['violations'] };

async function findAxeFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  return serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function audit({ page, language }, screen) {
  const { small, cutOff, shortened, readable } = await page.evaluate(inspectPage);
  // What someone typed may be shortened in a list. Kulis's own words may not.
  const faults = [
    ...small.map((name) => `too small: ${name}`),
    ...[...cutOff, ...shortened.filter((text) => textsIn(language).includes(text))].map((text) => `cut off: ${text}`),
  ];
  if (language === 'tr') {
    const english = new Set(readable.flatMap(wordsOf).filter((word) => ENGLISH_WORDS.has(word)));
    faults.push(...[...english].map((word) => `English: ${word}`), ...(await findAxeFaults(page)));
  }
  return faults.map((fault) => `${screen}: ${fault}`);
}

for (const locale of LANGUAGE_CODES) {
  test(`the signed-out screens are accessible and fit a small phone (${locale})`, async ({ openPhone }) => {
    const phone = await openPhone(null, { ...SMALL_PHONE, locale });
    await phone.enterCredentials({ signInEmail: '', password: '' });
    await phone.page.getByRole('alert').first().waitFor();
    const faults = await audit(phone, 'sign-in');
    await phone.visit('/forgot-password');
    await phone.page.getByRole('textbox').waitFor();
    expect([...faults, ...(await audit(phone, 'forgot-password'))]).toEqual([]);
  });

  test(`every screen is accessible, in one language and fits a small phone (${locale})`, async ({ openPhone }) => {
    test.setTimeout(15 * 60 * 1000);
    const sample = await seedAgency();
    const [faults, phones] = [[], {}];
    for (const { name, role, path, sees } of tourOf(sample, locale)) {
      const phone = (phones[role] ??= await openPhone(sample[role], { ...SMALL_PHONE, locale }));
      await phone.follow(`/${path}`);
      await phone.sees(sees).catch(() => faults.push(`${name}: never showed ${sees}`));
      faults.push(...(await audit(phone, name)));
    }
    expect(faults).toEqual([]);
  });
}
