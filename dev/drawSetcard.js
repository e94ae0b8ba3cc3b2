// Renders the sample agency's setcard from dev/seed/setcard.svg: node dev/drawSetcard.js
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium.js';

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ viewport: { width: 1200, height: 1800 } });
await page.setContent(
  `<style>body { margin: 0 } svg { display: block }</style>${readFileSync('dev/seed/setcard.svg', 'utf8')}`,
);
await page.screenshot({ path: 'dev/seed/setcard.jpg', quality: 80 });
await browser.close();
