import { gaussLegendre } from './gaussLegendre.js';
import { simpson13, simpson38, trapezoid } from './newtonCotes.js';
import { romberg } from './romberg.js';

export const integrationMethods = [trapezoid, simpson13, simpson38, romberg, gaussLegendre];
