import algebra from './algebra.json' with { type: 'json' };
import calculator from './calculator.json' with { type: 'json' };
import catalog from './catalog.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import data from './data.json' with { type: 'json' };
import differentiation from './differentiation.json' with { type: 'json' };
import eigen from './eigen.json' with { type: 'json' };
import equations from './equations.json' with { type: 'json' };
import form from './form.json' with { type: 'json' };
import history from './history.json' with { type: 'json' };
import input from './input.json' with { type: 'json' };
import integrals from './integrals.json' with { type: 'json' };
import integration from './integration.json' with { type: 'json' };
import interpolation from './interpolation.json' with { type: 'json' };
import limits from './limits.json' with { type: 'json' };
import linear from './linear.json' with { type: 'json' };
import ode from './ode.json' with { type: 'json' };
import paste from './paste.json' with { type: 'json' };
import pdf from './pdf.json' with { type: 'json' };
import plot from './plot.json' with { type: 'json' };
import regression from './regression.json' with { type: 'json' };
import result from './result.json' with { type: 'json' };
import roots from './roots.json' with { type: 'json' };
import run from './run.json' with { type: 'json' };
import settings from './settings.json' with { type: 'json' };
import speech from './speech.json' with { type: 'json' };
import sums from './sums.json' with { type: 'json' };
import symbolic from './symbolic.json' with { type: 'json' };

export default {
  algebra,
  calculator,
  catalog,
  common,
  data,
  differentiation,
  eigen,
  equations,
  form,
  history,
  input,
  integrals,
  integration,
  interpolation,
  limits,
  linear,
  ode,
  paste,
  pdf,
  plot,
  regression,
  result,
  roots,
  run,
  settings,
  speech,
  sums,
  symbolic,
};
