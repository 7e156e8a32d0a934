import { gaussLegendre } from './gaussLegendre.js';
import { newtonCotes } from './newtonCotes.js';
import { romberg } from './romberg.js';

export const integrationPresenters = {
  trapezoid: newtonCotes('\\frac{h}{2}(f_0+2f_1+2f_2+\\dots+2f_{n-1}+f_n)'),
  'simpson-13': newtonCotes('\\frac{h}{3}(f_0+4f_1+2f_2+\\dots+4f_{n-1}+f_n)'),
  'simpson-38': newtonCotes('\\frac{3h}{8}(f_0+3f_1+3f_2+2f_3+\\dots+3f_{n-1}+f_n)'),
  romberg,
  'gauss-legendre': gaussLegendre,
};
