import { LONGEST_JACOBI, rk4Request } from '../../../dev/pdf/requests.js';
import { solve } from '../../../dev/testing/solve.js';
import { worksheetOf } from '../worksheet.js';
import { defaultChoices, isTooLong } from './choices.js';

const sheetOf = ({ method, inputs }) =>
  worksheetOf(solve(method, inputs).run, { language: 'es', decimalSep: ',' });
const RECORD = { title: null, notes: '', createdAt: '2027-03-05T11:00:00Z' };

test('the title is the method and the date, and First and last starts above 200 steps', () => {
  const [atLimit, past] = [200, 201].map((steps) => defaultChoices(RECORD, sheetOf(rk4Request(steps)), 'es'));
  expect(atLimit).toMatchObject({ title: 'Runge-Kutta 4, 5 de marzo de 2027', include: { steps: 'all' } });
  expect(past.include.steps).toBe('ends');
});

test('1,000 iterations export whole, though the method takes a step before them', () => {
  const worksheet = sheetOf(LONGEST_JACOBI);
  expect(worksheet.steps.count).toBeGreaterThan(1000);
  expect(isTooLong(worksheet, { steps: 'all', table: true })).toBe(false);
});
