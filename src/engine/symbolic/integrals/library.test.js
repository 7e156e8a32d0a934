import { entryOf } from '../../../../dev/testing/symbolic.js';

jest.mock('./search.js', () => ({ integrateByRules: () => null }));

test("where no rule applies, Algebrite's answer is made real on both sides of 0 and shown with its check", () => {
  const { exact, steps } = entryOf('integral', '1/x');
  expect(exact).toBe('ln(abs(x))');
  expect(steps).toMatchObject([{ rule: 'integrals.library', after: '\\frac{1}{x}' }]);
});
