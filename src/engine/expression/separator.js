import { mapValues } from '../lists.js';

function mapTexts(inputs, change) {
  if (typeof inputs === 'string') return change(inputs);
  if (Array.isArray(inputs))
    return inputs.map(typeof inputs[0] === 'string' ? change : (part) => mapTexts(part, change));
  if (typeof inputs !== 'object' || inputs === null) return inputs;
  return mapValues(inputs, (part) => mapTexts(part, change));
}

/** Rewrites typed text, at any depth, with dots and semicolons, which read the same under either separator. */
export const toNeutral = (inputs, decimalSep) =>
  mapTexts(inputs, (text) =>
    text.includes(',') ? text.replace(/,/g, decimalSep === ',' ? '.' : ';') : text,
  );

// Outside brackets a semicolon parts the equations of a system, under either separator.
function commasInsideBrackets(text) {
  let depth = 0;
  return text.replace(/[()[\]{};]/g, (sign) => {
    if (sign === ';') return depth > 0 ? ',' : sign;
    depth += '([{'.includes(sign) ? 1 : -1;
    return sign;
  });
}

/** Rewrites neutral text as a student with this separator would type it. "5." stays, as "5," is no number. */
export const toLocal = (inputs, decimalSep) =>
  mapTexts(inputs, decimalSep === ',' ? (text) => text.replace(/\.(?=\d)/g, ',') : commasInsideBrackets);
