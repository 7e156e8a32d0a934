// Writes src/generated: the fonts and scripts that the app's HTML pages carry inside them. Runs after
// `npm install`; run `npm run embed` again after changing a page or anything that it imports.
import { embedKatex } from './embed/katex.mjs';
import { embedLicences } from './embed/licences.mjs';
import { embedPages } from './embed/pages.mjs';
import { embedScriptFonts } from './embed/scriptFonts.mjs';
import { embedSymbolicWorker } from './embed/symbolicWorker.mjs';
import { embedTextFonts } from './embed/textFonts.mjs';

// In order, so that a page can import what an earlier step wrote.
const steps = [embedLicences, embedKatex, embedTextFonts, embedScriptFonts, embedSymbolicWorker, embedPages];

for (const step of steps) await step();
