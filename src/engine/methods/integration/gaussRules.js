import { evaluate } from '../../expression/compile.js';
import { parseExpression } from '../../expression/parse.js';
import { isNumber, neg } from '../../expression/tree.js';

// The nodes from 0 up with their weights, in closed form, so that every arithmetic gets all its digits.
const UPPER_HALVES = {
  2: [['1/sqrt(3)', '1']],
  3: [
    ['0', '8/9'],
    ['sqrt(3/5)', '5/9'],
  ],
  4: [
    ['sqrt((15-2sqrt(30))/35)', '(18+sqrt(30))/36'],
    ['sqrt((15+2sqrt(30))/35)', '(18-sqrt(30))/36'],
  ],
  5: [
    ['0', '128/225'],
    ['sqrt((35-2sqrt(70))/63)', '(322+13sqrt(70))/900'],
    ['sqrt((35+2sqrt(70))/63)', '(322-13sqrt(70))/900'],
  ],
};

/** The n-point Gauss-Legendre rule on [−1, 1], as trees `{ t, weight }` from left to right. */
export function gaussRule(n) {
  const upper = UPPER_HALVES[n].map(([t, weight]) => ({
    t: parseExpression(t),
    weight: parseExpression(weight),
  }));
  const lower = upper.filter(({ t }) => !isNumber(t, '0')).map(({ t, weight }) => ({ t: neg(t), weight }));
  return [...lower.reverse(), ...upper];
}

export const gaussPoints = (n, ar) =>
  gaussRule(n).map(({ t, weight }) => ({ t: evaluate(t, { ar }), weight: evaluate(weight, { ar }) }));

/** What carries [−1, 1] onto [a, b]: x = middle + half·t. */
export const changeOfInterval = (a, b, { add, sub, div, two }) => ({
  middle: div(add(a, b), two),
  half: div(sub(b, a), two),
});
