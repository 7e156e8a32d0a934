import {
  ONE,
  add,
  asPower,
  div,
  expand,
  factorsOf,
  isOne,
  isProduct,
  isSum,
  mul,
  partsOf,
  pow,
  same,
  signOf,
  sub,
  termsOf,
} from '../core/index.js';
import { factorList, lowestTerms } from '../polynomials/index.js';
import { shortest } from '../simplify/index.js';
import { isAlgebraic, isExponential, isRadical } from './shapes.js';

/** Multiplies out products, but not powers such as (x² + 1)⁶. */
export function distributed(e) {
  if (isSum(e)) return add(...e.args.map(distributed));
  const sum = isProduct(e) && e.args.find(isSum);
  if (!sum) return e;
  const others = e.args.filter((factor) => factor !== sum);
  return add(...sum.args.map((term) => distributed(mul(term, ...others))));
}

/** The terms as `common` times one fraction, with only their common factor taken out of its numerator. */
function withCommonFactor(terms, common) {
  const [top, bottom] = lowestTerms(add(...terms.map((term) => div(term, common)))).map(factorList);
  const powers = ({ factors }, test) => factors.filter(([base]) => test(base)).map((power) => pow(...power));
  return mul(
    common,
    div(top.coefficient, bottom.coefficient),
    ...powers(top, (base) => !isSum(base)),
    expand(mul(...powers(top, isSum))),
    ...bottom.factors.map(([base, count]) => pow(base, -count)),
  );
}

function lowestPower(radicand, terms) {
  const powers = terms.map((term) => factorsOf(term).find((factor) => same(asPower(factor)[0], radicand)));
  return powers.every(Boolean) ? powers.sort((a, b) => signOf(sub(asPower(a)[1], asPower(b)[1])))[0] : ONE;
}

/** Gathers the terms that share an exponential, a function or a root, wherever that is no longer. */
export function gathered(sum, x) {
  const isRoot = (part) => isRadical(part, x) && part.args[0].args.length > 1;
  const groups = new Map();
  for (const term of termsOf(sum)) {
    const [root] = partsOf(term, isRoot).slice(-1);
    const isLone = root && factorsOf(term).includes(root) && !isAlgebraic(root, x);
    const outside = isLone ? [] : factorsOf(term).filter((factor) => !isAlgebraic(factor, x));
    const exponentials = outside.filter((factor) => isExponential(factor, x));
    const shared = mul(...(exponentials.length ? exponentials : outside));
    const radicand = partsOf(div(term, shared), isRoot).at(-1)?.args[0];
    const id = `${shared.key} ${radicand?.key}`;
    groups.set(id, { shared, radicand, terms: [...(groups.get(id)?.terms ?? []), term] });
  }
  const parts = [...groups.values()].map(({ shared, radicand, terms }) => {
    if (terms.length < 2 || (isOne(shared) && !radicand)) return add(...terms);
    return shortest(
      withCommonFactor(terms, mul(shared, radicand ? lowestPower(radicand, terms) : 1)),
      add(...terms),
    );
  });
  return add(...parts);
}
