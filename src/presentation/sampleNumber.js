import { precisionOf } from '../constants/settings.js';
import { arithmeticOf } from '../engine/arithmetic/index.js';
import { evaluate } from '../engine/expression/compile.js';
import { parseExpression } from '../engine/expression/parse.js';
import { figureOf } from './numbers.js';

// An angle whose seventh decimal rounds up in both units, so that every setting changes how it reads.
const SAMPLE = 'arctan(2)';

export const SAMPLE_TEX = `\\${SAMPLE}`;

export function sampleFigure(settings) {
  const { arithmetic, angleUnit, decimalSep } = settings;
  const value = evaluate(parseExpression(SAMPLE), { ar: arithmeticOf(arithmetic), angleUnit });
  return figureOf(value, { precision: precisionOf(settings), decimalSep });
}
