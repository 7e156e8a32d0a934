// f can only break where some part of it is zero: a denominator, a logarithm's argument, the cosine in a tangent.
import { double } from '../../arithmetic/double.js';
import { smallFractionOf } from '../../expression/smallFraction.js';
import { call, foldTree, number, sub } from '../../expression/tree.js';

const CELLS = 64;
const HALVINGS = 60;
const DIP = 0.75;
const VANISHING = 1e-4;

const itself = (u) => u;
const cosine = (u) => call('cos', u);
const sine = (u) => call('sin', u);
const BREAKS_AT_ZERO_OF = {
  ln: itself,
  log: itself,
  csch: itself,
  coth: itself,
  tan: cosine,
  sec: cosine,
  cot: sine,
  csc: sine,
  atanh: (u) => sub(call('abs', u), number(1)),
};

function criticalPartOf({ type, name, args }, varies) {
  if (type === 'div') return varies[1] && args[1];
  if (type === 'pow') return varies[0] && !(smallFractionOf(args[1])?.top >= 0) && args[0];
  return type === 'call' && varies[0] && BREAKS_AT_ZERO_OF[name]?.(args[0]);
}

function criticalParts(tree) {
  const parts = [];
  foldTree(tree, (node, varies) => {
    parts.push(criticalPartOf(node, varies));
    return node.type === 'variable' || varies.includes(true);
  });
  return parts.filter(Boolean);
}

/** The bottom of a dip in the part, taken with the sign that `signAt` gives it. */
function bottomOf(part, signAt, from, to) {
  let [low, high] = [from, to];
  for (let count = 0; count < HALVINGS; count++) {
    const middle = (low + high) / 2;
    if (signAt(middle) * part.derivative().at(middle) < 0) low = middle;
    else high = middle;
  }
  return Math.abs(part.at(high)) <= Math.abs(part.at(low)) ? high : low;
}

/** Where the part crosses 0 and where it turns, since rounding blurs its sign around a zero that it only touches. */
function bottomsOf(part, from, to) {
  const signAt = (x) => Math.sign(part.at(x));
  const outerSign = signAt(from);
  return [signAt, () => outerSign].map((sign) => bottomOf(part, sign, from, to));
}

/** The local minima of |f| on the grid that are below `DIP` times `neighborMax`, the maximum within two cells. */
function findLocalMinima(f, getAbscissa) {
  const magnitudes = [];
  for (let index = 0; index <= CELLS; index++) magnitudes[index] = Math.abs(f.at(getAbscissa(index)));
  const minima = [];
  for (let index = 0; index <= CELLS; index++) {
    const magnitude = magnitudes[index];
    if (index > 0 && magnitudes[index - 1] < magnitude) continue;
    if (index < CELLS && magnitudes[index + 1] <= magnitude) continue;
    const neighborMax = Math.max(...magnitudes.slice(Math.max(index - 2, 0), index + 3));
    if (magnitude < DIP * neighborMax) minima.push({ index, neighborMax });
  }
  return minima;
}

function* findZeros(f, start, end) {
  const getAbscissa = (index) => start + ((end - start) * index) / CELLS;
  const zeros = [];
  for (const { index, neighborMax } of findLocalMinima(f, getAbscissa)) {
    yield;
    const low = getAbscissa(Math.max(index - 1, 0));
    const high = getAbscissa(Math.min(index + 1, CELLS));
    zeros.push(...bottomsOf(f, low, high).filter((x) => Math.abs(f.at(x)) <= VANISHING * neighborMax));
  }
  return zeros;
}

/** The places in [a, b], as doubles, where f may have a pole or a hole. */
export function* singularPoints({ f, a, b }, ar) {
  const [from, to] = [ar.min(a, b), ar.max(a, b)].map(ar.toNumber);
  const places = new Set();
  for (const tree of criticalParts(f.tree)) {
    for (const zero of yield* findZeros(f.over(double).withTree(tree), from, to)) places.add(zero);
    yield;
  }
  return [...places];
}

/** Returns a predicate for whether x is within `distance` of a singular point, or null if there are none. */
export function* createSingularityTest(distance, problem, ar) {
  const points = yield* singularPoints(problem, ar);
  if (points.length === 0) return null;
  return (x) => {
    const xAsDouble = ar.toNumber(x);
    return points.some((point) => Math.abs(point - xAsDouble) <= distance);
  };
}
