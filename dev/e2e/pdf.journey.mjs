import assert from 'node:assert/strict';
import { pageTextsOf, squeezed } from '../pdf/poppler.mjs';
import { printToPdf } from '../pdf/printing.mjs';
import { openTab, see, tap, waitUntil } from './actions.mjs';
import { solve } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';
import { touch } from './result.mjs';

const PREVIEW = 'iframe[title="Pages of the PDF"]';
const firstSheet = (page) => page.frameLocator(PREVIEW).locator('.sheet').first();
const pageCountOf = async (page) => parseInt(await page.getByText(/^\d+ pages?$/).innerText());

/** Taps Share, and gives the text of each page of what the print dialog was opened on. */
async function share(page) {
  const printed = page.evaluate(
    () =>
      new Promise((resolve) => {
        const catchPrint = ({ target }) => (target.contentWindow.print = () => resolve(target.srcdoc));
        document.addEventListener('load', catchPrint, { capture: true, once: true });
      }),
  );
  await tap(page, 'Share');
  return pageTextsOf(await printToPdf(page.context().browser(), await printed));
}

journey(
  'acceptance 10: the PDF of a saved Newton run has its inputs, its table and its graph',
  { width: 1024 },
  async (page) => {
    await solve(page, 'Newton-Raphson', { f: 'x^2-2', x0: '1', tol: '1e-8' });
    await tap(page, 'Save');
    await see(page, 'Saved');
    await page.reload();
    await openTab(page, 'History');
    await page.getByRole('button', { name: /^Newton-Raphson/ }).click();
    await openTab(page, 'Table');
    const rows = page.getByRole('table').getByRole('row');
    await rows.nth(5).waitFor();
    const onScreen = (await rows.allInnerTexts()).map((row, n) => `${n}${squeezed(row).normalize('NFKC')}`);

    await tap(page, 'Export PDF');
    const count = await pageCountOf(page);
    await assertAccessible(page);
    const pages = await share(page);
    assert.equal(pages.length, count);
    for (const part of ['f(x)=x2−2=0', 'TOLERANCE10−8', ...onScreen, 'tangent', 'Figure1.'])
      assert.ok(pages.join('').includes(part), `${part} is not in the PDF`);
  },
);

journey('acceptance 12: a method runs and exports with the network off', async (page) => {
  await page.context().setOffline(true);
  await solve(page, 'Simpson 1/3', { f: 'x^3', a: '0', b: '2', n: '4' });
  await tap(page, 'Export PDF');
  await pageCountOf(page);
  const [first] = await share(page);
  assert.ok(first.includes('4.000000'));
});

journey('the preview follows each choice, and name and paper outlive the app', async (page) => {
  await solve(page, 'Bisection', { tol: '1e-9' });
  await tap(page, 'Export PDF');
  assert.ok((await pageCountOf(page)) > 3);

  await page.getByLabel('Title').fill('Sheet <3>');
  await tap(page, 'Name, course and notes');
  await page.getByRole('textbox', { name: 'Name' }).fill('Número 7');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Costs $5.');
  await tap(page, 'Done');
  await tap(page, 'Letter paper. Change to A4');
  await tap(page, 'Summary', 'radio');
  await tap(page, 'Table', 'checkbox');
  await tap(page, 'Graph', 'checkbox');
  await firstSheet(page)
    .filter({ hasText: /Sheet <3>Número 7.*Costs \$5\..*Page 1 of 1/ })
    .waitFor();

  await page.reload();
  await solve(page, 'Secant', {});
  await tap(page, 'Export PDF');
  await see(page, 'A4');
  await firstSheet(page).getByText('Número 7').waitFor();
});

journey('the pages zoom by pinch and by button', { hasTouch: true }, async (page) => {
  await solve(page, 'Secant', {});
  await tap(page, 'Export PDF');
  const width = async () => (await firstSheet(page).boundingBox()).width;
  const fitted = await width();

  await touch(page.locator(PREVIEW), (share) => [-1, 1].map((side) => [side * (40 + 20 * share), 0]));
  await waitUntil(async () => assert.ok((await width()) > 1.3 * fitted));
  await tap(page, 'Zoom out');
  await page.getByRole('button', { name: 'Zoom out', disabled: true }).waitFor();
  await waitUntil(async () => assert.ok(Math.abs((await width()) - fitted) < 1));
});
