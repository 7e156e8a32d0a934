import Algebrite from 'algebrite';
import { entryOf } from '../../../../dev/testing/symbolic.js';

// With the search disabled, every expression reaches the Algebrite fallback.
jest.mock('../simplify/search.js', () => ({ simplifyWithSteps: (value) => ({ value, steps: [] }) }));

afterEach(() => jest.restoreAllMocks());

test('Algebrite simplifies an expression that does not depend on its variable', () => {
  const entry = entryOf('simplify', 'sin(x)^2 + cos(x)^2');
  expect(entry).toMatchObject({ exact: '1', steps: [{ rule: 'algebra.library' }] });
});

test('Algebrite is not called for an expression that depends on all its variables', () => {
  const runSpy = jest.spyOn(Algebrite, 'run');
  const { steps } = entryOf('simplify', 'cos(2x)/(1 - x) - x^3/(x^2 + 1)^3');
  expect(steps).toMatchObject([{ rule: 'algebra.already-simple' }]);
  expect(runSpy).not.toHaveBeenCalled();
});
