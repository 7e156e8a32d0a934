import { differentiationPresenters } from './differentiation/index.js';
import { integrationPresenters } from './integration/index.js';
import { odePresenters } from './ode/index.js';
import { rootPresenters } from './roots/index.js';

export const presenters = {
  ...rootPresenters,
  ...differentiationPresenters,
  ...integrationPresenters,
  ...odePresenters,
};
