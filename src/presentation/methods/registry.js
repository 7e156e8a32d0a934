import { differentiationPresenters } from './differentiation/index.js';
import { integrationPresenters } from './integration/index.js';
import { interpolationPresenters } from './interpolation/index.js';
import { odePresenters } from './ode/index.js';
import { powerMethod } from './eigen/powerMethod.js';
import { linearPresenters } from './linear/index.js';
import { regressionPresenters } from './regression/index.js';
import { rootPresenters } from './roots/index.js';

export const presenters = {
  ...rootPresenters,
  ...linearPresenters,
  'power-method': powerMethod,
  ...interpolationPresenters,
  ...regressionPresenters,
  ...differentiationPresenters,
  ...integrationPresenters,
  ...odePresenters,
};
