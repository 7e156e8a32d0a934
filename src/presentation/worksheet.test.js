import katex from 'katex';
import {
  faultyLinesIn,
  formulasIn,
  rowsIn,
  stepsIn,
  textsIn,
  writtenOut,
} from '../../dev/testing/readWorksheet.js';
import { solve } from '../../dev/testing/solve.js';
import { arithmeticOf } from '../engine/arithmetic/index.js';
import { methods } from '../engine/methods/catalog.js';
import { packNumbers, unpackNumbers } from '../engine/run/packing.js';
import { equation } from './lines.js';
import { examplesOf, guideOf } from './methodGuide.js';
import { worksheetOf } from './worksheet.js';

const READERS = [
  { language: 'en', decimalSep: '.', arithmetic: 'double' },
  { language: 'es', decimalSep: ',', arithmetic: 'hp32', displayDigits: 9, rounding: 'truncate' },
];
const MACROS = { '\\answer': '#1', '\\fresh': '#1' };
const UNFINISHED = /NaN|undefined|\bnull\b|\[object|{{\w|\b[a-z]+(\.[a-zA-Z][\w-]+)+/;

const rendered = new Set();

function expectFinished(part) {
  const texts = textsIn(part);
  expect(texts.filter((text) => UNFINISHED.test(text))).toEqual([]);
  for (const tex of formulasIn(texts)) {
    if (!rendered.has(tex)) katex.renderToString(tex, { strict: 'error', macros: MACROS, output: 'mathml' });
    rendered.add(tex);
  }
}

function storedAndReopened(run) {
  const ar = arithmeticOf(run.precision.arithmetic);
  return unpackNumbers(JSON.parse(JSON.stringify(packNumbers(run, ar))), ar);
}

describe.each(methods.map((method) => [method.id, method]))('%s', (id, method) => {
  test('has three examples, of which the first is solved', () => {
    const examples = examplesOf(method);
    expect(examples).toHaveLength(3);
    expect(solve(id, examples[0].inputs).run).toMatchObject({
      status: expect.stringMatching(/^(converged|exact)$/),
      warnings: [],
    });
  });

  test.each(READERS)(
    'is written up in full in $language, and reads the same after being stored',
    (settings) => {
      const guide = guideOf(id, settings);
      expectFinished(guide);
      for (const { inputs } of guide.examples) {
        const { run } = solve(id, inputs, settings);
        const worksheet = writtenOut(worksheetOf(run, settings));
        expectFinished(worksheet);
        expect(textsIn(worksheetOf(storedAndReopened(run), settings))).toEqual(textsIn(worksheet));
        expect(faultyLinesIn(worksheet, run.precision)).toEqual([]);
        expect(run.result ? worksheet.check : worksheet.reason).not.toBeNull();
        for (const { title, sentence } of stepsIn(worksheet)) expect(title && sentence).toBeTruthy();
        for (const table of worksheet.tables)
          for (const row of rowsIn(table)) expect(row).toHaveLength(table.columns.length);
        for (const plot of worksheet.plots) expectFinished(run.steps.map((_, index) => plot.sceneAt(index)));
        if (settings.decimalSep === ',')
          expect(formulasIn(worksheet).filter((tex) => /\d\.\d/.test(tex))).toEqual([]);
      }
    },
  );
});

test('a line that does not add up is caught', () => {
  const lines = [
    equation('x', '1-\\frac{-1}{2^{2}}', '\\answer{1.250000}'),
    equation('x', '\\frac{1}{3}', '0.333335'),
  ];
  expect(faultyLinesIn({ problem: { lines }, steps: { count: 0 } }, { digits: 6 })).toEqual([lines[1]]);
});
