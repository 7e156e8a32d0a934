import { DEFAULT_SETTINGS, precisionOf } from '../../src/constants/settings.js';
import { methodById } from '../../src/engine/methods/catalog.js';
import { runMethod } from '../../src/engine/run/runMethod.js';
import { finish } from '../../src/engine/run/tasks.js';
import { solveSymbolic } from '../../src/engine/symbolic/solveSymbolic.js';

/** A request's settings over the defaults, with the `precision` that they make. */
export function settingsOf(request) {
  const settings = { ...DEFAULT_SETTINGS, ...request.settings };
  return { ...settings, precision: precisionOf(settings) };
}

function unsaved(kind, work) {
  const now = new Date().toISOString();
  return { ...work, id: 'unsaved', kind, title: null, notes: '', createdAt: now, updatedAt: now };
}

function runRecordOf(request) {
  const method = methodById(request.method);
  if (!method) throw new Error(`There is no method '${request.method}'`);
  const { run, errors } = finish(runMethod(method, request.inputs ?? {}, settingsOf(request)));
  return errors ? { errors } : { record: unsaved('run', run) };
}

function symbolicRecordOf(request) {
  const { errors, ...entry } = solveSymbolic(request, settingsOf(request));
  return errors ? { errors } : { record: unsaved('symbolic', entry) };
}

/** What Solve would open for a request: `{ record }`, or `{ errors }` with a notice for each faulty field. */
export const recordOf = (request) =>
  'operation' in request ? symbolicRecordOf(request) : runRecordOf(request);
