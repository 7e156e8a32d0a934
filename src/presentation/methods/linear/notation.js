// How entries, sums and matrices are written. Places count from 0 here, and from 1 on the page.
import { parseExpression } from '../../../engine/expression/parse.js';
import { mul, neg, sub } from '../../../engine/expression/tree.js';
import { isBlank } from '../../../engine/run/fields.js';
import { matrixLine } from '../../lines.js';
import { operand } from '../../worked.js';
import { added } from '../trees.js';

const OPENING_ENTRIES = 3;

/** A letter with its subscripts, such as a₂₃, which a comma parts once one has two digits. */
export const indexed = (letter, ...places) =>
  `${letter}_{${places.map((place) => place + 1).join(places.some((place) => place >= 9) ? ',' : '')}}`;

export const entryOf = (letter, rows, i, j) => operand(indexed(letter, i, j), rows[i][j]);
export const componentOf = (letter, x, i) => operand(indexed(letter, i), x[i]);

/** Component i of the estimate at iteration k. */
export const iterateName = (i, k) => `${indexed('x', i)}^{(${k})}`;
export const iterateOf = (x, i, k, isFresh) => operand(iterateName(i, k), x[i], isFresh);

export const normTex = (inner) => `\\lVert ${inner}\\rVert_\\infty `;
export const tupleTex = (x, { brief, comma }) => `(${x.map(brief).join(comma)})`;

/** A product that follows a minus sign, where a negative factor keeps its own brackets: 5 − (−2)·3. */
export const bracketedProduct = (left, right, ar) =>
  mul({ ...left, isBracketed: ar.sign(left.value) < 0 }, right);

/** The tree of `first` less the product of each pair of operands. A product with a zero in it is dropped. */
export const lessProducts = (first, pairs, ar, product = bracketedProduct) =>
  pairs
    .filter((pair) => !pair.some(({ value }) => ar.isZero(value)))
    .reduce((tree, pair) => sub(tree, product(...pair, ar)), first);

/** The tree of a constant plus `[coefficient, operand]` terms, as written by hand: 6 − x₂ + 2x₃. */
export function rowTree(constant, terms, { ar, brief }) {
  const numeral = (value) => operand(brief(value), value);
  function termOf([coefficient, unknown]) {
    const size = ar.abs(coefficient);
    const term = ar.eq(size, ar.one) ? unknown : mul(numeral(size), unknown);
    return ar.sign(coefficient) < 0 ? neg(term) : term;
  }
  const written = terms.filter(([coefficient]) => !ar.isZero(coefficient)).map(termOf);
  return added(ar.isZero(constant) ? written : [numeral(constant), ...written]);
}

/** The line for a matrix of numbers, with any marks of `matrixLine`. An entry that is null is not known yet. */
export const numbersLine = ({ rows, ...marks }, { cell }) =>
  matrixLine(
    rows.map((row) => row.map((entry) => (entry === null ? '$\\cdot$' : cell(entry, { isBrief: true })))),
    marks,
  );

export const vectorLine = (name, x, sheet) => numbersLine({ name, rows: x.map((entry) => [entry]) }, sheet);

const typedTex = (text, { formulaTex }) => (isBlank(text ?? '') ? '0' : formulaTex(parseExpression(text)));

/** The start of a row as it was typed, enough to tell one saved problem from another. */
export function openingTex(row, sheet) {
  const entries = row.slice(0, OPENING_ENTRIES).map((text) => typedTex(text, sheet));
  return `(${(row.length > OPENING_ENTRIES ? [...entries, '\\ldots'] : entries).join(sheet.comma)})`;
}

/** The line for a matrix as it was typed, with its fractions and roots. */
export const typedLine = (rows, marks, sheet) =>
  matrixLine(
    rows.map((row) => row.map((text) => `$${typedTex(text, sheet)}$`)),
    marks,
  );
