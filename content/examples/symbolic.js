const example = (expression, options = {}) => ({ expression, options });

/** Problems to try for each symbolic operation. Options that are left out keep their defaults. */
export const symbolicExamples = {
  derivative: [
    example('x^3 sin(x)'),
    example('(x+1)/(x^2+1)'),
    example('ln(cos(x))'),
    example('x^x'),
    example('e^(-x^2)', { order: '2' }),
  ],
  integral: [
    example('x e^x'),
    example('1/(x^2-1)'),
    example('sin(x)^2', { bounds: ['0', 'π'] }),
    example('1/(1+x^2)', { bounds: ['0', '∞'] }),
    example('e^(x^2)', { bounds: ['0', '1'] }),
  ],
  limit: [
    example('sin(x)/x'),
    example('(x^2-4)/(x-2)', { point: '2' }),
    example('(1+1/x)^x', { point: '∞' }),
    example('x ln(x)', { side: 'right' }),
  ],
  series: [
    example('e^x'),
    example('cos(x)', { order: '6' }),
    example('ln(x)', { center: '1' }),
    example('1/(1-x)', { order: '5' }),
  ],
  sum: [
    example('1/2^n'),
    example('k^2', { var: 'k', bounds: ['1', 'n'] }),
    example('1/(n(n+1))'),
    example('1/n'),
  ],
  solve: [
    example('x^2-5x+6=0'),
    example('sqrt(x+2)=x'),
    example('2cos(x)=1'),
    example('2^(x+1)=32'),
    example('2x+y=7; x-y=2'),
  ],
  simplify: [
    example('(x^2-1)/(x^2+x)'),
    example('sqrt(12)+sqrt(27)'),
    example('(1-cos(x)^2)/sin(x)'),
    example('ln(6x)-ln(2)'),
  ],
  expand: [example('(x+2)^3'), example('(2x-1)(x+4)'), example('(a-b)^5'), example('sin(x+y)')],
  factor: [example('x^2-x-12'), example('2x^3-18x'), example('x^3-6x^2+11x-6'), example('a^3-8b^3')],
};
