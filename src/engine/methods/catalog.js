import { rootFinders } from './roots/index.js';

export const CATEGORIES = [
  'roots',
  'linear',
  'interpolation',
  'regression',
  'differentiation',
  'integration',
  'ode',
  'eigen',
];

export const methods = [...rootFinders];

export const methodById = (id) => methods.find((method) => method.id === id);
