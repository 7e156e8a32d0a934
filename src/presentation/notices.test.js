import { double } from '../engine/arithmetic/double.js';
import { morePrecision } from '../engine/run/outcomes.js';
import { wordNotice } from './notices.js';
import { piecesOf } from './richText.js';

const precision = { digits: 6, arithmetic: 'double', rounding: 'round', angleUnit: 'rad' };
const ENGLISH = { precision, language: 'en', decimalSep: '.' };
const outsideDomainOf = (name) => ({ key: 'run.cause.domain', values: { argument: -0.3 }, facts: { name } });

test("a notice's numbers follow the separator", () => {
  expect(wordNotice(outsideDomainOf('ln'), ENGLISH).text).toContain('ln of $-0.3$');
  expect(wordNotice(outsideDomainOf('ln'), { precision, language: 'es', decimalSep: ',' }).text).toContain(
    '$-0{,}3$',
  );
});

test('a fact stays text, whatever it holds', () => {
  const { text } = wordNotice(outsideDomainOf('$\\alpha$'), ENGLISH);
  expect(piecesOf(text).flatMap(({ tex }) => tex ?? [])).toEqual(['-0.3']);
});

test('the hint, the caret and the offer come along', () => {
  const notice = {
    key: 'run.runaway',
    hint: outsideDomainOf('ln'),
    position: 3,
    offer: morePrecision(double),
  };
  expect(wordNotice(notice, ENGLISH)).toMatchObject({
    hint: expect.stringContaining('ln of'),
    position: 3,
    offer: { label: 'Use 32-digit arithmetic', precision: { arithmetic: 'hp32' } },
  });
});
