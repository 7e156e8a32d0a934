// Reads a worksheet as a marker would: every text, every formula, and the arithmetic of every line.
import { arithmeticOf } from '../../src/engine/arithmetic/index.js';
import { evaluate } from '../../src/engine/expression/compile.js';
import { attempt } from '../../src/engine/expression/inputError.js';
import { parseExpression } from '../../src/engine/expression/parse.js';
import { listOf } from '../../src/engine/lists.js';
import { piecesOf } from '../../src/presentation/richText.js';

export const stepsIn = ({ steps }) => listOf(steps.count, steps.at);
export const rowsIn = (table) => listOf(table.rowCount, table.rowAt);
const linesIn = (worksheet) =>
  [worksheet.answer, worksheet.problem, worksheet.method, ...stepsIn(worksheet)].flatMap(
    (part) => part?.lines ?? [],
  );

/** The same worksheet with its steps and rows written just once, for a test that reads them many times. */
export function writtenOut(worksheet) {
  const indexInto = (list) => (index) => list[index];
  return {
    ...worksheet,
    steps: { ...worksheet.steps, at: indexInto(stepsIn(worksheet)) },
    tables: worksheet.tables.map((table) => ({ ...table, rowAt: indexInto(rowsIn(table)) })),
  };
}

/** Every rich text under `part`. A formula's sides count as mathematics. */
export function textsIn(part) {
  if (typeof part === 'string') return [part];
  if (typeof part !== 'object' || part === null) return [];
  if (part.kind === 'equation') return part.sides.map((side) => `$${side}$`);
  const lazy = part.rowAt ? rowsIn(part) : part.titleAt ? listOf(part.count, part.at) : part.sceneAt?.(null);
  return [...Object.values(part), lazy].flatMap(textsIn);
}

export const formulasIn = (part) =>
  textsIn(part).flatMap((text) => piecesOf(text).flatMap(({ tex }) => tex ?? []));

const TEX_TO_TYPED = [
  [/{,}/g, '.'],
  [/{\\,\\times\\,}10\^{(-?\d+)}/g, 'e$1'],
  [/\\(answer|fresh|left|right|approx|allowbreak|[,;])/g, ''],
  [/\\lvert/g, 'abs('],
  [/\\rvert/g, ')'],
  [/\\(cdot|times)/g, '*'],
  [/\\mathbin{\/}/g, '/'],
  [/\\sqrt\[3]/g, 'cbrt'],
];

// Innermost braces go first, so that a fraction's two parts are whole by the time it is reached.
function withoutBraces(tex) {
  const plainer = tex
    .replace(/\\[td]?frac{([^{}]*)}{([^{}]*)}/g, '(($1)/($2))')
    .replace(/(?<!frac|}){([^{}]*)}/g, '($1)');
  return plainer === tex ? tex.replace(/\\/g, ' ') : withoutBraces(plainer);
}

/** The value of a side that holds only numbers, at 96 digits; else undefined. */
function valueOfSide(side, angleUnit) {
  const typed = withoutBraces(
    TEX_TO_TYPED.reduce((tex, [pattern, text]) => tex.replace(pattern, text), side),
  );
  const { value: tree } = attempt(() => parseExpression(typed));
  return tree && evaluate(tree, { ar: arithmeticOf('hp96'), angleUnit });
}

/** The equations whose printed numbers do not come to their printed outcome, within its last digit. */
export function faultyLinesIn(worksheet, { digits, angleUnit }) {
  function addsUp({ sides = [] }) {
    const values = sides
      .filter((side) => !side.startsWith('\\approx'))
      .map((side) => valueOfSide(side, angleUnit));
    const [outcome, ...workings] = values.filter((value) => value?.isFinite()).reverse();
    const scale = outcome?.abs().lt(1e-3) || outcome?.abs().gte(1e9) ? outcome.abs().toNumber() : 1;
    return workings.every((working) =>
      working
        .minus(outcome)
        .abs()
        .lte(scale * 10 ** -digits + 1e-14),
    );
  }
  return linesIn(worksheet).filter((line) => !addsUp(line));
}
