// f can only break where some part of it is zero: a denominator, a logarithm's argument, the cosine in a tangent.
import { double } from '../../arithmetic/double.js';
import { smallFractionOf } from '../../expression/smallFraction.js';
import { call, foldTree, number, sub } from '../../expression/tree.js';
import { listOf } from '../../lists.js';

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

function* zerosOf(part, from, to) {
  const placeOf = (index) => from + ((to - from) * Math.min(Math.max(index, 0), CELLS)) / CELLS;
  const sizes = listOf(CELLS + 1, (index) => Math.abs(part.at(placeOf(index))));
  const zeros = [];
  for (let index = 0; index <= CELLS; index++) {
    const size = sizes[index];
    if (sizes[index - 1] < size || sizes[index + 1] <= size) continue;
    const rim = Math.max(...sizes.slice(Math.max(index - 2, 0), index + 3));
    if (!(size < DIP * rim)) continue;
    yield;
    const bottoms = bottomsOf(part, placeOf(index - 1), placeOf(index + 1));
    zeros.push(...bottoms.filter((x) => Math.abs(part.at(x)) <= VANISHING * rim));
  }
  return zeros;
}

/** The places in [a, b], as doubles, where f may have a pole or a hole. */
export function* singularPoints({ f, a, b }, ar) {
  const [from, to] = [ar.min(a, b), ar.max(a, b)].map(ar.toNumber);
  const places = new Set();
  for (const tree of criticalParts(f.tree)) {
    for (const zero of yield* zerosOf(f.over(double).withTree(tree), from, to)) places.add(zero);
    yield;
  }
  return [...places];
}

/** Gives the test of whether x lies within `distance` of one of those places. */
export function* singularWithin(distance, problem, ar) {
  const places = yield* singularPoints(problem, ar);
  const isNear = (x) => places.some((place) => Math.abs(place - x) <= distance);
  return (x) => places.length > 0 && isNear(ar.toNumber(x));
}
