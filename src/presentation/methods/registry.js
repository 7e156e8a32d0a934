import { differentiationPresenters } from './differentiation/index.js';
import { integrationPresenters } from './integration/index.js';
import { odePresenters } from './ode/index.js';
import { powerMethod } from './eigen/powerMethod.js';
import { linearPresenters } from './linear/index.js';
import { rootPresenters } from './roots/index.js';

export const presenters = {
  ...rootPresenters,
  ...linearPresenters,
  'power-method': powerMethod,
  ...differentiationPresenters,
  ...integrationPresenters,
  ...odePresenters,
};
