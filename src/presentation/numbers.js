import { isComplex } from '../engine/arithmetic/complex.js';
import { arithmeticOf } from '../engine/arithmetic/index.js';
import { numberTex } from '../engine/expression/toTex.js';
import { noiseOf, zeroIfNoise } from '../engine/run/roundingNoise.js';
import { lastPlaceOf, shownNumber } from '../engine/run/shownNumber.js';

const NOISE_ULPS = 100;
const TRAILING_ZEROS = /\.0*(?=e|$)|(\.\d*[1-9])0+(?=e|$)/;

const withMinus = (text) => text.replace('-', '−');

function doubtfulCharacters(shown, mantissa, decimals) {
  const digits = Math.max(0, lastPlaceOf(shown) - decimals);
  const passesPoint = mantissa.includes('.') && digits > lastPlaceOf(mantissa);
  return Math.min(mantissa.replace('-', '').length, digits + (passesPoint ? 1 : 0));
}

/** A finite number as it is drawn. Where only `decimals` places are known to hold, the rest is doubtful. */
export function figureOf(value, { precision, decimalSep }, decimals = null, textOf = shownNumber) {
  const shown = textOf(value, precision);
  const [mantissa, exponent] = shown.split('e');
  return {
    mantissa: withMinus(mantissa).replace('.', decimalSep),
    exponent: exponent ? withMinus(exponent) : null,
    doubtful: decimals === null ? 0 : doubtfulCharacters(shown, mantissa, decimals),
    plain: shown.replace('.', decimalSep),
  };
}

/** A finite number as it stands in a formula: with `extra` decimals, and no trailing zeros if it is exact. */
export function operandText(value, precision, extra = 0) {
  const shown = shownNumber(value, { ...precision, digits: precision.digits + extra });
  if (!TRAILING_ZEROS.test(shown)) return shown;
  const ar = arithmeticOf(precision.arithmetic);
  const noise = noiseOf(value, ar, NOISE_ULPS);
  return ar.le(ar.abs(ar.sub(ar.from(shown), value)), noise) ? shown.replace(TRAILING_ZEROS, '$1') : shown;
}

/** Drops the part of a complex number that is only rounding noise beside the other. */
export function withoutSpecks({ re, im }, ar) {
  return { re: zeroIfNoise(re, im, ar, NOISE_ULPS), im: zeroIfNoise(im, re, ar, NOISE_ULPS) };
}

/**
 * The ways to write a run's numbers, real or complex, finite or not.
 * `tex` shows every digit, `brief` drops an exact value's trailing zeros, and `cell` is for tables.
 */
export function numberWriters({ precision, decimalSep }) {
  const ar = arithmeticOf(precision.arithmetic);
  const writer = (textOf) =>
    function write(value) {
      if (isComplex(value)) return complexTex(withoutSpecks(value, ar), write);
      if (ar.isFinite(value)) return numberTex(textOf(value, precision), decimalSep);
      return { 1: '\\infty ', '-1': '-\\infty ' }[ar.sign(value)] ?? '\\text{?}';
    };

  function complexTex({ re, im }, write) {
    if (ar.isZero(im)) return write(re);
    return ar.isZero(re) ? `${write(im)}\\,i` : `${write(re)}${ar.sign(im) < 0 ? '' : '+'}${write(im)}\\,i`;
  }

  const tex = writer(shownNumber);
  function cell(value, { decimals, isBrief } = {}) {
    if (value === null || value === undefined) return null;
    if (isComplex(value)) return ar.isZero(value.im) ? cell(value.re) : `$${tex(value)}$`;
    if (ar.isFinite(value))
      return figureOf(value, { precision, decimalSep }, decimals, isBrief ? operandText : shownNumber);
    return ar.sign(value) ? `$${tex(value)}$` : null;
  }
  return { tex, brief: writer(operandText), cell };
}
