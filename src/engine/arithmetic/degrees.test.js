import { inDegrees } from './degrees.js';
import { ARITHMETICS, arithmeticOf } from './index.js';

describe.each(ARITHMETICS)('degrees in %s', (name) => {
  const ar = inDegrees(arithmeticOf(name));
  const expectClose = (value, exact) =>
    expect(Math.abs(ar.toNumber(ar.div(ar.sub(value, exact), exact)))).toBeLessThan(
      3 * ar.toNumber(ar.epsilon),
    );

  test.each([
    ['sin', 180, '0'],
    ['sin', -450, '-1'],
    ['cos', 90, '0'],
    ['cos', 3600180, '-1'],
    ['tan', -180, '0'],
  ])('%s %d° is exactly %s', (operation, angle, expected) => {
    expect(ar.toText(ar[operation](ar.from(angle)))).toBe(expected);
  });

  test.each([
    ['sin', 30, 0.5],
    ['sin', 210, -0.5],
    ['cos', -120, -0.5],
    ['tan', 135, -1],
    ['asin', 0.5, 30],
    ['acos', -1, 180],
    ['atan', -1, -45],
  ])('%s of %d is %d', (operation, value, expected) => {
    expectClose(ar[operation](ar.from(value)), ar.from(expected));
  });

  test('huge angles lose their full turns exactly', () => {
    expectClose(ar.sin(ar.from('1e22')), ar.sin(ar.from(280)));
    expectClose(ar.cos(ar.from('-1.5e300')), ar.from(-0.5));
  });

  test('tan 90° and the sine of infinity are undefined', () => {
    expect([ar.tan(ar.from(90)), ar.sin(ar.from(Infinity))].map(ar.isFinite)).toEqual([false, false]);
  });
});
