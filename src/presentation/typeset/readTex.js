// Reads the TeX that the app writes, for the places where KaTeX does not run: native text, speech and the
// light markup of very long documents. Gives a list of nodes, each one of
//   { type: 'symbol', role, text }     { type: 'sub' | 'sup', body }     { type: 'group', body, style? }
//   { type: 'fraction', top, bottom, isSmall }  { type: 'root', body, degree? }
import { SYMBOLS } from './texSymbols.js';

const TOKEN =
  /\\(?:text(?:rm|bf|it)?|mathrm|mathbb|operatorname|begin|end){[^{}]*}|{\\,\\times\\,}|\\[a-zA-Z]+|\\[^]|\d+(?:(?:\.|{,})\d+)?|\S/g;
const IGNORED = /^\\((display|text|script)style|(no)?limits|[bB]igg?[lrm]?|middle|allowbreak|math(ord|op))$/;
const STYLED = /^\\(answer|fresh|mathbf|boldsymbol|mathit|mathcal|underline|overline|vec|boxed)$/;
const ACCENTS = { '\\hat': '\u0302', '\\tilde': '\u0303', '\\bar': '\u0304' };
const AWAITS_OPERAND = ['binary', 'sign', 'relation', 'open', 'punctuation', 'operator'];

const symbol = (role, text) => ({ type: 'symbol', role, text });

function argumentOf(tokens) {
  const token = tokens.pop() ?? '{';
  if (token === '{') return listOf(tokens, '}');
  if (!/^\d\d/.test(token)) return [nodeOf(token, tokens)].filter(Boolean);
  tokens.push(token.slice(1));
  return [symbol('number', token[0])];
}

function worded(command, words) {
  if (command === 'begin') return symbol('open', words === 'cases' ? '{' : '[');
  if (command === 'end') return symbol('close', words === 'cases' ? '}' : ']');
  const text = words.replace(/\\[a-zA-Z]+|\\[^]|~/g, (token) => SYMBOLS.get(token)?.text ?? '');
  return symbol(command === 'operatorname' ? 'operator' : 'words', text);
}

const accented = (letters, accent) =>
  symbol(
    'accented',
    letters
      .map(({ text = '' }) => text + accent)
      .join('')
      .normalize(),
  );

function commandOf(token, tokens) {
  switch (token) {
    case '\\frac':
    case '\\dfrac':
    case '\\tfrac':
      return {
        type: 'fraction',
        top: argumentOf(tokens),
        bottom: argumentOf(tokens),
        isSmall: token === '\\tfrac',
      };
    case '\\sqrt': {
      const degree = tokens[tokens.length - 1] === '[' && tokens.pop() ? listOf(tokens, ']') : undefined;
      return { type: 'root', degree, body: argumentOf(tokens) };
    }
    case '\\left':
    case '\\right':
      return symbol(token === '\\left' ? 'open' : 'close', SYMBOLS.get(tokens.pop())?.text ?? '');
    case '\\mathbin':
    case '\\mathrel':
      return { ...argumentOf(tokens)[0], role: token === '\\mathbin' ? 'binary' : 'relation' };
    default: {
      if (IGNORED.test(token)) return null;
      if (ACCENTS[token]) return accented(argumentOf(tokens), ACCENTS[token]);
      if (STYLED.test(token)) return { type: 'group', style: token.slice(1), body: argumentOf(tokens) };
      const [command, words] = token.slice(1).split(/[{}]/);
      return words === undefined ? symbol('unknown', command) : worded(command, words);
    }
  }
}

function nodeOf(token, tokens) {
  if (SYMBOLS.has(token)) return SYMBOLS.get(token);
  if (token === '{') return { type: 'group', body: listOf(tokens, '}') };
  if (token === '^' || token === '_')
    return { type: token === '^' ? 'sup' : 'sub', body: argumentOf(tokens) };
  if (token === "'") return { type: 'sup', body: [SYMBOLS.get('\\prime')] };
  if (token[0] === '{') return symbol('ordinary', '×');
  if (token[0] === '\\') return commandOf(token, tokens);
  if (/^\d/.test(token)) return symbol('number', token.replace('{,}', ','));
  return symbol(/[a-zA-Z]/.test(token) ? 'letter' : 'ordinary', token);
}

// A minus with nothing to its left is a sign, and a bar opens unless its like is open.
function inContext(node, previous, openBars) {
  const awaitsOperand = !previous || AWAITS_OPERAND.includes(previous.role);
  if (node.role === 'binary' && awaitsOperand) return { ...node, role: 'sign' };
  if (node.role !== 'bar') return node;
  const closes = !awaitsOperand && openBars[openBars.length - 1] === node.text;
  if (closes) openBars.pop();
  else openBars.push(node.text);
  return { ...node, role: closes ? 'close' : 'open' };
}

function listOf(tokens, closer) {
  const nodes = [];
  const openBars = [];
  let previous;
  for (let token = tokens.pop(); token !== undefined && token !== closer; token = tokens.pop()) {
    const node = nodeOf(token, tokens);
    if (!node) continue;
    nodes.push(inContext(node, previous, openBars));
    if (node.role !== 'space') previous = nodes[nodes.length - 1];
  }
  return nodes;
}

export const readTex = (tex) => listOf((tex.match(TOKEN) ?? []).reverse());
