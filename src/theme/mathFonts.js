import roman from 'katex/dist/fonts/KaTeX_Main-Regular.ttf';
import italic from 'katex/dist/fonts/KaTeX_Math-Italic.ttf';
import italicHigh from '../generated/fonts/math-italic-high.ttf';
import italicLowered from '../generated/fonts/math-italic-lowered.ttf';
import italicRaised from '../generated/fonts/math-italic-raised.ttf';
import romanHigh from '../generated/fonts/math-roman-high.ttf';
import romanLowered from '../generated/fonts/math-roman-lowered.ttf';
import romanRaised from '../generated/fonts/math-roman-raised.ttf';
import { mathFamily } from './mathTypography.js';

export const mathFontFiles = {
  [mathFamily('roman', 'base')]: roman,
  [mathFamily('roman', 'lowered')]: romanLowered,
  [mathFamily('roman', 'raised')]: romanRaised,
  [mathFamily('roman', 'high')]: romanHigh,
  [mathFamily('italic', 'base')]: italic,
  [mathFamily('italic', 'lowered')]: italicLowered,
  [mathFamily('italic', 'raised')]: italicRaised,
  [mathFamily('italic', 'high')]: italicHigh,
};
