// Each method's idea on a 32 × 32 grid. `shade`, `faint`, `dashed` and `bold` are SVG paths, drawn in that
// order; `dots` and `rings` are centres; `cells` is a matrix of full (#), faint (+) and zero (.) entries.
// prettier-ignore
export const drawings = {
  bisection: { faint: 'M2 16H30M5 29Q20 27 25 3', bold: 'M7 10H4V22H7M25 10H28V22H25M16 11V21' },
  'false-position': { faint: 'M2 17H30M5 27Q26 28 27 5', bold: 'M5 27L27 5', dots: [[5, 27], [27, 5]], rings: [[15, 17]] },
  'fixed-point': { faint: 'M2 30L30 2', bold: 'M4 24V5H27V23H9V11H21V17H16', dots: [[15, 17]] },
  newton: { faint: 'M2 25H30M2 20Q22 21 27 2', dashed: 'M20 14V25', bold: 'M8 25L29 5.5', dots: [[20, 14]], rings: [[8, 25]] },
  secant: { faint: 'M2 25H30M13 30C13 14 17 7 30 8', bold: 'M6 25L26 8', dots: [[14.2, 18], [26, 8]], rings: [[6, 25]] },
  'modified-newton': { faint: 'M2 25H30', bold: 'M4 6Q16 44 28 6', rings: [[16, 25]] },
  muller: { faint: 'M2 24H30', bold: 'M3 21Q15 -11 28 29', dots: [[5.4, 15.3], [13.8, 6.8], [21.5, 13.5]], rings: [[26.2, 24]] },

  gauss: { cells: ['####', '.###', '..##', '...#'] },
  'gauss-jordan': { cells: ['#...', '.#..', '..#.', '...#'] },
  'lu-doolittle': { cells: ['####', '+###', '++##', '+++#'] },
  'lu-crout': { cells: ['#+++', '##++', '###+', '####'] },
  cholesky: { shade: 'M4 10V28H22Z', faint: 'M10 4H28V22Z', dashed: 'M4 4L28 28', bold: 'M4 10V28H22Z' },
  jacobi: { bold: 'M5 7H27M24 4L27 7L24 10M5 16H27M24 13L27 16L24 19M5 25H27M24 22L27 25L24 28', rings: [[6, 7], [6, 16], [6, 25]] },
  'gauss-seidel': { faint: 'M2 19L30 3M14 30L29 2', bold: 'M4 28V18H20.5V8.5H26', dots: [[4, 28]], rings: [[27, 6]] },
  sor: { faint: 'M2 25H30', dashed: 'M5 25Q11 9 17 25', bold: 'M5 25C8 2 23 2 27 21M22.5 17.5L27 21.5L29.8 16', dots: [[5, 25]], rings: [[17, 25]] },

  lagrange: { bold: 'M4 25C12 -16 20 48 28 7', dots: [[4, 25], [10.5, 11], [21.5, 21], [28, 7]] },
  'newton-interpolation': { faint: 'M5 16L16 10.5M5 16L16 21.5M5 27L27 16', bold: 'M5 5L27 16', dots: [[5, 5], [16, 10.5], [27, 16]], rings: [[5, 16], [5, 27], [16, 21.5]] },
  'linear-spline': { bold: 'M4 25L12 9L20 21L28 6', dots: [[4, 25], [12, 9], [20, 21], [28, 6]] },
  'cubic-spline': { faint: 'M4 19V28M12 8V28M20 17V28M28 10V28', bold: 'M4 19Q8 8 12 8C16 8 16 17 20 17Q24 17 28 10', rings: [[4, 19], [12, 8], [20, 17], [28, 10]] },

  'linear-regression': { faint: 'M6 16V24M13 26V18.5M19 6V14M26 17V8.5', bold: 'M3 26L29 6', dots: [[6, 16], [13, 26], [19, 6], [26, 17]] },
  'polynomial-regression': { faint: 'M5 21V13M12 15V22M19 29V22M25 6V15', bold: 'M3 8Q16 38 29 8', dots: [[5, 21], [12, 15], [19, 28.5], [25, 6]] },

  'forward-difference': { faint: 'M3 18Q20 19 28 5', dashed: 'M15 16V26', bold: 'M15 16L28 5M15 26H27M24 23L27 26L24 29', dots: [[28, 5]], rings: [[15, 16]] },
  'backward-difference': { faint: 'M4 18Q12 4 29 5', dashed: 'M17 7V26', bold: 'M4 18L17 7M17 26H5M8 23L5 26L8 29', dots: [[4, 18]], rings: [[17, 7]] },
  'central-difference': { faint: 'M4 18Q12 -1 28 9', dashed: 'M16 6V26', bold: 'M4 18L28 9M5 26H27M8 23L5 26L8 29M24 23L27 26L24 29', dots: [[4, 18], [28, 9]], rings: [[16, 6]] },
  richardson: { faint: 'M2 24H30', bold: 'M3 24C4 1 15 1 16 24C16.5 11 22.5 11 23 24C23.5 18 27 18 27.5 24', dots: [[28, 24]] },

  trapezoid: { shade: 'M4 27V18L16 7L28 13V27Z', bold: 'M4 27V18L16 7L28 13V27ZM16 7V27' },
  'simpson-13': { shade: 'M4 28V18Q16 -4 28 18V28Z', faint: 'M4 18V28H28V18M16 7V28', bold: 'M4 18Q16 -4 28 18', dots: [[4, 18], [16, 7], [28, 18]] },
  'simpson-38': { shade: 'M4 28V17C12 -8 20 30 28 7V28Z', faint: 'M4 17V28H28V7M12 8V28M20 14V28', bold: 'M4 17C12 -8 20 30 28 7', dots: [[4, 17], [12, 8.4], [20, 14.3], [28, 7]] },
  romberg: { cells: ['+   ', '++  ', '+++ ', '+++#'] },
  'gauss-legendre': { shade: 'M2 27V20Q16 -6 30 20V27Z', faint: 'M2 27H30', bold: 'M6 13.6V27M16 7V27M26 13.6V27', rings: [[6, 13.6], [16, 7], [26, 13.6]] },

  euler: { faint: 'M4 27Q17 24 20 3', bold: 'M4 27L14 25L22 18L28 7', dots: [[4, 27], [14, 25], [22, 18], [28, 7]] },
  heun: { shade: 'M5 26L27 24L20 4Z', faint: 'M27 24L5 26L20 4', bold: 'M5 26L26 12.5', dots: [[5, 26]], rings: [[26, 12.5]] },
  rk4: { faint: 'M5 26Q19 22 27 6', bold: 'M2 27L9 25M12 15L19 10.5M16 26L23 21.5M25 10L29 2.5', dots: [[5.5, 26], [15.5, 12.8], [19.5, 23.8], [27, 6.2]] },
  'taylor-2': { shade: 'M5 26Q20 23 27 6V21.5Z', faint: 'M5 26L29 21', bold: 'M5 26Q20 23 27 6', dots: [[5, 26]], rings: [[27, 6]] },

  'power-method': { faint: 'M5 27H19M5 27L24 21M5 27L26 14.5', bold: 'M5 27L25 5M18 5.5L25 5V12', dots: [[5, 27]] },
};
