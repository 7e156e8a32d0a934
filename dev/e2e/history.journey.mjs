import assert from 'node:assert/strict';
import { pageTextsOf, squeezed } from '../pdf/poppler.mjs';
import { printToPdf } from '../pdf/printing.mjs';
import { archiveIn, memoryStorage, storageHolding } from '../testing/memoryStorage.js';
import { exampleRun, numbered } from '../testing/records.js';
import { openTab, pauseClock, reloadWithFakeClock, see, tap } from './actions.mjs';
import { field, fill, solve } from './forms.mjs';
import { journey } from './journey.mjs';
import { touch } from './result.mjs';

const ROOT_OF_TWO = { f: 'x^2-2', x0: '1', tol: '1e-8' };
const { items: stored } = await storageHolding(
  ['newton', 'secant', 'bisection'].map((id, number) => numbered(number, exampleRun(id))),
);

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const swipe = (page, title, points) => touch(row(page, title), (share) => [[100 - points * share, 0]]);

async function save(page) {
  await tap(page, 'Save');
  await see(page, /^Saved$/);
}

async function restart(page) {
  await page.reload();
  await openTab(page, 'History');
}

async function deleteByMenu(page, title) {
  await tap(page, `Options for ${title}`);
  await tap(page, 'Delete');
}

journey('acceptance 1: a fresh install has no saved work', async (page) => {
  await openTab(page, 'History');
  await see(page, 'No saved work yet');
  await tap(page, 'Browse methods');
  await see(page, 'Roots of equations');
});

journey('acceptance 10: a saved run is shared as a PDF with its inputs, table and graph', async (page) => {
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = window.frameElement.srcdoc);
  });
  await solve(page, 'Newton-Raphson', ROOT_OF_TWO);
  await save(page);
  await restart(page);
  await row(page, 'Newton-Raphson').click();
  await openTab(page, 'Table');
  await page.getByRole('row', { name: /^The answer/ }).waitFor();
  const numbers = (await page.getByRole('cell').allInnerTexts()).join(' ').match(/\d+\.\d+/g);

  await tap(page, 'Export PDF');
  await tap(page, 'All steps', 'radio');
  await tap(page, 'Share');
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();
  const text = pageTextsOf(await printToPdf(page.context().browser(), html)).join('');

  assert.ok(numbers.length >= 25);
  assert.match(text, new RegExp(numbers.join('.*?')));
  for (const part of ['x2−2', '10−8', 'Figure 1.']) assert.ok(text.includes(squeezed(part)), part);
});

journey(
  'acceptance 11: a swipe deletes, Undo brings back, and a restart does not',
  { stored, hasTouch: true },
  async (page) => {
    await openTab(page, 'History');
    await swipe(page, 'Secant', 220);
    await see(page, '“Secant” deleted');
    await tap(page, 'Undo');
    await row(page, 'Secant').waitFor();

    await restart(page);
    await deleteByMenu(page, 'Secant');
    await row(page, 'Secant').waitFor({ state: 'detached' });
    await restart(page);
    await row(page, 'Bisection').waitFor();
    assert.equal(await row(page, 'Secant').count(), 0);
  },
);

async function openHistoryWithPausedClock(page) {
  await reloadWithFakeClock(page);
  await openTab(page, 'History');
  // `hover` waits until the row is stable and receives pointer events.
  await row(page, 'Secant').hover();
  await pauseClock(page);
}

journey('one Undo restores several deleted records', { stored }, async (page) => {
  await openHistoryWithPausedClock(page);
  await deleteByMenu(page, 'Secant');
  await deleteByMenu(page, 'Bisection');
  await see(page, '2 items deleted');
  await tap(page, 'Undo');
  // A later deletion expires, and its purge must leave the restored record readable.
  await deleteByMenu(page, 'Secant');
  await page.clock.resume();
  await page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'detached' });
  await row(page, 'Bisection').click();
  await see(page, /^Step 1 of/);
});

journey('the Undo button expires after 5000 ms', { stored }, async (page) => {
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await openHistoryWithPausedClock(page);
  await deleteByMenu(page, 'Secant');
  await undoButton.waitFor();
  await page.clock.runFor(4900);
  assert.ok(await undoButton.isVisible());
  await page.clock.runFor(100);
  await undoButton.waitFor({ state: 'detached' });
});

journey(
  'a short swipe neither deletes nor opens, and the row still answers a tap',
  { stored, hasTouch: true },
  async (page) => {
    await openTab(page, 'History');
    await swipe(page, 'Secant', 40);
    await page
      .locator('[style*="translateX(0px)"]', { has: row(page, 'Secant'), hasNotText: 'Bisection' })
      .waitFor();
    await row(page, 'Secant').tap();
    await see(page, /^Step 1 of/);
  },
);

journey('a saved run keeps its name and precision, and is edited under the other separator', async (page) => {
  await solve(page, 'Newton-Raphson', { ...ROOT_OF_TWO, f: 'log(x, 2)-0.5' });
  await save(page);
  await restart(page);
  await tap(page, 'Options for Newton-Raphson');
  await tap(page, 'Rename');
  await page.getByRole('dialog').locator('input:focus').waitFor();
  await page.keyboard.type('Homework 3\n');
  await openTab(page, 'Settings');
  await tap(page, 'Truncate', 'radio');
  await tap(page, 'Comma (1,5)', 'radio');

  await restart(page);
  await row(page, 'Homework 3').click();
  assert.equal(await page.getByTestId('answer').innerText(), '1,414214');
  await tap(page, 'Edit');
  assert.equal(await field(page, 'f').inputValue(), 'log(x; 2)-0,5');
});

journey('a symbolic result is saved and reopened', async (page) => {
  await openTab(page, 'Symbolic');
  await fill(page, { expression: 'x^5' });
  await tap(page, 'Solve');
  await save(page);
  await restart(page);
  await row(page, 'Derivative').click();
  await tap(page, 'Edit');
  assert.equal(await field(page, 'expression').inputValue(), 'x^5');
});

journey(
  '10,000 steps at 64 digits reopen equal to the last digit, and a full storage harms nothing',
  async (page) => {
    const inputs = { f: 'x-y/3', x0: '0', y0: '1', h: '0.001', xEnd: '10' };
    await openTab(page, 'Settings');
    await tap(page, '64 digits', 'radio');
    await openTab(page, 'Methods');
    await solve(page, 'Runge-Kutta 4', inputs);
    await save(page);

    // A browser has room for one such run.
    await tap(page, 'Edit');
    await tap(page, 'Solve');
    await tap(page, 'Save');
    await see(page, 'Could not save');
    await page.getByTestId('answer').waitFor();

    await restart(page);
    await row(page, 'Runge-Kutta 4').click();
    await see(page, 'Step 1 of 10000');
    assert.equal(
      await page
        .getByTestId('answer')
        .getByText((21 + 10 * Math.exp(-10 / 3)).toFixed(6))
        .count(),
      1,
    );

    const archive = archiveIn(memoryStorage(await page.evaluate(() => Object.entries(localStorage))));
    const { entries } = await archive.list();
    const { steps } = await archive.open(entries[0].id);
    assert.ok(
      JSON.stringify(steps) === JSON.stringify(exampleRun('rk4', inputs, { arithmetic: 'hp64' }).steps),
    );
  },
);
