import { palettes } from './palettes.js';
import { radius, size, space } from './tokens.js';
import { fonts, type } from './typography.js';

/** The palette's colour for each tone of a status or message; its ground is that colour's tint. */
export const TONE_COLORS = { good: 'green', calm: 'blue', warning: 'warning', bad: 'red' };

export const CATEGORY_COLORS = {
  roots: 'accent',
  linear: 'blue',
  interpolation: 'green',
  regression: 'warning',
  differentiation: 'accent',
  integration: 'green',
  ode: 'warning',
  eigen: 'blue',
  symbolic: 'accent',
};

const themeOf = (scheme) => ({ scheme, colors: palettes[scheme], space, radius, size, fonts, type });

export const themes = { light: themeOf('light'), dark: themeOf('dark') };
