import assert from 'node:assert/strict';
import { openTab, see, tap, waitUntil } from './actions.mjs';
import { field, fill, seeMath } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';

async function solve(page, operation, texts) {
  await openTab(page, 'Symbolic');
  await tap(page, operation, 'radio');
  await fill(page, texts);
  await tap(page, 'Solve');
}

/** Makes every worker spin for ever on x^13, since the calculator gives up on hard problems by itself. */
function jamWorkers() {
  const jam = "addEventListener('message', ({ data }) => { while (data.request.expression === 'x^13'); });";
  window.Blob = class extends Blob {
    constructor(script, options) {
      super([jam, ...script], options);
    }
  };
}

journey('the solver does not load before its tab is opened', async (page) => {
  assert.equal(page.frames().length, 1);
});

journey('acceptance 8: a derivative shows its product rule', async (page) => {
  await solve(page, 'Derivative', { expression: 'x^3·sin(x)' });
  await seeMath(page, '3x2⋅sin(x)+x3⋅cos(x)');
  await seeMath(page, 'Product rule');
  await assertAccessible(page);
});

journey(
  'Copy writes the answer to the clipboard as plain text',
  { permissions: ['clipboard-read', 'clipboard-write'] },
  async (page) => {
    await solve(page, 'Derivative', { expression: 'x^3·sin(x)' });
    await seeMath(page, '3x2⋅sin(x)+x3⋅cos(x)');
    // The tap is retried, because Copy moves when the answer's frame reports its height.
    await waitUntil(async () => {
      await tap(page, 'Copy');
      const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
      assert.match(clipboardText, /^3\*x\^2\*sin\(x\) ?\+ ?x\^3\*cos\(x\)$/);
    });
  },
);

journey('acceptance 9: a limit and a Taylor series', async (page) => {
  await solve(page, 'Limit', { expression: 'sin(x)/x', point: '0' });
  await see(page, '1.000000');
  await solve(page, 'Series', { expression: 'e^x', center: '0', order: '4' });
  // KaTeX writes a fraction's denominator before its numerator.
  await seeMath(page, '1 + x + 2 x2 + 6 x3 + 24 x4');
});

journey('a stuck problem is cancelled or timed out, and the next one works', async (page) => {
  await page.addInitScript(jamWorkers);
  await solve(page, 'Derivative', { expression: 'x^13' });
  await tap(page, 'Cancel');
  await solve(page, 'Derivative', { expression: 'x^7' });
  await seeMath(page, '7x6');
  await solve(page, 'Derivative', { expression: 'x^13' });
  await see(page, 'Took too long');
  await solve(page, 'Derivative', { expression: 'x^5' });
  await seeMath(page, '5x4');
});

journey('an integral with no closed form opens Romberg', async (page) => {
  await solve(page, 'Integral', { expression: 'e^(t^2)', 'bounds.0': '0', 'bounds.1': '1' });
  await see(page, 'No closed form');
  await tap(page, 'Approximate it by Romberg');
  await field(page, 'f').waitFor();
  await tap(page, 'Solve');
  await see(page, '1.462652');
});

journey('a symbolic answer is saved, reopened and edited', async (page) => {
  await solve(page, 'Factor', { expression: 'x^2-9' });
  await tap(page, 'Save');
  await see(page, 'Saved');
  await solve(page, 'Expand', { expression: '(x+1)^2' });
  await openTab(page, 'History');
  await page.getByText('Factoring', { exact: true }).click();
  await tap(page, 'Edit');
  await page.getByRole('radio', { name: 'Factor', checked: true }).waitFor();
  assert.equal(await field(page, 'expression').inputValue(), 'x^2-9');
  await solve(page, 'Factor', { expression: 'x^2-16' });
  await openTab(page, 'History');
  await openTab(page, 'Symbolic');
  assert.equal(await field(page, 'expression').inputValue(), 'x^2-16');
});
