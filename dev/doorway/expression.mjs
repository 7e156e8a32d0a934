import { arithmeticOf } from '../../src/engine/arithmetic/index.js';
import { attempt, refuse } from '../../src/engine/expression/inputError.js';
import { toTex } from '../../src/engine/expression/toTex.js';
import { readConstant, readFunction } from '../../src/engine/run/fields.js';
import { figureOf } from '../../src/presentation/numbers.js';
import { refusalOf } from './messages.mjs';
import { settingsOf } from './records.mjs';

function evaluated({ evaluate, at = {} }, settings) {
  const ar = arithmeticOf(settings.arithmetic);
  const variables = Object.keys(at).sort();
  const f = readFunction(evaluate, { variables }, { ...settings, ar });
  const point = variables.map((name) => readConstant(at[name], { ...settings, ar }));
  const value = f.at(...point);
  if (!ar.isFinite(value)) refuse('notANumber', { hint: f.whyUndefined(...point) });
  return {
    status: 'ok',
    value: ar.toText(value),
    shown: figureOf(value, settings).plain,
    tex: toTex(f.tree, settings),
  };
}

export function answerExpression(request) {
  const settings = settingsOf(request);
  const { value, error } = attempt(() => evaluated(request, settings));
  return value ?? refusalOf({ evaluate: error }, settings);
}
