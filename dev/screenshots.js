// node dev/screenshots.js [--language tr] [--width 320] [--height 844] [--text 1.6] [--out FOLDER] [NAME...]
// Pictures of the sample agency's screens, by their names in test/tour/.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium.js';
import { openTestBackend } from '../test/support/testBackend.js';
import { exportWebBuild, OUTPUT } from '../test/support/webBuild.js';
import { tourOf } from '../test/tour/index.js';
import { own, stopAndExit, supervise } from './stack.js';

const LOAD_MS = 10 * 1000;
const SETTLE_MS = 400;
const BROWSER_LANGUAGES = { en: 'en_GB', tr: 'tr' };

const { values: options, positionals: names } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    text: { type: 'string', default: '1' },
    out: { type: 'string', default: path.join(OUTPUT, 'screens') },
  },
});

/** Runs in the page, as a phone's large-text setting would: the words grow and the boxes must cope. */
function enlargeText(scale) {
  const sized = [...document.querySelectorAll('[dir=auto]:not(a[role=tab] *), select')].map((node) => {
    const { fontSize, lineHeight } = getComputedStyle(node);
    return [node, { fontSize, lineHeight }];
  });
  for (const [{ style }, sizes] of sized) {
    for (const [name, size] of Object.entries(sizes))
      if (size !== 'normal') style[name] = `${parseFloat(size) * scale}px`;
  }
}

async function main() {
  await Promise.all([exportWebBuild(), openTestBackend({ mayReuse: true })]);
  const { Phone } = await import('../test/browser/support/phone.js');
  const { resetAgency } = await import('../test/support/stack.js');
  const { seedAgency } = await import('./seed/index.js');
  await resetAgency();
  const sample = await seedAgency();

  // Date inputs follow the browser's own language, not the page's. Debian has the languages in chromium-l10n.
  const browser = await chromium.launch({
    ...launchOptions,
    env: { ...process.env, LANGUAGE: BROWSER_LANGUAGES[options.language] },
  });
  own({ stop: () => browser.close() });
  const viewport = { width: Number(options.width), height: Number(options.height) };
  const phones = {};
  for (const stop of tourOf(sample, options.language).filter(
    ({ name }) => names.length === 0 || names.includes(name),
  )) {
    const phone = (phones[stop.role] ??= await Phone.open(browser, sample[stop.role], {
      viewport,
      locale: options.language,
    }));
    const file = path.join(options.out, `${stop.name}.png`);
    await phone.visit(`/${stop.path}`);
    await phone
      .text(stop.sees)
      .first()
      .waitFor({ timeout: LOAD_MS })
      .catch(() => console.warn(`${stop.name} never showed ${stop.sees}`));
    await phone.page
      .getByRole('progressbar')
      .first()
      .waitFor({ state: 'hidden', timeout: LOAD_MS })
      .catch(() => console.warn(`${stop.name} is still loading`));
    await phone.page.waitForTimeout(SETTLE_MS);
    await phone.page.evaluate(enlargeText, Number(options.text));
    await phone.page.screenshot({ path: file });
    console.log(file);
  }
  await stopAndExit(0);
}

await supervise(main, { interruptedCode: 130 });
