import { DEFAULT_SETTINGS, precisionOf } from '../../src/constants/settings.js';
import { methodById } from '../../src/engine/methods/catalog.js';
import { runMethod } from '../../src/engine/run/runMethod.js';
import { finish } from '../../src/engine/run/tasks.js';

/** Runs a method on typed inputs, under the default settings and any `changes`. Gives `{ run }` or `{ errors }`. */
export function solve(methodId, inputs, changes) {
  const settings = { ...DEFAULT_SETTINGS, ...changes };
  return finish(runMethod(methodById(methodId), inputs, { ...settings, precision: precisionOf(settings) }));
}
