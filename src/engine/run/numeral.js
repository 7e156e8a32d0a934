// A numeral is a number's size as `{ digits, e }`: its digits from the first that is not 0, and that one's power
// of ten. Every number that is shown gets rounded this way, which is several times quicker than with decimal.js.
const ZERO = { digits: '', e: 0 };

/** Reads a finite decimal string such as "-0.0125" or "1.5e+21", and drops its sign. */
export function numeralOf(text) {
  const mark = text.indexOf('e');
  const end = mark < 0 ? text.length : mark;
  let first = 0;
  while (first < end && text[first] < '1') first++;
  if (first === end) return ZERO;
  const point = text.includes('.') ? text.indexOf('.') : end;
  const e = point - first + (mark < 0 ? 0 : Number(text.slice(mark + 1)));
  if (point < first) return { digits: text.slice(first, end), e };
  return { digits: text.slice(first, point) + text.slice(point + 1, end), e: e - 1 };
}

/** Drops what follows a decimal place, which may lie left of the point or of the first digit. */
export const truncatedAt = ({ digits, e }, place) =>
  place + e < 0 ? ZERO : { digits: digits.slice(0, place + e + 1), e };

/** Halves round up. */
export function roundedAt(numeral, place) {
  const { digits, e } = numeral;
  let last = place + e;
  if (digits.charAt(last + 1) < '5') return truncatedAt(numeral, place);
  while (digits.charAt(last) === '9') last--;
  return last < 0
    ? { digits: '1', e: e + 1 }
    : { digits: digits.slice(0, last) + (Number(digits[last]) + 1), e };
}

/** Writes a numeral that has no more than these decimals, with all of them. */
export function withDecimals({ digits, e }, decimals) {
  const units = Math.max(e, 0) + 1;
  const all = (e < 0 ? '0'.repeat(-e) + digits : digits).padEnd(units + decimals, '0');
  return decimals > 0 ? all.slice(0, units) + '.' + all.slice(units) : all;
}
