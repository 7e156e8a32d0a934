import {
  PI,
  TRIGONOMETRIC,
  ZERO,
  abs,
  add,
  call,
  coefficientOf,
  cos,
  div,
  expand,
  has,
  isCall,
  isInteger,
  isZero,
  mul,
  neg,
  pow,
  rewrite,
  same,
  signOf,
  sin,
  splitCoefficient,
  splitConstant,
  sqrt,
  sub,
  tan,
  termsOf,
  varyingParts,
} from '../core/index.js';
import { coefficientsOf, linearIn } from '../polynomials/index.js';
import {
  productsToSums,
  splitAngleSum,
  splitMultipleAngle,
  toCommonAngle,
  toSinesAndCosines,
  withoutSquaresOf,
} from '../simplify/index.js';
import { rewritten, splitTerms } from './shapes.js';
import { inOneKernel } from './substitutionRules.js';

const ratiosIn = (e, x) => varyingParts(e, x, (part) => isCall(part, ...TRIGONOMETRIC));
const hasOnlyWaves = (e, x) => ratiosIn(e, x).every((ratio) => isCall(ratio, 'sin', 'cos'));

/** `e` as `{ u, terms: [{ c, sines, cosines }] }` when it is a polynomial in sin u and cos u. */
function asPolynomialInWaves(e, x) {
  const [u] = ratiosIn(e, x)[0].args;
  const rows = coefficientsOf(e, sin(u))?.map((row) => coefficientsOf(row, cos(u)));
  if (!rows?.every(Boolean) || rows.flat().some((c) => has(c, x))) return {};
  return {
    u,
    terms: rows
      .flatMap((row, sines) => row.map((c, cosines) => ({ c, sines, cosines })))
      .filter(({ c }) => !isZero(c)),
  };
}

// sin 5x = sin 3x. Angles that are equal, or one twice the other, are left to the identities.
function equalRatios({ e, x, k }) {
  const terms = termsOf(e).map((term) => splitConstant(term, x));
  if (terms.length !== 2 || !terms.every(([, f]) => isCall(f, 'sin', 'cos', 'tan') && linearIn(f.args[0], x)))
    return null;
  const [[a, f], [b, g]] = terms;
  const isOpposite = same(a, b);
  const [u, v] = [f.args[0], g.args[0]];
  if (!same(abs(a), abs(b)) || (f.name === 'tan') !== (g.name === 'tan')) return null;
  const branch = (angle, halves) => [u, add(angle, mul(halves, PI, k))];
  if (f.name === 'tan')
    return { name: 'equal-ratios', parts: { k }, branches: [branch(isOpposite ? neg(v) : v, 1)] };
  if (['1', '2', '1/2'].includes(div(u, v).key)) return null;
  const w = add(f.name === g.name ? v : sub(div(PI, 2), v), isOpposite ? PI : 0);
  const angles = [w, f.name === 'sin' ? sub(PI, w) : neg(w)].filter((angle) => has(expand(sub(u, angle)), x));
  return { name: 'equal-ratios', parts: { k }, branches: angles.map((angle) => branch(angle, 2)) };
}

function toOneRatio({ e, x }) {
  const isSimpler = (result) => !has(result, x) || inOneKernel(result, x);
  const squaresReplaced = TRIGONOMETRIC.map((name) => expand(withoutSquaresOf(name, expand(e)))).find(
    isSimpler,
  );
  if (squaresReplaced) return rewritten('pythagorean', e, squaresReplaced);
  const joined = productsToSums(e);
  return isSimpler(joined) && rewritten('join-angles', e, joined);
}

// Terms whose degrees differ by 2 are made alike by 1/cos² = 1 + tan².
function divideByCosine({ e, x }) {
  const { u, terms } = asPolynomialInWaves(e, x);
  const degrees = terms?.map(({ sines, cosines }) => sines + cosines) ?? [];
  const degree = Math.max(...degrees);
  if (degrees.length < 2 || degrees.some((each) => (degree - each) % 2)) return null;
  const secantSquared = add(1, pow(tan(u), 2));
  const inTangent = terms.map(({ c, sines }, place) =>
    mul(c, pow(tan(u), sines), pow(secantSquared, (degree - degrees[place]) / 2)),
  );
  const losesRoots = !signOf(add(...terms.filter(({ cosines }) => !cosines).map(({ c }) => c)));
  const branches = [expand(add(...inTangent)), ...(losesRoots ? [cos(u)] : [])].map((side) => [side, ZERO]);
  return { name: 'divide-by-cosine', branches, parts: { by: pow(cos(u), degree) } };
}

function auxiliaryAngle({ e, x }) {
  const { u, terms } = asPolynomialInWaves(e, x);
  if (terms?.length !== 3 || terms.some(({ sines, cosines }) => sines + cosines > 1) || !signOf(terms[2].c))
    return null;
  const [c, b, a] = terms.map((term) => mul(signOf(terms[2].c), term.c));
  const [size, angle] = [sqrt(add(pow(a, 2), pow(b, 2))), call('atan', div(b, a))];
  return {
    name: 'auxiliary-angle',
    branches: [[mul(size, sin(add(u, angle))), neg(c)]],
    parts: { size, angle },
  };
}

// The formulas for the tangent of a sum fail where one tangent is undefined, so only sines and cosines are split.
function toOneAngle({ e, x }) {
  if (!hasOnlyWaves(e, x)) return rewritten('to-sines-and-cosines', e, toSinesAndCosines(e));
  const isOneAngle = ratiosIn(e, x).every(({ args }, _, [first]) => same(args[0], first.args[0]));
  return !isOneAngle && rewritten('one-angle', e, expand(toCommonAngle(rewrite(e, splitAngleSum))));
}

function squareOutCosine({ e, x }) {
  const { u } = asPolynomialInWaves(e, x);
  const [a, b] = (u && linearIn(withoutSquaresOf('cos', expand(e)), cos(u))) || [];
  return (
    a && {
      name: 'square-out-cosine',
      branches: [[expand(mul(pow(a, 2), sub(1, pow(sin(u), 2)))), expand(pow(b, 2))]],
    }
  );
}

// An angle that is 0 has the sine 0, and the sine of a sum of inverse functions is algebraic.
function takeSine({ e, x }) {
  const isAngle = (term) =>
    isInteger(coefficientOf(term)) && isCall(splitCoefficient(term)[1], 'asin', 'acos', 'atan');
  if (!splitTerms(e, x).varying.every(isAngle)) return null;
  const sine = rewrite(rewrite(sin(e), splitAngleSum), (part) => splitMultipleAngle(part));
  return !ratiosIn(sine, x).length && rewritten('take-sine', e, expand(sine));
}

const withRatios = (rule) => (equation) => ratiosIn(equation.e, equation.x).length > 0 && rule(equation);

export const TRIGONOMETRIC_RULES = [
  ...[equalRatios, toOneRatio, divideByCosine, auxiliaryAngle, toOneAngle, squareOutCosine].map(withRatios),
  takeSine,
];
