import {
  UNDEFINED,
  abs,
  add,
  call,
  div,
  has,
  mul,
  same,
  signedParts,
  sub,
  substitute,
  treeOf,
  valueAt,
  withSigns,
} from '../core/index.js';
import { conditionsOf } from '../domain.js';
import { zerosBetween } from '../equations/zeros.js';
import { factored, fractionOf, isPolynomial, linearIn } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';
import { step } from '../steps.js';

const NEARBY = 1e-6;

/** sign(u)·e, written without the sign when u or |u| is a factor of e. */
function signed(e, u, x) {
  const forms = [
    [u, abs(u)],
    [abs(u), u],
  ].map(([factor, other]) => [factored(div(e, factor)), other]);
  return mul(...(forms.find(([quotient]) => !has(fractionOf(quotient)[1], x)) ?? [call('sign', u), e]));
}

/** sign(u)·half, less the jump that it has at each zero of u. */
function withoutJumps(half, u, x) {
  const zeros = (zerosBetween(u, x) ?? []).filter((zero) => substitute(half, x, zero) !== UNDEFINED);
  const signAt = (zero, side) => Math.sign(valueAt(u, { [x.name]: valueAt(zero) + side * NEARBY }));
  const turns = zeros.map((zero) => Math.trunc((signAt(zero, 1) - signAt(zero, -1)) / 2) || 0);
  if (zeros.length === 1 && turns[0]) return signed(sub(half, substitute(half, x, zeros[0])), u, x);
  const jumps = zeros.map((zero, index) =>
    mul(turns[index], substitute(half, x, zero), call('sign', sub(x, zero))),
  );
  return sub(signed(half, u, x), add(...jumps));
}

/** One formula that is `above` where u > 0 and `below` where u < 0, up to constants. */
function joined(above, below, u, x) {
  const join = (p, q) => add(div(add(p, q), 2), withoutJumps(div(sub(p, q), 2), u, x));
  const [a, b] = linearIn(u, x) ?? [];
  if (!a || isPolynomial(above, x)) return join(above, below);
  // Writing u as ±|u| keeps the antiderivative of one case, such as √u, real in the other case too.
  const onItsSide = (integral, sign) => substitute(integral, x, div(sub(mul(sign, abs(u)), b), a));
  const safe = join(onItsSide(above, 1), onItsSide(below, -1));
  const isOneSided = conditionsOf(treeOf(above)).some(({ e, sign }) => sign !== '\\ne' && linearIn(e, x));
  return isOneSided ? safe : shortest(join(above, below), safe);
}

/** Integrates where u is positive and where it is negative, and joins the two in one formula. */
export function absoluteValue(f, x, { integrate }) {
  const [u] = signedParts(f, x);
  const cases = u ? [1, -1].map((sign) => withSigns(f, (v) => same(u, v) && sign)) : [];
  const [above, below] = cases.map((g) => integrate(g, x));
  if (!above || !below) return null;
  const opening = step('integrals.two-cases', f, null, { u, above: cases[0], below: cases[1] });
  return {
    name: 'join-cases',
    known: joined(above.value, below.value, u, x),
    earlier: [opening, ...above.steps, ...below.steps],
    parts: { u, above: above.value, below: below.value },
  };
}
