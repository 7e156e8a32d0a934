import assert from 'node:assert/strict';
import { see, tap, waitUntil } from './actions.mjs';
import { field, fill, openMethod, seeMath, tapKeys } from './forms.mjs';
import { assertAccessible, journey } from './journey.mjs';
import { SMALL_PHONE_VIEWPORTS } from './openApp.mjs';
import { waitUntilUnobscured } from './visibility.mjs';

const typed = (page, name) => field(page, name).inputValue();
const copy = (page, text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);

journey('acceptance 3: bisection without a sign change is blocked', async (page) => {
  await openMethod(page, 'Bisection');
  await fill(page, { f: 'x^2+1', a: '-1', b: '1' });
  await tap(page, 'Solve');
  await see(page, 'No sign change on [a,b]');
  assert.equal(await typed(page, 'f'), 'x^2+1');
  await assertAccessible(page);
});

journey('acceptance 4: products are understood, and unknown symbols named', async (page) => {
  await openMethod(page, 'Newton-Raphson');
  await fill(page, { f: '2x+3sin(x)' });
  await seeMath(page, '2⋅x+3⋅sin(x)');
  await fill(page, { f: '2y' });
  await see(page, "Unknown symbol 'y'");
  await assertAccessible(page);
  await tap(page, 'f…: More functions');
  await assertAccessible(page);
});

journey('acceptance 7: Simpson to 30 digits through the Precision chip', async (page) => {
  await openMethod(page, 'Simpson 1/3');
  await fill(page, { f: 'e^x', a: '0', b: '1', n: '100', exact: '' });
  await tap(page, 'Precision: 6 digits');
  await tapKeys(page, ...Array(24).fill('Increase: Display digits'));
  await see(page, 'too few to show 30 decimals');
  await assertAccessible(page);
  await tap(page, '64 digits', 'radio');
  await tapKeys(page, 'Done', 'Solve');
  await see(page, /^1\.718281828\d{21}$/);
});

journey('the keypad and a hardware keyboard share the caret', async (page) => {
  await openMethod(page, 'Newton-Raphson');
  await fill(page, { f: '' });
  await tapKeys(
    page,
    'sin: sine',
    'Backspace',
    'cos: cosine',
    'x',
    'close bracket',
    'equals',
    'x',
    'xn: to the power',
  );
  await page.keyboard.type('3');
  await page.keyboard.press('Home');
  await tapKeys(page, '1', 'times', 'Next field', '0', 'decimal point', '5');
  await page.keyboard.press('Enter');
  await page.keyboard.type('1e-9');
  const texts = await Promise.all(['f', 'x0', 'tol'].map((name) => typed(page, name)));
  assert.deepEqual(texts, ['1*cos(x)=x^(3)', '0.5', '1e-9']);
  await tap(page, 'Solve');
  await see(page, '0.865474');
});

for (const [width, height] of SMALL_PHONE_VIEWPORTS) {
  journey(
    `the keypad covers neither the field nor Solve at ${width} by ${height}`,
    { width, height },
    async (page) => {
      await openMethod(page, 'Newton-Raphson');
      await field(page, 'f').click();
      await tapKeys(page, ...Array(4).fill('Next field'));
      await waitUntilUnobscured(field(page, 'exact'));
      await waitUntilUnobscured(page.getByRole('button', { name: 'Solve', exact: true }));
    },
  );

  journey(
    `every key is a 44-point touch target at ${width} by ${height}`,
    { width, height },
    async (page) => {
      await openMethod(page, 'Newton-Raphson');
      await field(page, 'f').click();
      const keys = page.getByRole('group', { name: 'Math keypad' }).getByRole('button');
      await keys.first().waitFor();
      for (const key of await keys.all()) {
        await waitUntil(async () => {
          const bounds = await key.boundingBox();
          assert.ok(
            bounds.width >= 44 && bounds.height >= 44,
            `Key size is ${bounds.width} by ${bounds.height}.`,
          );
        });
      }
    },
  );
}

journey('Solve stays above the system keyboard in landscape', { width: 844, height: 390 }, async (page) => {
  // A browser has no on-screen keyboard. On a phone, one covers up to 60% of the window's height.
  const keyboardTop = 0.4 * page.viewportSize().height;
  await openMethod(page, 'Newton-Raphson');
  await field(page, 'f').click();
  await tap(page, 'System keyboard');
  await page.getByRole('button', { name: 'Math keypad' }).waitFor();

  const { y, height } = await page.getByRole('button', { name: 'Solve', exact: true }).boundingBox();
  assert.ok(y + height <= keyboardTop, `The bottom of Solve is at ${y + height}, below ${keyboardTop}.`);
});

journey(
  'the divided difference formula fits in its guide at 320 points',
  { width: 320, height: 568 },
  async (page) => {
    await openMethod(page, 'Newton divided differences');
    await tap(page, 'How it works');
    const fractionLine = page.getByRole('dialog').frameLocator('iframe').locator('.line:has(.mfrac)');

    await waitUntil(async () => {
      const overflowWidth = await fractionLine.evaluate(async (line) => {
        await document.fonts.ready;
        return line.scrollWidth - line.clientWidth;
      });
      assert.equal(overflowWidth, 0);
    });
  },
);

journey(
  'pasted rows are read, or refused with nothing lost',
  { permissions: ['clipboard-read', 'clipboard-write'] },
  async (page) => {
    await openMethod(page, 'Lagrange interpolation');
    await copy(page, 'Lab 2\r\nx;y\r\n1,5;2,25\r\n2;4\r\n3;9\r\n');
    await tap(page, 'Paste');
    await see(page, 'Read 3 points');
    await see(page, 'Skipped: “Lab 2”, “x y”');
    await assertAccessible(page);
    await copy(page, '1\t2\n3\tn/a\n5\t6');
    await field(page, 'points.0.0').press('ControlOrMeta+V');
    await see(page, "Row 2: 'n/a' is not a number");
    assert.equal(await typed(page, 'points.0.0'), '1.5');
    await fill(page, { at: '2.5' });
    await tap(page, 'Solve');
    await see(page, '6.250000');
  },
);

journey('a long 64-digit run is cancelled, back to its inputs', async (page) => {
  const f = Array.from({ length: 40 }, (_, index) => `sin(x+y/${index + 1})`).join('+');
  await openMethod(page, 'Runge-Kutta 4');
  await fill(page, { f, x0: '0', y0: '1', h: '0.0001', xEnd: '1', exact: '' });
  await see(page, 'This makes 10000 steps');
  await tap(page, 'Precision: 6 digits');
  await tap(page, '64 digits', 'radio');
  await tapKeys(page, 'Done', 'Solve');
  await see(page, /\d+ of 10000/);
  await tap(page, 'Cancel');
  assert.equal(await typed(page, 'f'), f);
  await fill(page, { f: 'y', h: '0.01' });
  await tap(page, 'Solve');
  await see(page, '2.718282');
});
