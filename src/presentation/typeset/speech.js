// Mathematics in words, for screen readers. It reads its own locale files, because it also runs inside the
// HTML pages, which carry no other wording.
import en from '../../../content/locales/en/speech.json' with { type: 'json' };
import es from '../../../content/locales/es/speech.json' with { type: 'json' };
import { piecesOf } from '../richText.js';
import { relatedSides } from './equationParts.js';
import { isOneFactor } from './inOneLine.js';
import { readTex } from './readTex.js';

const WORDS = { en, es };

const tidied = (speech) =>
  speech
    .replace(/\s+/g, ' ')
    .replace(/ ([,;])/g, '$1')
    .trim();

const closedBy = (ending, nodes, words) =>
  `${said(nodes, words)} ${isOneFactor(nodes) ? '' : `, ${ending},`}`;

function saidNode(node, words) {
  switch (node.type) {
    case 'symbol':
      return words.brackets[node.role]?.[node.text] ?? words.symbols[node.text] ?? node.text;
    case 'sub':
      return `${words.sub} ${said(node.body, words)}`;
    case 'sup':
      return (
        (node.body.length === 1 && words.powers[node.body[0].text]) ||
        `${node.body[0]?.text === '(' ? words.sup : words.power} ${closedBy(words.endPower, node.body, words)}`
      );
    case 'fraction': {
      const quotient = `${said(node.top, words)} ${words.over} ${said(node.bottom, words)}`;
      const isShort = isOneFactor(node.top) && isOneFactor(node.bottom);
      return isShort ? quotient : `${words.fraction} ${quotient}, ${words.endFraction},`;
    }
    case 'root': {
      const name = node.degree ? `${words.root} ${said(node.degree, words)}` : words.squareRoot;
      return `${name} ${words.of} ${closedBy(words.endRoot, node.body, words)}`;
    }
    default:
      return said(node.body, words);
  }
}

function said(nodes, words) {
  let speech = '';
  let takesBounds = false;
  for (const node of nodes) {
    const bound = takesBounds && words.bounds[node.type];
    speech += bound ? ` ${bound} ${said(node.body, words)}` : ` ${saidNode(node, words)}`;
    takesBounds = Boolean(bound) || (node.role === 'operator' && node.text.length === 1);
  }
  return speech;
}

const spokenTex = (tex, language) => tidied(said(readTex(tex), WORDS[language])).replace(/,$/, '');

export const spokenRich = (rich, language) =>
  piecesOf(rich)
    .map(({ text, tex }) => text ?? spokenTex(tex, language))
    .join('');

export function spokenCell(cell, language) {
  if (cell === null) return WORDS[language].noValue;
  if (typeof cell === 'string') return spokenRich(cell, language);
  const { symbols, power } = WORDS[language];
  const scale = cell.exponent === null ? '' : ` ${symbols['×']} 10 ${power} ${cell.exponent}`;
  return tidied(`${cell.mantissa}${scale}`.replace(/−/g, ` ${symbols['−']} `));
}

export function spokenLine(line, language) {
  if (line.kind === 'text') return spokenRich(line.text, language);
  if (line.kind === 'equation') return spokenTex(relatedSides(line.sides).join(' '), language);
  const { matrix, row } = WORDS[language];
  const rows = line.rows.map(
    (cells, index) => `${row} ${index + 1}: ${cells.map((cell) => spokenCell(cell, language)).join('; ')}`,
  );
  return [tidied(`${matrix} ${spokenTex(line.name ?? '', language)}`), ...rows].join('. ');
}
