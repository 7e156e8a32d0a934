// A polynomial is the list of its coefficients, constant first.

/** u + scale·v, where `v` may be the shorter. */
export const plusMultiple = (u, scale, v, ar) =>
  u.map((entry, i) => (i < v.length ? ar.add(entry, ar.mul(scale, v[i])) : entry));

/** p(x)·(x − root) */
export const timesFactor = (p, root, ar) => plusMultiple([ar.zero, ...p], ar.neg(root), p, ar);

export const withRoots = (roots, ar) => roots.reduce((p, root) => timesFactor(p, root, ar), [ar.one]);

export const horner = (p, x, ar) =>
  p.reduceRight((inner, coefficient) => ar.add(coefficient, ar.mul(inner, x)));

export const degreeOf = (p, ar) =>
  p.reduce((degree, coefficient, k) => (ar.isZero(coefficient) ? degree : k), 0);
