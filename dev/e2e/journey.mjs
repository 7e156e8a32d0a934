import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { launchChromium } from '../chromium.mjs';
import { openApp } from './openApp.mjs';

let launched;
after(async () => (await launched)?.close());

/**
 * `journey(name, [openApp's options], async (page) => {…})` is a test that starts on a fresh install.
 * It also fails on any console error, page error or request that leaves the app.
 */
export function journey(name, ...rest) {
  const [steps, options] = rest.reverse();
  test(name, async () => {
    launched ??= launchChromium();
    const { page, faults } = await openApp(await launched, options);
    try {
      await steps(page);
    } catch (error) {
      await page.screenshot({ path: `out/failures/${name.replace(/\W+/g, '-')}.png` });
      faults.push(error.stack);
    }
    await page.context().close();
    assert.ok(faults.length === 0, faults.join('\n'));
  });
}

export async function assertAccessible(page) {
  // A sheet becomes a dialog only once it has faded in.
  await page.locator('[aria-modal]:not([role])').waitFor({ state: 'detached' });
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(async () => {
    await Promise.allSettled(document.getAnimations().map((animation) => animation.finished));
    return window.axe.run({ iframes: false });
  });
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  assert.deepEqual(serious, []);
}
