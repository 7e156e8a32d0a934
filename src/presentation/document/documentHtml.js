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

/** Returns hidden text in every font of `css`. A font loads only when used, and the printer does not wait for it. */
function renderFontPreloader(css) {
  const samples = [...css.matchAll(/@font-face{([^}]*?)src:/g)].map(
    ([, descriptors]) => `<span style="${escapeHtml(descriptors)}">0</span>`,
  );
  return `<div class="fontPreloader">${samples.join('')}</div>`;
}

/** Returns the HTML for the printer: sheets with their own margins, with no script and no external resource. */
export function renderDocumentHtml({ sheets, styles, title, language, paper }) {
  const { width, height } = PAPERS[paper];
  const css = styles.join('');
  return (
    `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">` +
    `<title>${escapeHtml(title)}</title>` +
    `<style>@page{size:${width}pt ${height}pt;margin:0}${css}</style></head>` +
    `<body class="paper" style="${paperStyle(paper)}">${renderFontPreloader(css)}${sheets}</body></html>`
  );
}
