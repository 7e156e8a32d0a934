// Notation for steps and previews: trees that are shown as they are, with nothing worked out.
import { ATOM, PRODUCT, SUM } from '../expression/precedence.js';
import { toTex } from '../expression/toTex.js';
import { call, div, mul, neg, pow, sub, variable } from '../expression/tree.js';

const node = (type, args, more) => ({ type, args, ...more });

/** Each arg is an Expr, a whole number, a parsed tree or further notation. */
export const written = {
  sub,
  mul,
  div,
  pow,
  neg,
  call,
  /** Any TeX as one atom, such as "f''(0)". */
  tex: variable,
  dots: variable('\\cdots'),
  /** Terms in the given order, with a + (−b) as a − b and without zeros. */
  sum: (...terms) => node('terms', terms),
  /** Factors in the given order, without ones. */
  product: (...factors) => node('factors', factors),
  brackets: (inner) => node('brackets', [inner]),
  plusMinus: (left, right) => node('plusMinus', left ? [right, left] : [right]),
  derivative: (f, x, order = 1) => node('derivative', [f, x], { order }),
  integral: (f, x, bounds) => node('integral', [f, x, ...(bounds ?? [])]),
  /** dx, or slope dx. */
  differential: (x, slope) => node('differential', slope ? [x, slope] : [x]),
  /** [F] between two bounds. */
  between: (f, bounds) => node('between', [f, ...bounds]),
  limit: (f, x, point, side = 'both') => node('limit', [f, x, point], { side }),
  sigma: (f, index, bounds) => node('sigma', [f, index, ...bounds]),
  equation: (...sides) => node('relation', sides, { sign: '=' }),
  /** An equation whose sides are deduplicated by their TeX when the step is stored. */
  chain: (forms) => node('relation', forms, { sign: '=', isChain: true }),
  /** `sign` is TeX, such as "<", "\\le" or "\\ne". */
  relation: (left, sign, right) => node('relation', [left, right], { sign }),
  system: (equations) => node('system', equations),
};

const SIDE_MARKS = { both: '', left: '^{-}', right: '^{+}' };
// TeX cannot break a line between \left and \right.
const WIDEST_STRETCHED = 40;

const bracketed = ({ tex, isTall, width }) =>
  isTall && width <= WIDEST_STRETCHED
    ? `\\left(${tex}\\right)`
    : `${isTall ? '\\Bigl' : ''}(${tex}${isTall ? '\\Bigr' : ''})`;
const operand = (part) => (part.level === SUM || part.tex[0] === '-' ? bracketed(part) : part.tex);

const writer =
  (level, texOf, isTall = true) =>
  (shown, parts) => ({
    tex: texOf(parts, shown),
    level,
    // A factor after an operator needs its dot, or it would read as part of the operand.
    endsInFunction: level === PRODUCT,
    width: parts.reduce((total, { width }) => total + width, 2),
    isTall: isTall || parts.some((part) => part.isTall),
  });

const writers = {
  brackets: writer(ATOM, ([inner]) => bracketed(inner), false),
  plusMinus: writer(SUM, ([right, left]) => `${left?.tex ?? ''}\\pm ${operand(right)}`, false),
  derivative: writer(PRODUCT, ([f, x], { order }) => {
    const power = order > 1 ? `^{${order}}` : '';
    return `\\frac{d${power}}{d${x.tex}${power}}${bracketed(f)}`;
  }),
  integral: writer(
    PRODUCT,
    ([f, x, from, to]) =>
      `\\int${from ? `_{${from.slashed ?? from.tex}}^{${to.slashed ?? to.tex}}` : ''} ${operand(f)}\\,d${x.tex}`,
  ),
  differential: writer(
    PRODUCT,
    ([x, slope]) => `${slope ? `${slope.level === SUM ? bracketed(slope) : slope.tex}\\,` : ''}d${x.tex}`,
    false,
  ),
  between: writer(
    PRODUCT,
    ([f, from, to]) => `\\Bigl[${f.tex}\\Bigr]_{${from.slashed ?? from.tex}}^{${to.slashed ?? to.tex}}`,
  ),
  limit: writer(PRODUCT, ([f, x, point], { side }) => {
    const mark = point.tex.includes('\\infty') ? '' : SIDE_MARKS[side];
    return `\\lim_{${x.tex}\\to {${point.tex}}${mark}} ${operand(f)}`;
  }),
  sigma: writer(
    PRODUCT,
    ([f, index, from, to]) => `\\sum_{${index.tex}=${from.tex}}^{${to.tex}} ${operand(f)}`,
  ),
  relation: writer(SUM, (sides, { sign }) => sides.map(({ tex }) => tex).join(`${sign} `), false),
  system: writer(ATOM, (rows) => `\\begin{cases}${rows.map(({ tex }) => tex).join('\\\\ ')}\\end{cases}`),
};

/** TeX, with decimal points, for a tree that may hold notation but no Expr. */
export const notationTex = (tree) => toTex(tree, { compact: true, writers });
