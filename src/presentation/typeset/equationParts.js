// Where an equation may break: between its sides, before each outermost + or −, and between bracketed factors.
import { SYMBOLS } from './texSymbols.js';

const TOKEN = /\\(?:left|right)(?![a-zA-Z])\s*(?:\\[a-zA-Z]+|\\?[^])|\\[a-zA-Z]+|\\[^]|[\d.]+|\S/g;
const OPENS = /^({|\\begin$|\\left(?![a-zA-Z]))/;
const CLOSES = /^(}|\\end$|\\right(?![a-zA-Z]))/;
const AWAITS_OPERAND = ['binary', 'relation', 'punctuation', 'operator', 'script'];

function roleOf(token) {
  if (token === '^' || token === '_') return 'script';
  return SYMBOLS.get(token)?.role ?? (OPENS.test(token) ? 'open' : CLOSES.test(token) ? 'close' : 'ordinary');
}

const bringsRelation = (side) =>
  /^\s*\\(overset|stackrel|not|xrightarrow)\b/.test(side) ||
  roleOf(side.match(/\\[a-zA-Z]+|\S/)?.[0]) === 'relation';

/** The sides, each after the first starting with its relation. */
export const relatedSides = (sides) =>
  sides.map((side, index) => (index === 0 || bringsRelation(side) ? side : `=${side}`));

function cutsIn(tex) {
  const cuts = [];
  let depth = 0;
  let isBetweenBars = false;
  let previous = 'relation';
  for (const { 0: token, index } of tex.matchAll(TOKEN)) {
    const role = roleOf(token);
    if (token === '(' && depth === 0 && !isBetweenBars && tex.endsWith(') ', index))
      cuts.push({ index, lead: '' });
    if (role === 'open') depth += 1;
    if (role === 'close') depth -= 1;
    if (depth < 0) return null;
    if (role === 'bar' && depth === 0) isBetweenBars = !isBetweenBars;
    if (depth === 0 && !isBetweenBars) {
      if ((token === '+' || token === '-') && !AWAITS_OPERAND.includes(previous))
        cuts.push({ index, lead: '{}' });
      if (token.endsWith('quad')) cuts.push({ index: index + token.length, lead: '' });
    }
    if (role !== 'space') previous = role;
  }
  return cuts;
}

const cutUp = (tex, cuts) =>
  [{ index: 0, lead: '' }, ...cuts].map(({ index, lead }, i) => lead + tex.slice(index, cuts[i]?.index));

/** A side as pieces of TeX that, set one after another, read and are spaced as the whole. */
export function termsOf(side) {
  const [, relation, outcome] = side.match(/^(=|\\approx\s*|)\\answer{([^]*)}$/) ?? [];
  const cuts = outcome && cutsIn(outcome);
  if (!cuts) return cutUp(side, cutsIn(side) ?? []);
  return cutUp(outcome, cuts).map((term, index) => `${index === 0 ? relation : ''}\\answer{${term}}`);
}
