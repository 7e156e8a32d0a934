import { readInstalled, writeTextModule } from './files.mjs';
import { inlineSource } from './fontFiles.mjs';

const NEEDED_FONT = /KaTeX_(Main-(Regular|Bold)|Math-\w+|Size\d-Regular|AMS-Regular)\.woff2/;
const EQUATION_NUMBERING = /[^{}]+{[^{}]*counter-[^{}]*}/g;

function inlined(fontFace) {
  const [file] = fontFace.match(NEEDED_FONT) ?? [];
  if (!file) return '';
  return fontFace.replace(/src:[^}]+/, inlineSource(readInstalled(`katex/dist/fonts/${file}`), 'woff2'));
}

export function embedKatex() {
  const css = String(readInstalled('katex/dist/katex.min.css'));
  writeTextModule('katexCss', css.replace(EQUATION_NUMBERING, '').replace(/@font-face{[^}]+}/g, inlined));
  writeTextModule('katexScript', String(readInstalled('katex/dist/katex.min.js')));
}
