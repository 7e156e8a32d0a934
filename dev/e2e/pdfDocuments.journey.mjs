// Exports an example of every method and the hard cases, and reads each PDF back. They are left in out/pdf.
import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { methods } from '../../src/engine/methods/catalog.js';
import { examplesOf } from '../../src/presentation/methodGuide.js';
import { launchChromium } from '../chromium.mjs';
import {
  assertInsideMargins,
  embeddedFontsOf,
  getMinFontSize,
  pageTextsOf,
  squeezed,
} from '../pdf/poppler.mjs';
import { exportOf, openPress, printToPdf } from '../pdf/printing.mjs';
import { HARD_CASES, SYMBOLIC_CASES, rk4Request } from '../pdf/requests.js';

// In points, for second-level scripts, as in LaTeX at 11 pt.
const MIN_FONT_SIZE = 6;
const FONT_SIZE_PAGE_COUNT = 10;
// These have steps that are taller than a page at the normal font size.
const CASES_WITH_MULTIPAGE_STEPS = [
  'a 10×10 system at 30 digits',
  'a Romberg triangle of 12 rows',
  'complex fractions at 30 digits',
];

const browser = await launchChromium();
const press = await openPress(browser);
after(() => browser.close());
mkdirSync('out/pdf', { recursive: true });

const inSpanishOnLetter = (request) => ({
  ...request,
  settings: { ...request.settings, language: 'es', decimalSep: ',' },
  export: { ...request.export, paper: 'letter' },
});

// iOS has no page counters or margin boxes, and repeats no table header.
function assertLaidOutInAdvance(html) {
  assert.doesNotMatch(html, /<script|counter\(|@(top|bottom)-|url\((?!data:)/);
  for (const sheet of html.split('<section').slice(1)) {
    assert.equal(sheet.split('<table').length, sheet.split('</table>').length, 'a table spans pages');
    assert.doesNotMatch(sheet, /<\/h2><\/div><\/div><footer/, 'a heading is stranded');
  }
}

/** Each column's numbers are in the text in their order, whichever way the table was split. */
function assertHoldsTable(text, { columns, rowCount, rowAt }, isShortened) {
  const rows = isShortened
    ? [rowAt(0), rowAt(rowCount - 1)]
    : Array.from({ length: rowCount }, (_, i) => rowAt(i));
  columns.forEach((_, column) => {
    let position = 0;
    for (const { mantissa, exponent } of rows.map((row) => row[column]).filter((cell) => cell?.mantissa)) {
      const number = exponent === null ? mantissa : `${mantissa}×10${exponent}`;
      position = text.indexOf(number, position) + 1;
      assert.ok(position > 0, `${number} is missing from column ${column + 1}`);
    }
  });
}

/** Returns a map from each step's number to the HTML of its parts, one for each page that the step is on. */
function getStepParts(html) {
  const partsByNumber = new Map();
  for (const block of html.split(/<div class="block">|<footer>/)) {
    const number = block.match(/<div class="number">(\d+)</)?.[1];
    if (number) partsByNumber.set(number, [...(partsByNumber.get(number) ?? []), block]);
  }
  return partsByNumber;
}

function assertPartsLabelled(stepNumber, parts) {
  const labels = parts.map((part) =>
    part
      .match(/, parte? (\d+) (?:of|de) (\d+)<\/p>/)
      ?.slice(1)
      .join('/'),
  );
  const expected = parts.map((_, index) => `${index + 1}/${parts.length}`);
  assert.deepEqual(labels, expected, `the parts of step ${stepNumber} are not labelled in order`);
}

// An equation that is split across pages has an element on each, so the count would be too high.
function assertEquationsUnbroken(stepNumber, parts, { lines }) {
  const expectedCount = lines.filter(({ kind }) => kind === 'equation').length;
  const actualCount = parts.join('').match(/class="(equation|line light flat)/g)?.length ?? 0;
  assert.equal(
    actualCount,
    expectedCount,
    `step ${stepNumber} has ${actualCount} of ${expectedCount} equations`,
  );
}

function assertMinFontSize(pdf) {
  const minFontSize = getMinFontSize(pdf, FONT_SIZE_PAGE_COUNT);
  assert.ok(minFontSize >= MIN_FONT_SIZE, `minFontSize is ${minFontSize} pt, below ${MIN_FONT_SIZE} pt`);
}

async function exportAndCheckPdf(name, request) {
  const exportJob = exportOf(request);
  const { worksheet, choices, wording } = exportJob;
  const { html, pageCount } = await press.build(exportJob);
  const pdf = await printToPdf(browser, html);
  writeFileSync(`out/pdf/${name.replace(/\W+/g, '-')}.pdf`, pdf);

  const pages = pageTextsOf(pdf);
  const [page, of] = wording.language === 'es' ? ['Página', 'de'] : ['Page', 'of'];
  assert.equal(pages.length, pageCount);
  pages.forEach((text, index) => {
    assert.ok(text.includes(`${page}${index + 1}${of}${pageCount}`), `page ${index + 1} lacks its number`);
    assert.ok(text.includes(squeezed(choices.title).slice(0, 20)), `page ${index + 1} lacks the title`);
  });
  assertLaidOutInAdvance(html);
  assertInsideMargins(pdf, choices.paper);
  if (name in HARD_CASES) assertMinFontSize(pdf);
  for (const [stepNumber, parts] of getStepParts(html)) {
    if (parts.length > 1) {
      assert.ok(CASES_WITH_MULTIPAGE_STEPS.includes(name), `step ${stepNumber} is split by a page break`);
      assertPartsLabelled(stepNumber, parts);
    }
    assertEquationsUnbroken(stepNumber, parts, worksheet.steps.at(stepNumber - 1));
  }

  const sheets = html.split('<section').slice(1);
  const tableText = pages.filter((_, index) => sheets[index].includes('class="grid')).join('');
  for (const table of worksheet.tables) assertHoldsTable(tableText, table, choices.include.steps === 'ends');
  return { text: pages.join(''), fonts: embeddedFontsOf(pdf) };
}

const examples = methods.map((method) => [
  method.id,
  { method: method.id, inputs: examplesOf(method)[0].inputs },
]);

[...examples, ...Object.entries({ ...HARD_CASES, ...SYMBOLIC_CASES })].forEach(([name, request], index) => {
  test(`the PDF of ${name}`, async () => {
    const { fonts } = await exportAndCheckPdf(name, index % 2 ? inSpanishOnLetter(request) : request);
    assert.deepEqual(
      fonts.filter((font) => !/KaTeX|Lexend|PlusJakartaSans/.test(font)),
      [],
    );
  });
});

test('a title, a name and notes stay text, whatever they hold and however long', async () => {
  const typed = String.raw`<script>x</script> \frac{1}{2} $x$ "ñá" {{page}} & Привет`;
  const notes = `${typed}\n\n${'w'.repeat(5000)}\n${'verse\n'.repeat(120)}the end`;
  const { text } = await exportAndCheckPdf('typed text', {
    ...rk4Request(2),
    export: { title: `${typed} ${'long '.repeat(1000)}`, name: typed, notes },
  });
  const words = text.split(squeezed(typed));
  assert.ok(words.length > 3);
  assert.equal(text.match(/w{2,}/g).join('').length, 5000);
  assert.equal(text.match(/verse/g).length, 120);
  assert.ok(text.includes('theend'));
});

test('a long run says which steps and rows it omits', async () => {
  const { text } = await exportAndCheckPdf('first and last', rk4Request(10_000));
  assert.ok(text.includes(squeezed('Steps 6 to 9995 are left out.')));
  assert.ok(text.includes(squeezed('9981 of the 10001 rows are left out here.')));
});

test('all steps of a run beyond the page limit are refused', () => {
  assert.throws(() => exportOf(rk4Request(10_000, { steps: 'all' })), /more than \d+ pages/);
});
