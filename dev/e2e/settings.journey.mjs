import assert from 'node:assert/strict';
import fixture from '../fixtures/storage-v1.json' with { type: 'json' };
import { openTab, see, tap } from './actions.mjs';
import { field, fill } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';

const stored = Object.entries(fixture);

journey(
  "acceptance 7: with 64 digits in Settings, Simpson's rule shows 30 decimals of e − 1",
  async (page) => {
    await openTab(page, 'Settings');
    await tap(page, '64 digits', 'radio');
    for (let digits = 6; digits < 30; digits++) await tap(page, 'Increase: Display digits');
    await page.reload();

    await page.getByRole('searchbox').fill('simpson');
    await tap(page, /^Simpson 1\/3/);
    await fill(page, { f: 'e^x', a: '0', b: '1', n: '100' });
    await tap(page, 'Solve');
    assert.match(await page.getByTestId('answer').innerText(), /^1\.718281828\d{21}$/);
  },
);

journey('a Spanish device starts in Spanish with the comma', { locale: 'es-ES', stored }, async (page) => {
  await see(page, 'Bisección');
  await openTab(page, 'Ajustes');
  await see(page, '1,107149');
  await tap(page, 'English', 'radio');
  await openTab(page, 'History');
  await tap(page, 'Roots', 'radio');
  await see(page, /Root: 1,414214/);
});

journey('Delete all data leaves a fresh install', { stored }, async (page) => {
  await tap(page, /^Bisection/);
  const example = await field(page, 'f').inputValue();
  await fill(page, { f: 'x^3-77' });
  await tap(page, 'Back');
  await openTab(page, 'Symbolic');
  await fill(page, { expression: 'x^77' });
  await tap(page, 'Solve');
  await openTab(page, 'Settings');
  await tap(page, 'Dark', 'radio');
  await tap(page, 'Delete all data');
  await tap(page, 'Delete all');
  await see(page, 'All data deleted');

  await openTab(page, 'History');
  await see(page, 'No saved work yet');
  assert.deepEqual(await page.evaluate(() => Object.entries(localStorage)), []);
  await openTab(page, 'Symbolic');
  assert.notEqual(await field(page, 'expression').inputValue(), 'x^77');
  await openTab(page, 'Methods');
  await tap(page, /^Bisection/);
  assert.equal(await field(page, 'f').inputValue(), example);
});

for (const colorScheme of ['light', 'dark']) {
  journey(
    `the catalog, History and Settings are accessible when ${colorScheme}`,
    { colorScheme, width: 320, stored },
    async (page) => {
      const stops = [
        ['Methods', 'tab'],
        ['History', 'tab'],
        ['Options for Derivative'],
        ['Rename'],
        ['Close'],
        ['Settings', 'tab'],
        ['Licences'],
        ['Close'],
        ['Delete all data'],
      ];
      for (const stop of stops) {
        await tap(page, ...stop);
        await assertAccessible(page);
      }
    },
  );
}
