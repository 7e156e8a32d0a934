import { palettes } from '../../theme/palettes.js';
import { escapeHtml } from '../typeset/escapeHtml.js';
import { MARGINS, PAPERS, textAreaOf } from './paper.js';

/** The values that document.css needs: the light colours, whatever the theme, and the paper's measures. */
export function paperStyle(paper) {
  const text = textAreaOf(paper);
  const values = {
    ...palettes.light,
    paperWidth: `${PAPERS[paper].width}pt`,
    paperHeight: `${PAPERS[paper].height}pt`,
    topMargin: `${MARGINS.top}pt`,
    sideMargin: `${MARGINS.side}pt`,
    textWidth: `${text.width}px`,
    textHeight: `${text.height}px`,
  };
  return Object.entries(values)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');
}

/** What the printer gets: finished sheets that carry their own margins, with no script and nothing to fetch. */
export function documentHtml({ sheets, styles, title, language, paper }) {
  const { width, height } = PAPERS[paper];
  return (
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">` +
    `<title>${escapeHtml(title)}</title>` +
    `<style>@page{size:${width}pt ${height}pt;margin:0}${styles.join('')}</style></head>` +
    `<body class="paper" style="${paperStyle(paper)}">${sheets}</body></html>`
  );
}
