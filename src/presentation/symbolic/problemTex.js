import { add, isNumber, number, variable } from '../../engine/expression/tree.js';
import { notationTex, written } from '../../engine/symbolic/notation.js';
import { localTex } from './wording.js';

const BLANK = written.tex('\\square ');
const asTyped = ({ typed }) => typed;

function taylorPolynomial({ typed, letters, center = BLANK, order }, x) {
  const k = variable(letters.includes('k') ? 'j' : 'k');
  const offset = center.type === 'neg' ? add(x, center.args[0]) : written.sub(x, center);
  const term = written.mul(written.tex(`c_{${k.name}}`), written.pow(isNumber(center, '0') ? x : offset, k));
  const bounds = [number(0), order === undefined ? BLANK : number(order)];
  return written.relation(typed, '\\approx', written.sigma(term, k, bounds));
}

const NOTATIONS = {
  derivative: ({ typed, order }, x) => written.derivative(typed, x, order),
  integral: ({ typed, bounds = [BLANK, BLANK] }, x) => written.integral(typed, x, bounds),
  limit: ({ typed, point = BLANK, side }, x) => written.limit(typed, x, point, side),
  series: taylorPolynomial,
  sum: ({ typed, bounds = [BLANK, BLANK] }, x) => written.sigma(typed, x, bounds),
  solve({ equations }) {
    const rows = equations.map((sides) => written.equation(...sides));
    return rows.length > 1 ? written.system(rows) : rows[0];
  },
  simplify: asTyped,
  expand: asTyped,
  factor: asTyped,
};

/** The whole problem in TeX, with a box for each option that could not be read. Null without an expression. */
export function problemTex(problem, { decimalSep }) {
  if (!problem.letters) return null;
  const x = problem.var ? variable(problem.var) : BLANK;
  return localTex(notationTex(NOTATIONS[problem.operation](problem, x)), decimalSep);
}
