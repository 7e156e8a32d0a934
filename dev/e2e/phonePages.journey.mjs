// Each page that a phone's WebView is given, spoken to as Android and as iOS do.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DEFAULT_SETTINGS, precisionOf } from '../../src/constants/settings.js';
import documentPage from '../../src/generated/documentPage.js';
import mathPage from '../../src/generated/mathPage.js';
import solverPage from '../../src/generated/solverPage.js';
import stepsPage from '../../src/generated/stepsPage.js';
import { createPress } from '../../src/presentation/document/press.js';
import { equation } from '../../src/presentation/lines.js';
import { palettes } from '../../src/theme/palettes.js';
import { launchChromium } from '../chromium.mjs';
import { exportOf } from '../pdf/printing.mjs';
import { PHONES, openWebView } from '../phoneWebView.mjs';

const SCREEN = { viewport: { width: 320, height: 400 }, isMobile: true, hasTouch: true, offline: true };
const LOOK = { type: 'look', colors: palettes.dark, fontScale: 1, language: 'en', title: 'Page' };
const HALF = [equation('x', '\\frac{1}{2}')];

const browser = await launchChromium();
after(() => browser.close());

/** `steps` gets the WebView, whose `show(content, type)` gives the page's answer of that type. */
function onEachPhone(name, source, steps) {
  for (const phone of PHONES) {
    test(`${phone}: ${name}`, { timeout: 60_000 }, async () => {
      const view = await openWebView(browser, source, { phone, ...SCREEN });
      const faults = [];
      view.page.on('pageerror', (error) => faults.push(error.message));
      view.page.on('console', (line) => line.type() === 'error' && faults.push(line.text()));
      const show = async (content, type) =>
        (await Promise.all([view.next(type), view.send({ type: 'content', content })]))[0];
      await view.send(LOOK);
      await steps({ ...view, show });
      await view.page.close();
      assert.deepEqual(faults, []);
    });
  }
}

onEachPhone('a formula is typeset, and grows with the text size', mathPage, async ({ page, send, show }) => {
  const content = { lines: HALF, centered: true, scale: 1 };
  const { height } = await show(content, 'height');
  assert.equal(await page.locator('.katex .mfrac').count(), 1);
  await page.evaluate(() => document.fonts.ready);
  await send({ ...LOOK, fontScale: 2 });
  assert.ok((await show(content, 'height')).height > 1.5 * height);
});

onEachPhone('step cards report their place and a tap', stepsPage, async ({ page, next, show }) => {
  const cards = [
    { index: 0, badge: 1, title: 'Start from $x_0$' },
    { index: 1, badge: 2, title: 'Halve it', parts: [{ lines: HALF }], isSelected: true },
  ];
  const { top } = await show({ cards, turn: 1 }, 'placed');
  assert.equal(top, Math.round((await page.locator('.selected').boundingBox()).y));
  const [toggled] = await Promise.all([next('toggle'), page.getByText('Start from').tap()]);
  assert.equal(toggled.index, 0);
});

onEachPhone('the worker answers one problem after another', solverPage, async ({ show }) => {
  const context = { precision: precisionOf(DEFAULT_SETTINGS), decimalSep: '.' };
  for (const [expression, slope] of Object.entries({ 'sin(x)': 'cos(x)', 'sinh(x)': 'cosh(x)' })) {
    const request = { operation: 'derivative', expression, options: {} };
    assert.equal((await show({ id: expression, request, context }, 'answer')).entry.exact, slope);
  }
});

onEachPhone('a document is laid out and handed back', documentPage, async ({ send, listen }) => {
  const request = { method: 'newton', inputs: { f: 'x^2-2', x0: '1', tol: '1e-8' } };
  const { worksheet, choices, wording } = exportOf(request);
  const press = createPress(send);
  listen(press.receive);
  const { html } = await press.layOut(worksheet, choices, wording);
  assert.match(await html(), /1\.414214/);
});
