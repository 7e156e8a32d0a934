// node dev/draw-icons.mjs: draws the mark, an iteration spiralling in on its fixed point, into assets/.
import { palettes } from '../src/theme/palettes.js';
import { launchChromium } from './chromium.mjs';

const { light } = palettes;

const spiral = (line, point, drop = 0) => `
  <g transform="translate(0 ${drop})">
    <path d="M-27 27V-17Q-27 -27 -17 -27H17Q27 -27 27 -17V17Q27 27 17 27H-2Q-11 27 -11 18V-4Q-11 -11 -4 -11H8"
      fill="none" stroke="${line}" stroke-width="8.5" stroke-linecap="round" />
    <circle cx="8" cy="8" r="7.5" fill="${point}" />
  </g>`;

const scaled = (factor, drawing) => `<g transform="scale(${factor})">${drawing}</g>`;
const ground = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${light.accent}" />`;
const mark = spiral(light.accentEdge, light.accentEdge, 1.5) + spiral(light.page, palettes.dark.accent, -1.5);

// Android may mask away all but the middle 61% of an adaptive icon, and crops the splash to a circle.
const PICTURES = {
  icon: [1024, ground(0) + mark],
  'adaptive-icon': [1024, scaled(0.66, mark)],
  'monochrome-icon': [1024, scaled(0.66, spiral(light.ink, light.ink))],
  'splash-icon': [1024, scaled(0.72, ground(24) + mark)],
  favicon: [96, ground(24) + scaled(1.1, mark)],
};

const browser = await launchChromium();
for (const [name, [size, drawing]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${drawing}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
