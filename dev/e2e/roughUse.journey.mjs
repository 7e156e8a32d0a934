import assert from 'node:assert/strict';
import { openTab, pauseClock, reloadWithFakeClock, see, tap, waitUntil } from './actions.mjs';
import { field, fill, openMethod, seeMath, tapKeys } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';
import { openCard, plotOf } from './result.mjs';

const TAP_INTERVAL_MS = 100;

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Taps button `name`, then the same coordinates after `TAP_INTERVAL_MS` of fake time. */
async function doubleTapButton(page, name) {
  await button(page, name).hover();
  await pauseClock(page);
  await tap(page, name);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

function rotate(page) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width: height, height: width });
}

journey('a double tap acts once', async (page) => {
  await reloadWithFakeClock(page);
  await openMethod(page, 'Newton-Raphson');
  await doubleTapButton(page, 'Solve');
  await doubleTapButton(page, 'Save');
  await doubleTapButton(page, 'Edit');
  await tap(page, 'Solve');
  await see(page, 'Converged');
  await doubleTapButton(page, 'Back');
  await tap(page, 'Back');
  await openTab(page, 'History');
  await see(page, 'Today');
  assert.equal(await button(page, 'Options for Newton-Raphson').count(), 1);
});

journey('a catalog that was left at launch still scrolls to its last method', async (page) => {
  await openTab(page, 'Settings');
  await openTab(page, 'Methods');
  await page.getByText('Bisection', { exact: true }).hover();
  const lastMethodRow = page.getByText('Power method', { exact: true });
  await waitUntil(async () => {
    await page.mouse.wheel(0, 400);
    assert.equal(await lastMethodRow.count(), 1);
  });
  await lastMethodRow.click();
  await button(page, 'Solve').waitFor();
});

journey('going back in mid-run drops the run and keeps what was typed', async (page) => {
  const f = Array.from({ length: 40 }, (_, index) => `cos(x-y/${index + 1})`).join('+');
  await openMethod(page, 'Heun');
  await fill(page, { f, x0: '0', y0: '1', h: '0.0001', xEnd: '1' });
  await tap(page, 'Precision: 6 digits');
  await tap(page, '64 digits', 'radio');
  await tapKeys(page, 'Done', 'Solve');
  await button(page, 'Cancel').waitFor();
  await tap(page, 'Back');
  await openMethod(page, 'Heun');
  assert.equal(await field(page, 'f').inputValue(), f);
  await fill(page, { h: '0.5' });
  await tapKeys(page, 'Clear the field', 'y', 'Solve');
  // Each step multiplies y by 1 + h + h²/2.
  await see(page, '2.640625');
});

journey('turning the phone keeps the caret, the step and a graph that can be moved', async (page) => {
  await openMethod(page, 'Newton-Raphson');
  await tapKeys(page, 'Clear the field', 'x', 'minus', '3', 'Move left', 'Move left');
  await rotate(page);
  await tapKeys(page, 'x2: squared', 'Solve', 'Next step');
  await see(page, '1.732051');
  await rotate(page);
  await openCard(page, 2).waitFor();

  await openTab(page, 'Graph');
  await tap(page, 'Zoom in');
  await rotate(page);
  await tapKeys(page, ...Array(4).fill('Move the view right'));
  await plotOf(page).getByText('2.5', { exact: true }).first().waitFor();
  await assertAccessible(page);
});

journey('an open symbolic answer follows a change of language and separator', async (page) => {
  await openTab(page, 'Symbolic');
  await tap(page, 'Integral', 'radio');
  await fill(page, { expression: '1.5x', 'bounds.0': '0', 'bounds.1': '0.5' });
  await tap(page, 'Solve');
  await see(page, '0.187500');
  await openTab(page, 'Settings');
  await tap(page, 'Comma (1,5)', 'radio');
  await tap(page, 'Español', 'radio');
  await openTab(page, 'Simbólico');
  assert.equal(await field(page, 'expression').inputValue(), '1,5x');
  await see(page, '0,187500');
  await seeMath(page, 'Regla de la potencia');
});
