import { FUNCTIONS } from './functions.js';
import { ONE, TWO, ZERO, isZero, minus, negated, over, plus, raised, times } from './tidy.js';
import { call, constant, div, foldTree, isEulersNumber, number } from './tree.js';

const DEGREE_FACTORS = {
  taken: div(constant('pi'), number(180)),
  given: div(number(180), constant('pi')),
};

const logarithmOf = (u) => (isEulersNumber(u) ? ONE : call('ln', u));

function quotientRule(u, v, du, dv) {
  if (isZero(dv)) return over(du, v);
  return over(minus(times(du, v), times(u, dv)), raised(v, TWO));
}

function powerRule(u, v, du, dv, power) {
  if (isZero(dv)) return times(times(v, raised(u, minus(v, ONE))), du);
  if (isZero(du)) return times(times(dv, power), logarithmOf(u));
  return times(power, plus(times(dv, logarithmOf(u)), over(times(v, du), u)));
}

const RULES = {
  add: (u, v, du, dv) => plus(du, dv),
  sub: (u, v, du, dv) => minus(du, dv),
  neg: (u, v, du) => negated(du),
  mul: (u, v, du, dv) => plus(times(du, v), times(u, dv)),
  div: quotientRule,
  pow: powerRule,
};

function chainRule({ name, args: [u, base] }, [du, dBase = ZERO], angleUnit) {
  if (!isZero(dBase)) return quotientRule(logarithmOf(u), logarithmOf(base), over(du, u), over(dBase, base));
  if (isZero(du)) return ZERO;
  const { derivative, angle } = FUNCTIONS[name];
  const inner = angle && angleUnit === 'deg' ? times(DEGREE_FACTORS[angle], du) : du;
  return times(inner, derivative(u, base));
}

/** The exact derivative. The tree must not hold a factorial of the variable, which has none. */
export function differentiate(tree, name, { angleUnit = 'rad' } = {}) {
  return foldTree(tree, (node, slopes) => {
    if (!node.args) return node.type === 'variable' && node.name === name ? ONE : ZERO;
    if (node.type === 'call') return chainRule(node, slopes, angleUnit);
    return RULES[node.type](node.args[0], node.args[1], slopes[0], slopes[1], node);
  });
}
