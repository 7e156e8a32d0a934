/** `text` is an unsigned decimal, kept as text so that each arithmetic reads it in full. */
export const number = (text) => ({ type: 'number', text: String(text) });
export const constant = (name) => ({ type: 'constant', name });
export const variable = (name) => ({ type: 'variable', name });
export const add = (left, right) => ({ type: 'add', args: [left, right] });
export const sub = (left, right) => ({ type: 'sub', args: [left, right] });
export const mul = (left, right) => ({ type: 'mul', args: [left, right] });
export const div = (left, right) => ({ type: 'div', args: [left, right] });
export const pow = (base, exponent) => ({ type: 'pow', args: [base, exponent] });
export const neg = (operand) => ({ type: 'neg', args: [operand] });
export const call = (name, ...args) => ({ type: 'call', name, args });

export const signedNumber = (text) => (text[0] === '-' ? neg(number(text.slice(1))) : number(text));

export const isNumber = (tree, text) => tree.type === 'number' && tree.text === text;
export const isEulersNumber = (tree) => tree.type === 'constant' && tree.name === 'e';

const NO_RESULTS = [];

/**
 * Calls `visit(node, resultsOfItsArgs)` from the leaves up. Derivatives share subtrees heavily, so each
 * shared branch is visited once; without that, nested functions would cost exponential time.
 */
export function foldTree(tree, visit) {
  const seen = new Map();
  function fold(node) {
    const { args } = node;
    if (!args) return visit(node, NO_RESULTS);
    if (!seen.has(node)) {
      // Not args.map: Hermes allows only a shallow stack of native calls.
      const results = [];
      for (let index = 0; index < args.length; index++) results[index] = fold(args[index]);
      seen.set(node, visit(node, results));
    }
    return seen.get(node);
  }
  return fold(tree);
}

export const someNode = (tree, test) => foldTree(tree, (node, found) => found.includes(true) || test(node));

/** How many nodes the tree has when written out. */
export const sizeOf = (tree) => foldTree(tree, (_, sizes) => sizes.reduce((total, size) => total + size, 1));

export const replaceVariables = (tree, replace) =>
  foldTree(tree, (node, args) => {
    if (node.args) return { ...node, args };
    return node.type === 'variable' ? replace(node) : node;
  });

export const substitute = (tree, trees) => replaceVariables(tree, (node) => trees[node.name] ?? node);

export function variablesOf(tree) {
  const names = new Set();
  foldTree(tree, (node) => node.type === 'variable' && names.add(node.name));
  return [...names];
}
