import { differentiationMethods } from './differentiation/index.js';
import { integrationMethods } from './integration/index.js';
import { interpolationMethods } from './interpolation/index.js';
import { odeMethods } from './ode/index.js';
import { powerMethod } from './eigen/powerMethod.js';
import { linearSolvers } from './linear/index.js';
import { regressionMethods } from './regression/index.js';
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

export const methods = [
  ...rootFinders,
  ...linearSolvers,
  ...interpolationMethods,
  ...regressionMethods,
  ...differentiationMethods,
  ...integrationMethods,
  ...odeMethods,
  powerMethod,
];

export const methodById = (id) => methods.find((method) => method.id === id);
