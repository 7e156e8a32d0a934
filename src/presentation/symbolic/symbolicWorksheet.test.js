import { renderToString } from 'katex';
import { formulas } from '../../../content/formulas/index.js';
import { locales } from '../../../content/locales/index.js';
import { analysisEntries } from '../../../dev/testing/analysisProblems.js';
import { integralEntries } from '../../../dev/testing/integralProblems.js';
import { entryOf } from '../../../dev/testing/symbolic.js';
import { stoppedEntry } from '../../engine/symbolic/entry.js';
import { OPERATIONS } from '../../engine/symbolic/problem.js';
import { piecesOf } from '../richText.js';
import { copyText } from './copyText.js';
import { examplesOf } from './examples.js';
import { symbolicWorksheet } from './symbolicWorksheet.js';

const ENGLISH = { language: 'en', decimalSep: '.' };
const SPANISH = { language: 'es', decimalSep: ',' };

// With the examples, these reach the rules of algebra and of equations.
const FURTHER_PROBLEMS = {
  simplify: `2*3+abs(-2x) | e^(2ln(x))+ln(8) | sin(pi/6)+cos(-x) | (2x)^2 x | sqrt(x^2+2x+1) | sqrt(3+2sqrt(2)) | x+1
    | 1/(1+sqrt(2)) | (x^2-1)/sqrt(1-x^2) | 2^x*3^x | 4^x/2^x | (n+1)!/n! | abs(x y)/abs(y) | tan(x)cos(x) | sin(x)/cos(x)
    | 2sin(x)cos(x) | cosh(x)+sinh(x) | asin(x)+acos(x) | x^3+3x^2+3x+1 | 1/(1+1/x) | 1/sqrt(2) | -1/(x-1)`,
  expand: '(x+1)^2 | (a+b+c)^2 | (a+b+c)^3 | (x-1)(x+1) | 0.5(x+1) | ln(x y) | sin(2x) | x',
  factor:
    'x^6-1 | x^2+2x+1 | x^3+3x^2+3x+1 | 2x^2+3x+1 | ax+ay+bx+by | x^4+4 | x^5+x+1 | x^2+1 | 12 | 1000000007',
  derivative: 'sqrt(2x+1)+2^x+e^x | 3log(x) | x abs(x) | x x | 3sin(x) | 5 | 2x | x!',
  solve: `x=x | x+x=2(x+1) | x/2=1 | x^2=2 | x^2+x=1 | x^2+x+1 | x^3=2 | x^4=x^2+1 | x^3+x^2=1 | x^3+1=3x | x^4+4x=1 | x+1/x=1
    | e^x=-1 | sin(x)^2=1 | x-sqrt(x+2)=0 | log(x)=2 | 2^x=3^(x-1) | ln(x)+ln(x-1)=0 | ln(x)^2=ln(x^2) | 9^x+6^x=2*4^x
    | sinh(x)+2cosh(x)=2 | asin(x)=1 | abs(x)=2 | abs(x)=x | tan(3x)=tan(x) | 2cos(x)^2+sin(x)=2 | sin(x)cos(x)=1/4
    | sin(x)=cos(x) | sec(x)+tan(x)=1 | sin(2x)=cos(x) | asin(x)=acos(x) | x+e^x=1 | 2^x=x+1 | e^x=x | -e^x=x^2 | (n+1)!=3n!
    | sin(x)+cos(x)+sin(x)cos(x)=1 | ax=b | sqrt(x)=a | tan(x)=tan(x) | cos(x)=x | x+y=1;x+y=2 | x+y=1;2x+2y=2
    | x^2+y^2=5;x^2-y^2=3 | x^2+y^2=1;y=x+5 | 1/x+1/y=5;1/x-1/y=1 | abs(x)+abs(x-1)=3`,
};

const entries = OPERATIONS.flatMap(({ id }) => [
  ...examplesOf(id, ENGLISH).map(({ expression, options }) => entryOf(id, expression, options)),
  ...(FURTHER_PROBLEMS[id]?.split('|') ?? []).map((text) => entryOf(id, text.trim())),
]).concat(analysisEntries(), integralEntries());

const typeset = (tex) =>
  renderToString(tex, { strict: true, output: 'mathml', macros: { '\\answer': '#1' } });

function expectReadable(rich) {
  for (const { text, tex } of piecesOf(rich)) {
    expect(text ?? '').not.toMatch(/[{}$\\]|[a-z]\.[a-z]+[.A-Z]|^[a-z]+\.[a-z]+$/);
    expect(tex ?? '').not.toMatch(/{{\w+}}|undefined|NaN/);
    if (tex) typeset(tex);
  }
}

test.each([ENGLISH, SPANISH])(
  'every step of every example is worded and typesets in $language',
  (wording) => {
    for (const entry of entries) {
      const { name, status, answer, reason, problem, steps, plots } = symbolicWorksheet(entry, wording);
      const cards = entry.steps.map((_, index) => steps.at(index));
      const lines = [problem, answer ?? { lines: [] }, ...cards].flatMap((part) => part.lines);
      [
        ...[name, status.label, problem.brief, problem.statement, reason?.text ?? ''],
        ...cards.flatMap(({ title, sentence }) => [title, sentence]),
        ...lines.flatMap((line) => line.text ?? line.sides.map((side) => `$${side}$`)),
        ...plots.map(({ caption }) => caption),
      ].forEach(expectReadable);
    }
  },
);

test.each(['algebra', 'equations', 'integrals', 'limits', 'sums'])(
  'those problems use every rule of %s',
  (area) => {
    const used = new Set(entries.flatMap(({ steps }) => steps.map(({ rule }) => rule)));
    const unused = Object.keys(locales.en[area].rules).filter((name) => !used.has(`${area}.${name}`));
    expect(unused.filter((name) => name !== 'library')).toEqual([]);
  },
);

test.each(Object.keys(formulas))('each formula of %s typesets, and belongs to a rule', (area) => {
  Object.values(formulas[area]).flat().forEach(typeset);
  expect(Object.keys(formulas[area]).filter((name) => !locales.en[area].rules[name])).toEqual([]);
});

test('decimals follow the stored precision and the separator of today', () => {
  const entry = entryOf('solve', '0.5x^2 = 1');
  const { answer, problem } = symbolicWorksheet(
    { ...entry, precision: { ...entry.precision, digits: 25 } },
    SPANISH,
  );
  expect(answer.items[1]).toMatchObject({
    label: '$x_{2}$',
    value: { plain: '1,4142135623730950488016887' },
  });
  expect(problem.brief).toContain('0{,}5');
});

test('work that was stopped says so, and has nothing to copy', () => {
  const entry = stoppedEntry(
    { operation: 'factor', expression: 'x' },
    { precision: { angleUnit: 'deg' } },
    'tookTooLong',
  );
  expect(symbolicWorksheet(entry, ENGLISH)).toMatchObject({
    status: { id: 'error' },
    reason: { text: 'Took too long' },
    warnings: [{ text: expect.stringContaining('radians') }],
  });
  expect(copyText(entry, ENGLISH)).toBe(null);
  expect(copyText(entryOf('solve', 'x + y = 3; x = y + 1'), ENGLISH)).toBe('x = 2; y = 1');
});
