import { SCRIPT_SHIFTS } from '../../theme/mathTypography.js';
import { piecesOf } from '../richText.js';
import { spacesAround, unstacked } from './inOneLine.js';
import { readTex } from './readTex.js';
import { FIXED_SPACE } from './texSymbols.js';

const LONGEST_UNBROKEN = 14;

const place = (level, scale) => ({ level, scale, rise: (SCRIPT_SHIFTS[level] ?? 0) * scale });

// KaTeX's letters are smaller than the text font's, so mathematics is set a little larger.
const WORDS = place('base', 1);
const BASE = place('base', 1.15);
const SCRIPTS = {
  base: { sub: place('lowered', 0.82), sup: place('raised', 0.82) },
  lowered: { sub: place('lowered', 0.64), sup: place('base', 0.64) },
  raised: { sub: place('raised', 0.6), sup: place('high', 0.62) },
  high: { sub: place('high', 0.52), sup: place('high', 0.62) },
};

function append(runs, text, face, { level, scale, rise }) {
  if (!text) return;
  const last = runs[runs.length - 1];
  if (last?.face === face && last.level === level && last.scale === scale) last.text += text;
  else runs.push({ text, face, level, scale, rise });
}

function appendScript(runs, { type, body }, at) {
  const isOutOfLevels = at.level === 'high' && type === 'sup';
  if (isOutOfLevels) append(runs, '^(', 'roman', at);
  appendNodes(runs, body, SCRIPTS[at.level][type]);
  if (isOutOfLevels) append(runs, ')', 'roman', at);
}

function appendSymbol(runs, { role, text }, at) {
  // KaTeX builds these from parts that it lifts into place. The text font has them whole.
  if (role === 'radical' || role === 'accented') append(runs, text, 'text', at === BASE ? WORDS : at);
  else append(runs, text, role === 'letter' ? 'italic' : 'roman', at);
}

function appendNodes(runs, nodes, at) {
  for (let index = 0; index < nodes.length; index += 1) {
    const node = nodes[index];
    const [before, after] = at === BASE ? spacesAround(nodes, index) : [];
    append(runs, before, 'roman', at);
    if (node.type === 'symbol') appendSymbol(runs, node, at);
    else if (node.type === 'sub' || node.type === 'sup') appendScript(runs, node, at);
    else appendNodes(runs, node.type === 'group' ? node.body : unstacked(nodes, index), at);
    append(runs, after, 'roman', at);
  }
}

/** A short formula, such as x = 2, is not broken across lines. */
function formulaRuns(tex) {
  const runs = [];
  appendNodes(runs, readTex(tex), BASE);
  if (runs.reduce((sum, { text }) => sum + text.length, 0) <= LONGEST_UNBROKEN)
    for (const run of runs) run.text = run.text.replace(/ /g, FIXED_SPACE);
  return runs;
}

/**
 * Rich text as runs of one font each: `{ text, face: 'text' | 'roman' | 'italic', level, scale, rise }`.
 * `scale` is the run's size and `rise` its height above the baseline, both in ems of the surrounding text.
 */
export function runsOf(rich) {
  const runs = [];
  for (const { text, tex } of piecesOf(rich)) {
    if (tex) runs.push(...formulaRuns(tex));
    else append(runs, text, 'text', WORDS);
  }
  return runs;
}

/** About how many characters of full size the rich text takes on one line. */
export const lengthOf = (rich) =>
  runsOf(rich).reduce((sum, { text, scale }) => sum + text.length * Math.min(scale, 1), 0);
