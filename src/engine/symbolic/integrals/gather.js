import {
  ONE,
  add,
  asPower,
  div,
  expand,
  factorsOf,
  has,
  isAlgebraic,
  isExponential,
  isOne,
  isProduct,
  isRadical,
  isReciprocal,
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
  const staysInside = (base) =>
    isSum(base) && !factorsOf(common).some((factor) => same(asPower(factor)[0], base));
  const powers = ({ factors }, test) => factors.filter(([base]) => test(base)).map((power) => pow(...power));
  return mul(
    common,
    div(top.coefficient, bottom.coefficient),
    ...powers(top, (base) => !staysInside(base)),
    expand(mul(...powers(top, staysInside))),
    ...bottom.factors.map(([base, count]) => pow(base, -count)),
  );
}

function lowestPower(radicand, terms) {
  const powers = terms.map((term) => factorsOf(term).find((factor) => same(asPower(factor)[0], radicand)));
  return powers.every(Boolean) ? powers.sort((a, b) => signOf(sub(asPower(a)[1], asPower(b)[1])))[0] : ONE;
}

/** What a term may have in common with others: exponentials or else functions, a radicand, a denominator. */
function traitsOf(term, x) {
  const isCompoundRoot = (part) => isRadical(part, x) && part.args[0].args.length > 1;
  const functions = factorsOf(term).filter((factor) => !isAlgebraic(factor, x));
  const exponentials = functions.filter((factor) => isExponential(factor, x));
  const shared = functions.some(isCompoundRoot)
    ? ONE
    : mul(...(exponentials.length ? exponentials : functions));
  const radicand = partsOf(div(term, shared), isCompoundRoot).at(-1)?.args[0];
  if (radicand || !isOne(shared)) return { shared, radicand };
  return { shared: mul(...factorsOf(term).filter((factor) => has(factor, x) && isReciprocal(factor))) };
}

/** Gathers the terms that have their traits in common, wherever that is no longer. */
export function gathered(sum, x) {
  const groups = new Map();
  for (const term of termsOf(sum)) {
    const traits = traitsOf(term, x);
    const id = `${traits.shared.key} ${traits.radicand?.key}`;
    groups.set(id, { ...traits, terms: [...(groups.get(id)?.terms ?? []), term] });
  }
  const parts = [...groups.values()].map(({ shared, radicand, terms }) => {
    if (!radicand && (terms.length < 2 || isOne(shared))) return add(...terms);
    const common = mul(shared, radicand ? lowestPower(radicand, terms) : 1);
    return shortest(withCommonFactor(terms, common), add(...terms));
  });
  return add(...parts);
}
