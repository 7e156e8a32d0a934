import { examples } from '../../content/examples/index.js';
import { toLocal } from '../engine/expression/separator.js';
import { methodById } from '../engine/methods/catalog.js';
import { translatorFor } from './i18n.js';
import { presenters } from './methods/registry.js';

// A method's own wording comes first, then its category's, then the common one.
const nearest =
  (group) =>
  ({ category, id }, key, t) =>
    t([`${category}.${id}.${group}.${key}`, `${category}.${group}.${key}`, `run.${group}.${key}`]);

export const labelOf = nearest('labels');
export const choiceLabelOf = nearest('choices');

/** A method's examples, each with every input in neutral text. The first is one that it solves. */
export function examplesOf({ id, params }) {
  const defaults = Object.fromEntries(params.map((param) => [param.key, param.default]));
  return Object.entries(examples[id]).map(([name, inputs]) => ({ name, inputs: { ...defaults, ...inputs } }));
}

/** What the input screen says about a method: how it works, its labels and its examples. */
export function guideOf(methodId, { language, decimalSep }) {
  const method = methodById(methodId);
  const t = translatorFor(language);
  const own = (key) => t(`${method.category}.${methodId}.${key}`);
  const options = method.params.flatMap((param) => param.options ?? []);
  const comma = decimalSep === ',' ? ';' : ',';
  function previewName(key) {
    const { variables } = method.params.find((param) => param.key === key);
    return `${key === 'exact' ? 'y' : key}(${variables.join(comma)})`;
  }
  return {
    ...Object.fromEntries(
      ['name', 'description', 'idea', 'converges', 'fails'].map((key) => [key, own(key)]),
    ),
    formulas: presenters[methodId].formulas({ t, comma }),
    labels: Object.fromEntries(method.params.map(({ key }) => [key, labelOf(method, key, t)])),
    choiceLabels: Object.fromEntries(options.map((option) => [option, choiceLabelOf(method, option, t)])),
    previewName,
    examples: examplesOf(method).map(({ name, inputs }) => ({
      title: own(`examples.${name}.title`),
      note: own(`examples.${name}.note`),
      inputs: toLocal(inputs, decimalSep),
    })),
  };
}
