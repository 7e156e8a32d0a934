// Complete factoring of polynomials with whole coefficients.
import { TooLarge, isInteger, spend, sqrt } from '../core/index.js';
import { magnitude } from '../core/integers.js';
import { cyclotomicFactors } from './cyclotomic.js';
import { factorModulo, polynomialsModulo, primeAbove } from './modular.js';
import { fromMonomials, monomialsOf, ringOf } from './monomials.js';
import { leading } from './rings.js';

const HIGHEST_DEGREE = 80;
// All the subsets of the pieces may have to be tried, so another prime is worth a look when there are more.
const FEW_PIECES = 12;

const total = (numbers) => numbers.reduce((a, b) => a + b);

function* subsets(items, size, start = 0) {
  if (size === 0) yield [];
  else {
    for (let index = start; index + size <= items.length; index++)
      for (const rest of subsets(items, size - 1, index + 1)) yield [index, ...rest];
  }
}

/** Finds the true factors of p among the products of its `pieces` in some image, which `lift` brings back. */
function recombine(ring, p, pieces, lift, size = 1) {
  if (2 * size > pieces.length) return [p];
  for (const chosen of subsets(pieces, size)) {
    spend(50);
    const factor = ring.primitive(lift(chosen.map((index) => pieces[index])));
    const rest = ring.quotient(p, factor);
    if (!rest) continue;
    const others = pieces.filter((_, index) => !chosen.includes(index));
    return [factor, ...recombine(ring, rest, others, lift, size)];
  }
  return recombine(ring, p, pieces, lift, size + 1);
}

const slopeOf = (p, count) =>
  fromMonomials(
    monomialsOf(p.slice(1)).map(({ coefficient, powers }) => ({
      coefficient: coefficient * BigInt(powers[0] + 1),
      powers,
    })),
    count,
  );

function splitQuadratic(p) {
  const [c, b, a] = p;
  const root = sqrt(b * b - 4n * a * c);
  return isInteger(root)
    ? [b - root.n, b + root.n].map((shift) => ringOf(1).primitive([shift, 2n * a]))
    : [p];
}

// One prime beyond Mignotte's bound on the coefficients of any factor makes lifting needless.
function splitUnivariate(p, bound = (leading(p) * total(p.map(magnitude))) << BigInt(p.length), tries = 3) {
  if (p.length > HIGHEST_DEGREE + 1) throw new TooLarge();
  const prime = primeAbove(bound);
  const field = polynomialsModulo(prime);
  const reduced = (q) => field.trimmed(q.map((c) => ((c % prime) + prime) % prime));
  if (field.gcd(reduced(p), reduced(slopeOf(p, 1))).length > 1) return splitUnivariate(p, prime, tries);
  const pieces = factorModulo(field.primitive(reduced(p)), prime);
  if (pieces.length > FEW_PIECES && tries > 1) return splitUnivariate(p, prime, tries - 1);
  const lift = (chosen) =>
    chosen.reduce(field.mul, [leading(p)]).map((c) => (2n * c > prime ? c - prime : c));
  return recombine(ringOf(1), p, pieces, lift);
}

const mapPowers = (p, count, change) =>
  fromMonomials(
    monomialsOf(p).map(({ coefficient, powers }) => ({ coefficient, powers: change(powers) })),
    count,
  );
const degreesOf = (p) => monomialsOf(p).map(({ powers }) => total(powers));

// When all terms have one degree, the last variable can be set to 1 and put back afterwards.
function splitHomogeneous(p, count) {
  const flat = mapPowers(p, count - 1, (powers) => powers.slice(0, -1));
  return irreducibles(flat, count - 1).map((factor) => {
    const degree = Math.max(...degreesOf(factor));
    return mapPowers(factor, count, (powers) => [...powers, degree - total(powers)]);
  });
}

// Kronecker's substitution: the powers of all variables become the digits of one power.
function splitMultivariate(p, count) {
  const monomials = monomialsOf(p);
  const radices = monomials[0].powers.map(
    (_, place) => 1 + Math.max(...monomials.map(({ powers }) => powers[place])),
  );
  const weights = radices.map((_, place) => radices.slice(0, place).reduce((a, b) => a * b, 1));
  spend(leading(weights) * leading(radices));
  const image = mapPowers(p, 1, (powers) => [total(powers.map((power, place) => power * weights[place]))]);
  const digitsOf = ([power]) => weights.map((weight, place) => Math.floor(power / weight) % radices[place]);
  const lift = (pieces) => mapPowers(pieces.reduce(ringOf(1).mul), count, digitsOf);
  return recombine(ringOf(count), p, irreducibles(image, 1), lift);
}

// Any factors would still show after numbers are put in for all the variables but the first.
function isPlainlyIrreducible(p) {
  return [2, 5].some((start) => {
    const valueOf = ({ coefficient, powers }) =>
      powers.reduce((value, power, place) => value * BigInt(start + place) ** BigInt(power), coefficient);
    const image = p.map((inner) => total([0n, ...monomialsOf(inner).map(valueOf)]));
    return leading(image) !== 0n && irreducibles(image, 1).length === 1;
  });
}

function splitPrimitive(p, count) {
  const ring = ringOf(count);
  const { zero, one, isZero } = ring.coefficients;
  if (p.length <= 2) return p.length === 2 ? [p] : [];
  if (isZero(p[0])) return [[zero, one], ...splitPrimitive(p.slice(1), count)];
  if (count === 1 && p.length === 3) return splitQuadratic(p);
  if (count > 1 && isPlainlyIrreducible(p)) return [p];
  const repeated = ring.primitive(ring.gcd(p, slopeOf(p, count)));
  if (repeated.length > 1)
    return [ring.quotient(p, repeated), repeated].flatMap((part) => splitPrimitive(part, count));
  if (count === 1) return cyclotomicFactors(p) ?? splitUnivariate(p);
  return new Set(degreesOf(p)).size === 1 ? splitHomogeneous(p, count) : splitMultivariate(p, count);
}

/** The non-constant irreducible factors, with repeats, of a non-zero polynomial in `count` variables. */
export function irreducibles(p, count) {
  if (count === 0) return [];
  const ring = ringOf(count);
  const ofContent = irreducibles(ring.content(p), count - 1).map((factor) => [factor]);
  return [...ofContent, ...splitPrimitive(ring.primitive(p), count)];
}
