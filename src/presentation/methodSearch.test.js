import { methods } from '../engine/methods/catalog.js';
import { translatorFor } from './i18n.js';
import { searchMethods } from './methodSearch.js';

const found = (query) => searchMethods(query).map(({ id }) => id);

test.each([
  ['regula falsi', ['false-position']],
  ['muller', ['muller']],
  ['  MÜLLER’s method ', ['muller']],
  ['metodo de la biseccion', ['bisection']],
  ['trazador cubico', ['cubic-spline']],
  ['LU', ['lu-doolittle', 'lu-crout']],
  ['RK-4', ['rk4']],
  ['rungekutta', ['rk4']],
  ['simpson ⅜', ['simpson-38']],
  ['integral', ['trapezoid', 'simpson-13', 'simpson-38', 'romberg', 'gauss-legendre']],
  ['fourier', []],
  ['(*[', []],
])('"%s" finds %j', (query, ids) => expect(found(query)).toEqual(ids));

test('a common word alone still narrows the list', () => {
  expect(found('regla')).toContain('false-position');
  expect(found('regla')).not.toContain('jacobi');
});

test.each(['en', 'es'])('no method drops out while its name is being typed in %s', (language) => {
  const lost = methods.flatMap(({ id, category }) => {
    const name = translatorFor(language)(`${category}.${id}.name`);
    return [...name].map((_, last) => name.slice(0, last + 1)).filter((typed) => !found(typed).includes(id));
  });
  expect(lost).toEqual([]);
});
