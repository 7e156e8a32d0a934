import { FUNCTIONS } from '../expression/functions.js';
import { attempt } from '../expression/inputError.js';
import { parseEquation } from '../expression/parse.js';
import { someNode } from '../expression/tree.js';

const HAS_A_NAME = /[a-z]{2}/i;

const hasAngle = (tree) =>
  Boolean(tree) && someNode(tree, (node) => node.type === 'call' && 'angle' in FUNCTIONS[node.name]);

function mentionsAngle(text, variables) {
  const { value } = HAS_A_NAME.test(text) ? attempt(() => parseEquation(text, { variables })) : {};
  return hasAngle(value?.left) || hasAngle(value?.right);
}

/** Whether the angle unit matters to any field of these neutral inputs. */
export const usesAngles = (method, inputs) =>
  method.params.some(({ key, variables }) =>
    [inputs[key] ?? ''].flat(2).some((text) => mentionsAngle(text, variables)),
  );
