import { twoPoint } from './differences.js';
import { richardson } from './richardson.js';

export const differentiationPresenters = {
  'forward-difference': twoPoint('\\frac{f(x_0+h)-f(x_0)}{h}'),
  'backward-difference': twoPoint('\\frac{f(x_0)-f(x_0-h)}{h}'),
  'central-difference': twoPoint('\\frac{f(x_0+h)-f(x_0-h)}{2h}'),
  richardson,
};
