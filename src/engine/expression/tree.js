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

/** What is zero where an equation holds. */
export const leftMinusRight = (left, right) => (isNumber(right, '0') ? left : sub(left, right));

const NO_RESULTS = [];

/**
 * Calls `visit(node, resultsOfItsArgs)` from the leaves up. Derivatives share subtrees heavily, so each
 * shared branch is visited once; without that, nested functions would cost exponential time.
 */
export function foldTree(tree, visit) {
  if (!tree.args) return visit(tree, NO_RESULTS);
  const seen = new Map();
  // A loop, because the derivative of a long product is deeper than the call stack.
  for (let frame = { node: tree, results: [], parent: null }; ;) {
    const { node, results, parent } = frame;
    const next = node.args[results.length];
    if (!next) {
      const result = visit(node, results);
      if (!parent) return result;
      seen.set(node, result);
      parent.results.push(result);
      frame = parent;
    } else if (!next.args) results.push(visit(next, NO_RESULTS));
    else if (seen.has(next)) results.push(seen.get(next));
    else frame = { node: next, results: [], parent: frame };
  }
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
