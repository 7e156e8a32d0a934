import {
  UNDEFINED,
  ZERO,
  add,
  agree,
  div,
  expand,
  isInfinite,
  isZero,
  lengthOf,
  lettersOf,
  mul,
  neg,
  same,
  splitConstant,
  sub,
  substitute,
  valueAt,
} from '../../core/index.js';
import { written } from '../../notation.js';
import { simplify } from '../../simplify/index.js';
import { precededBy, step, stepThrough } from '../../steps.js';
import { writtenIntegral } from '../plans.js';
import { tidyValue } from '../tidy.js';
import { improperEstimate } from './improper.js';
import { bearsOut, preciseValue } from './quadrature.js';

const hasParity = (sign, { f, x, bounds: [a, b] }) =>
  same(neg(a), b) && isZero(expand(sub(substitute(f, x, neg(x)), mul(sign, f))));

/** The halves of an odd function cancel only if each converges, so this asks that one has a numerical value. */
export function oddSymmetry(integral) {
  const { f, x, bounds } = integral;
  const cancels =
    !lettersOf(x, f, ...bounds).length &&
    hasParity(-1, integral) &&
    improperEstimate(f, x, [ZERO, bounds[1]]);
  return cancels && { value: ZERO, steps: [step('integrals.odd', written.integral(f, x, bounds), ZERO)] };
}

export function evenSymmetry(integral, { evaluate }) {
  const { f, x, bounds } = integral;
  const half = hasParity(1, integral) && evaluate(f, [ZERO, bounds[1]]);
  if (!half || half.diverges) return null;
  const [problem, value] = [written.integral(f, x, bounds), tidyValue(mul(2, half.value))];
  const doubled = written.product(2, written.integral(f, x, [ZERO, bounds[1]]));
  return { value, steps: [...half.steps, stepThrough('integrals.even', [problem, doubled, value])] };
}

/** f and its mirror image have the same integral, and their mean may be far simpler than either. */
export function reflection({ f, x, bounds }, { evaluate }) {
  if (bounds.some(isInfinite) || lettersOf(x, f, ...bounds).length) return null;
  const mirror = sub(add(...bounds), x);
  const image = substitute(f, x, mirror);
  const [a, b] = bounds.map((bound) => valueAt(bound));
  const inside = { letters: [x.name], where: (at) => at[x.name] > a && at[x.name] < b };
  const numerical = !agree(f, image, inside) && improperEstimate(f, x, bounds);
  if (!numerical) return null;
  const mean = div(add(f, image), 2);
  const heights = [bounds[0], div(add(...bounds), 2)].map((point) => substitute(mean, x, point));
  const simpler =
    heights.find((height) => height !== UNDEFINED && agree(mean, height, inside)) ?? simplify(mean);
  const found = lengthOf(splitConstant(simpler, x)[1]) < lengthOf(f) && evaluate(simpler, bounds);
  if (!found || found.diverges || !bearsOut(numerical, preciseValue(found.value))) return null;
  const shown = step(
    'integrals.reflection',
    written.integral(f, x, bounds),
    writtenIntegral(simpler, x, bounds),
    {
      x,
      mirror,
    },
  );
  return precededBy([shown], found);
}
