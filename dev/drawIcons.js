// Renders the icon, splash mark and favicon from assets/mark.svg: node dev/drawIcons.js
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/support/chromium.js';

const PICTURES = [
  { file: 'icon.png', size: 1024, zoom: 1.35, ground: 'black' },
  { file: 'mark.png', size: 1024, zoom: 1, ground: 'transparent' },
  { file: 'favicon.png', size: 64, zoom: 1.7, ground: 'black' },
  { file: 'notification.png', size: 96, zoom: 2, ground: 'transparent' },
];

const browser = await chromium.launch(launchOptions);
for (const { file, size, zoom, ground } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `body { margin: 0; overflow: hidden; background: ${ground} } svg { display: block; scale: ${zoom} }`;
  await page.setContent(`<style>${style}</style>${readFileSync('assets/mark.svg', 'utf8')}`);
  await page.screenshot({ path: `assets/${file}`, omitBackground: ground === 'transparent' });
}
await browser.close();
