import differentiation from './differentiation.json' with { type: 'json' };
import integration from './integration.json' with { type: 'json' };
import interpolation from './interpolation.json' with { type: 'json' };
import ode from './ode.json' with { type: 'json' };
import eigen from './eigen.json' with { type: 'json' };
import linear from './linear.json' with { type: 'json' };
import regression from './regression.json' with { type: 'json' };
import roots from './roots.json' with { type: 'json' };

/** Each method's examples by name, as neutral text. Their titles and notes are in the locales. */
export const examples = {
  ...roots,
  ...linear,
  ...eigen,
  ...interpolation,
  ...regression,
  ...differentiation,
  ...integration,
  ...ode,
};
