// Redraws the README's picture from a fresh web build: node dev/screenshots.mjs
import { palettes } from '../src/theme/palettes.js';
import { launchChromium } from './chromium.mjs';
import { tap } from './e2e/actions.mjs';
import { appUrl } from './e2e/appUrl.mjs';
import { openMethod } from './e2e/forms.mjs';
import { openApp } from './e2e/openApp.mjs';

const SETTLING_MS = 1500;

async function press(page, name, role) {
  await page.waitForTimeout(SETTLING_MS);
  await tap(page, name, role);
}

async function solve(page, method) {
  await openMethod(page, method);
  await press(page, 'Solve');
}

const SCENES = [
  ['light', async () => {}],
  ['light', (page) => openMethod(page, 'False position').then(() => page.getByTestId('f').click())],
  ['light', (page) => solve(page, 'Newton-Raphson')],
  ['dark', (page) => solve(page, 'Runge-Kutta 4').then(() => press(page, 'Graph', 'tab'))],
  ['light', (page) => press(page, 'Symbolic', 'tab').then(() => press(page, 'Solve'))],
];

const url = await appUrl();
const browser = await launchChromium();
const images = [];
for (const [colorScheme, reach] of SCENES) {
  const { page } = await openApp(browser, { url, colorScheme });
  await reach(page);
  await page.waitForTimeout(SETTLING_MS);
  const picture = (await page.screenshot()).toString('base64');
  images.push(`<img style="border-radius:24px" src="data:image/png;base64,${picture}">`);
}

const sheet = await browser.newPage();
await sheet.setContent(
  `<main style="display:inline-flex;gap:20px;padding:20px;background:${palettes.light.line}">${images.join('')}</main>`,
);
await sheet.locator('main').screenshot({ path: 'docs/images/screens.png' });
await browser.close();
