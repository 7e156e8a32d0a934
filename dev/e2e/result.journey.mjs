import assert from 'node:assert/strict';
import { locales } from '../../content/locales/index.js';
import { methods } from '../../src/engine/methods/catalog.js';
import { squeezed } from '../pdf/poppler.mjs';
import { openTab, see, tap, waitUntil } from './actions.mjs';
import { field, fill, openMethod, solve } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';
import { SMALL_PHONE_VIEWPORTS } from './openApp.mjs';
import { openCard, plotOf, stepsFrame, touch } from './result.mjs';
import { waitUntilUnobscured } from './visibility.mjs';

const textOf = async (locator) => squeezed(await locator.innerText());
const numberOf = (shown) => Number(shown.replace('−', '-'));

async function openResult(page, name, texts) {
  await solve(page, name, texts);
  await openCard(page, 1).waitFor();
}

const cellsOf = (A, b) =>
  Object.fromEntries([
    ...A.flatMap((row, i) => row.map((entry, j) => [`A.${i}.${j}`, `${entry}`])),
    ...b.map((entry, i) => [`b.${i}`, `${entry}`]),
  ]);

journey("acceptance 2: Newton's method finds the root of 2, with a formula in each step", async (page) => {
  await openResult(page, 'Newton-Raphson', { f: 'x^2-2', x0: '1', tol: '1e-8' });
  await see(page, 'Converged');
  assert.equal(await textOf(page.getByTestId('answer')), '1.414214');

  const estimates = ['1.500000', '1.416667', '1.414216', '1.414214', '1.414214'];
  for (const [n, estimate] of estimates.entries()) {
    if (n > 0) await tap(page, 'Next step');
    await see(page, `Step ${n + 1} of 5`);
    const work = await textOf(openCard(page, n + 1).locator('.work'));
    assert.match(work, new RegExp(`x${n + 1}=x${n}−f′\\(x${n}\\)f\\(x${n}\\)=.*=${estimate}`));
  }

  await tap(page, 'Edit');
  assert.equal(await field(page, 'f').inputValue(), 'x^2-2');
});

journey('acceptance 5: Gauss-Seidel solves a dominant system and lists its residuals', async (page) => {
  const A = [
    [4, 1, 1],
    [1, 5, 2],
    [1, 2, 6],
  ];
  await openResult(page, 'Gauss-Seidel', { ...cellsOf(A, [6, 8, 9]), tol: '1e-6' });
  await see(page, 'Converged');
  const x = (await page.getByTestId('answer').innerText()).match(/−?\d+\.\d+/g).map(numberOf);
  assert.deepEqual(
    x.map((component) => Math.abs(component - 1) < 1.5e-6),
    [true, true, true],
  );

  await openTab(page, 'Table');
  assert.match(await textOf(page.getByTestId('table-head')), /∥b−Ax/);
  await page.getByRole('row', { name: /^The answer/ }).waitFor();
  const residuals = await page
    .getByRole('row')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(': ').at(-1)));
  assert.equal(residuals[0], '9.000000');
  assert.match(residuals.at(-1), /10 to the power minus [6-9]$/);
});

journey('acceptance 6: Gaussian elimination fails on a singular matrix', async (page) => {
  await openMethod(page, 'Gaussian elimination');
  await tap(page, 'Smaller matrix');
  await fill(
    page,
    cellsOf(
      [
        [1, 2],
        [2, 4],
      ],
      [3, 6],
    ),
  );
  await tap(page, 'Solve');
  await see(page, 'Failed');
  await see(page, 'Matrix is singular');
  assert.equal(await page.getByTestId('answer').count(), 0);
});

journey(
  'every method solves its example and fills its three tabs',
  { reducedMotion: 'reduce' },
  async (page) => {
    for (const { id, category } of methods) {
      await openResult(page, locales.en[category][id].name);
      await see(page, /^(Converged|Completed)$/);
      await openCard(page, 1).locator('.katex, .matrix').first().waitFor();
      await openTab(page, 'Table');
      await page.getByRole('cell').first().waitFor();
      await openTab(page, 'Graph');
      await plotOf(page).locator('text').first().waitFor();
      await tap(page, 'Back');
      await plotOf(page).waitFor({ state: 'detached' });
      await tap(page, 'Back');
    }
  },
);

journey('10,000 steps are reached by page, and only those in sight are drawn', async (page) => {
  await openResult(page, 'Euler', { f: '2', x0: '0', y0: '0', h: '0.001', xEnd: '10' });
  assert.ok((await stepsFrame(page).locator('.title .katex').count()) < 30);
  await page.getByRole('button', { name: 'Steps 1–100' }).first().click();
  await tap(page, '9901–10000', 'radio');
  assert.match(await textOf(openCard(page, 9901)), /19\.802000/);

  await openTab(page, 'Table');
  await page.getByRole('button', { name: 'Rows 0–99' }).first().click();
  await tap(page, '9900–10000', 'radio');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('button', { name: 'Rows 9900–10000' }).last().scrollIntoViewIfNeeded();
  await page.getByRole('row', { name: /^The answer.*10000.*20\.000000/ }).waitFor();
  assert.ok((await page.getByRole('row').count()) < 50);
  assert.ok((await page.getByTestId('table-head').boundingBox()).y > 0);
});

async function openNewtonGraph(page) {
  await openResult(page, 'Newton-Raphson', { f: 'x^2-2', x0: '1' });
  await openTab(page, 'Graph');
  await plotOf(page).locator('text').first().waitFor();
  await waitUntilUnobscured(plotOf(page));
}

journey('a vertical drag on a graph scrolls the page and does not pan', { hasTouch: true }, async (page) => {
  await openNewtonGraph(page);
  const scrollView = page.getByTestId('result-scroll');
  const getScrollOffset = () => scrollView.evaluate((element) => element.scrollTop);
  await scrollView.evaluate((element) => {
    element.scrollTop = element.scrollHeight;
  });
  const initialOffset = await getScrollOffset();

  await touch(plotOf(page), (progress) => [[0, 90 * progress]]);

  await waitUntil(async () => assert.ok((await getScrollOffset()) < initialOffset - 40));
  assert.ok(await page.getByRole('button', { name: 'Reset the view' }).isDisabled());
});

journey('a pinch zooms a graph until the view is reset', { hasTouch: true }, async (page) => {
  await openNewtonGraph(page);
  const initialTicks = await plotOf(page).textContent();

  await touch(plotOf(page), (progress) => [-1, 1].map((direction) => [direction * (20 + 120 * progress), 0]));
  await waitUntil(async () => assert.notEqual(await plotOf(page).textContent(), initialTicks));

  await tap(page, 'Reset the view');
  await waitUntil(async () => assert.equal(await plotOf(page).textContent(), initialTicks));
});

for (const [width, height] of SMALL_PHONE_VIEWPORTS) {
  journey(
    `the tabs stay visible above a whole graph at ${width} by ${height}`,
    { width, height },
    async (page) => {
      await openResult(page, 'Runge-Kutta 4');
      await openTab(page, 'Graph');
      await waitUntilUnobscured(plotOf(page));
      await waitUntilUnobscured(page.getByRole('tab', { name: 'Steps' }));
    },
  );

  journey(
    `Edit, Save and Export stay visible on the Graph tab at ${width} by ${height}`,
    { width, height },
    async (page) => {
      await openResult(page, 'Runge-Kutta 4');
      await openTab(page, 'Graph');
      await waitUntilUnobscured(plotOf(page));
      for (const name of ['Edit', 'Save', 'Export PDF']) {
        await waitUntilUnobscured(page.getByRole('button', { name, exact: true }));
      }
    },
  );
}

// A browser has no on-screen keyboard, so the viewport is the area that one leaves free in landscape.
journey('the notes field fits above the keyboard in landscape', { width: 844, height: 220 }, async (page) => {
  await solve(page, 'Newton-Raphson');
  await tap(page, 'Add notes');
  await waitUntilUnobscured(page.getByRole('dialog').getByRole('textbox'));
  await waitUntilUnobscured(page.getByRole('button', { name: 'Done' }));
});

for (const colorScheme of ['light', 'dark']) {
  journey(
    `Result is accessible on a small ${colorScheme} phone`,
    { colorScheme, width: 320, height: 568 },
    async (page) => {
      await openResult(page, 'Jacobi');
      for (const tab of ['Table', 'Graph', 'Steps']) {
        await openTab(page, tab);
        await assertAccessible(page);
      }
      await assertAccessible(await (await stepsFrame(page).owner().elementHandle()).contentFrame());
    },
  );
}
