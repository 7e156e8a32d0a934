// The three kinds of line that steps, problems and guides are made of.

/** Its sides are TeX, joined by "=" unless one starts with a relation of its own. */
export const equation = (...sides) => ({ kind: 'equation', sides });

/** `marks` may hold `name`, `divider`, `markedRows` and `boxed`. */
export const matrixLine = (rows, marks) => ({ kind: 'matrix', rows, ...marks });

export const textLine = (text) => ({ kind: 'text', text });
