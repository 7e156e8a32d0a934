import {
  abs,
  add,
  call,
  cos,
  derivative,
  div,
  isPower,
  isZero,
  mul,
  partsOf,
  rewrite,
  sin,
  sqrt,
  substitute,
} from '../core/index.js';
import { written } from '../notation.js';
import { eitherRoot, together } from '../polynomials/index.js';
import { splitMultipleAngle, toSinesAndCosines } from '../simplify/index.js';
import { replacePowers } from './inTermsOf.js';
import { changeLines } from './plans.js';
import { genericSign, quadraticIn } from './shapes.js';

// By the signs of a and c in √(ax² + c). With `leg` for ratio(θ) and `root` for other(θ), `triangle` gives
// sin θ, cos θ and θ. The secant's θ is an arctangent so that the answer holds for negative x too.
const KINDS = {
  '-1,1': { ratio: 'sin', other: 'cos', triangle: (leg, root) => [leg, root, call('asin', leg)] },
  '1,1': {
    ratio: 'tan',
    other: 'sec',
    triangle: (leg, root) => [div(leg, root), div(1, root), call('atan', leg)],
  },
  '1,-1': {
    ratio: 'sec',
    other: 'tan',
    triangle: (leg, root) => [div(root, leg), div(1, leg), call('atan', root)],
  },
};

function fromTriangle(integral, angle, [sine, cosine, value]) {
  const whole = substitute(integral, call('tan', div(angle, 2)), div(...together(div(sine, add(1, cosine)))));
  const plain = toSinesAndCosines(rewrite(whole, (part) => splitMultipleAngle(part)));
  return substitute(substitute(substitute(plain, sin(angle), sine), cos(angle), cosine), angle, value);
}

export function trigonometricSubstitution(f, x, { fresh }) {
  const [radical] = partsOf(
    f,
    (part) => isPower(part) && part.args[1].d === 2n && quadraticIn(part.args[0], x),
  );
  const [c, b, a] = radical ? quadraticIn(radical.args[0], x) : [];
  const kind = radical && isZero(b) && KINDS[[a, c].map(genericSign)];
  if (!kind) return null;
  const [u, root] = [fresh('θφ'), sqrt(radical.args[0])];
  // The arcsine needs a positive radius. In the other two kinds its sign cancels.
  const radius = kind.ratio === 'sin' ? sqrt(c) : eitherRoot(abs(c));
  const scale = div(radius, eitherRoot(abs(a)));
  const [inner, rootValue] = [mul(scale, call(kind.ratio, u)), mul(radius, call(kind.other, u))];
  const sides = kind.triangle(div(x, scale), div(root, radius));
  const slope = derivative(inner, u);
  return {
    name: `${kind.ratio}-substitution`,
    u,
    rest: mul(substitute(replacePowers(f, root, rootValue, x), x, inner), slope),
    back: (integral) => fromTriangle(integral, u, sides),
    backWork: [sin(u), cos(u), u].map((side, index) => written.equation(side, sides[index])),
    parts: { u, x },
    work: [...changeLines(x, inner, u), written.equation(root, rootValue)],
  };
}
