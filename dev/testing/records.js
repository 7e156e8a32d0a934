import { methodById } from '../../src/engine/methods/catalog.js';
import { examplesOf } from '../../src/presentation/methodGuide.js';
import { solve } from './solve.js';

/** Work as a record whose id and date follow from its number: a higher one is an hour newer. */
export function numbered(number, work) {
  const createdAt = new Date(Date.UTC(2026, 8, 1, number)).toISOString();
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return {
    ...work,
    id,
    kind: work.methodId ? 'run' : 'symbolic',
    title: null,
    notes: '',
    createdAt,
    updatedAt: createdAt,
  };
}

/** A run of a method's first example, with any of its inputs or the settings changed. */
export function exampleRun(methodId, inputs, settings) {
  const [example] = examplesOf(methodById(methodId));
  return solve(methodId, { ...example.inputs, ...inputs }, settings).run;
}
