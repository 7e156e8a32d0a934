import algebra from './algebra.json' with { type: 'json' };
import equations from './equations.json' with { type: 'json' };
import integrals from './integrals.json' with { type: 'json' };
import limits from './limits.json' with { type: 'json' };
import sums from './sums.json' with { type: 'json' };

/** The general formula, or formulas, in TeX that a symbolic rule shows above its use. */
export const formulas = { algebra, equations, integrals, limits, sums };
