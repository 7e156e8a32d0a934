// The order in which a textbook writes terms and factors.
import { FUNCTIONS } from '../../expression/functions.js';
import {
  I,
  asPower,
  coefficientOf,
  factorsOf,
  has,
  isCall,
  isConstant,
  isNumber,
  isSum,
  partsOf,
} from './expr.js';
import { memoize } from './memoize.js';
import { valueAt } from './numeric.js';
import { isReciprocal } from './shapes.js';

const FUNCTION_NAMES = [...new Set(['abs', 'sin', 'cos', 'sec', 'csc', ...Object.keys(FUNCTIONS)])];

function compareRanks(a, b) {
  for (let index = 0; index < a.length && index < b.length; index++)
    if (a[index] !== b[index]) return a[index] < b[index] ? -1 : 1;
  return a.length - b.length;
}

const sortedBy = (rankOf) => (list) =>
  list.length < 2
    ? [...list]
    : list
        .map((e) => ({ e, rank: rankOf(e) }))
        .sort((a, b) => compareRanks(a.rank, b.rank))
        .map(({ e }) => e);

const isLetterPower = (e) => asPower(e)[0].kind === 'symbol' && isNumber(asPower(e)[1]);
const isBracket = (e) => isSum(asPower(e)[0]) && asPower(e)[1].d === 1n && asPower(e)[1].n > 0n;

function degreeOf(e) {
  if (isSum(e)) return Math.max(...e.args.map(degreeOf));
  const powers = factorsOf(e)
    .filter((factor) => isLetterPower(factor) || isBracket(factor))
    .map(asPower);
  return powers.reduce(
    (total, [base, exponent]) => total + valueAt(exponent) * (isSum(base) ? degreeOf(base) : 1),
    0,
  );
}

function factorRank(factor) {
  const [base, exponent] = asPower(factor);
  if (isCall(base)) return [7, FUNCTION_NAMES.indexOf(base.name), base.key, -valueAt(exponent) || 0];
  if (base.kind === 'symbol') return [2, Number(!isNumber(exponent)), base.name];
  if (!isNumber(exponent)) return [5, 0, base.key];
  if (!base.args.length) return base === I ? [3] : [1, Number(!isNumber(base)), base.key];
  if (exponent.d > 1n || !isSum(base)) return [6, 0, base.key];
  return [
    4,
    degreeOf(base),
    base.args.length,
    ...inTermOrder(base.args)
      .slice(1)
      .map((term) => valueAt(coefficientOf(term))),
    valueAt(coefficientOf(inTermOrder(base.args)[0])),
    base.key,
  ];
}

export const inFactorOrder = sortedBy(factorRank);

// The usual unknowns lead the parameters: 2x + h, x − a.
const placeOf = ({ name }) => `${Number(!'xyzt'.includes(name))}${name}`;

// Powers of letters come first, by falling degree; then functions, constants, reciprocals and imaginary parts.
function termRank(term) {
  const varying = factorsOf(term).filter((factor) => !isConstant(factor));
  const others = inFactorOrder(varying.filter((factor) => !isLetterPower(factor) && !isBracket(factor)));
  const letters = sortedBy(([base]) => [placeOf(base)])(varying.filter(isLetterPower).map(asPower));
  const isAllBelow = varying.every(isReciprocal);
  const group = varying.length ? (isAllBelow ? 3 : Math.sign(others.length)) : 2;
  return [
    has(term, I) ? 4 : group,
    ...others.flatMap(factorRank),
    0,
    -degreeOf(term),
    ...letters.flatMap(([base, exponent]) => [placeOf(base), -valueAt(exponent)]),
    isNumber(term) ? '~1' : `~${factorsOf(term).every((factor) => isNumber(asPower(factor)[0])) ? 2 : 0}`,
  ];
}

export const inTermOrder = sortedBy(memoize(termRank));

/** Whether `e` leads with a minus sign. Of e and −e, exactly one does. */
export const looksNegative = (e) => coefficientOf(isSum(e) ? inTermOrder(e.args)[0] : e).n < 0n;

const isTranscendental = (e) => isCall(e) || !isConstant(asPower(e)[1]);
const getFunctionKeys = (term) => String(partsOf(term, isTranscendental).map(({ key }) => key));

/** A sum leads with a positive term, as 1 − x² does, but a longer polynomial or a complex number keeps its order. */
export function writtenTermsOf(sum) {
  const terms = inTermOrder(sum.args);
  const leadIndex = terms.findIndex((term) => !looksNegative(term));
  const shouldRotate =
    leadIndex > 0 &&
    (terms.length === 2 || getFunctionKeys(terms[leadIndex]) !== getFunctionKeys(terms[leadIndex - 1]));
  return shouldRotate && !has(sum, I) ? [...terms.slice(leadIndex), ...terms.slice(0, leadIndex)] : terms;
}
