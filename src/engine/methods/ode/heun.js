export const heun = {
  id: 'heun',
  order: 2,
  stepper({ f, h }, { add, mul, div, two }) {
    const half = div(h, two);
    return (x, y, xNext) => {
      const k1 = f.at(x, y);
      const predictor = add(y, mul(h, k1));
      const k2 = f.at(xNext, predictor);
      return { x: xNext, y: add(y, mul(half, add(k1, k2))), k1, predictor, k2 };
    };
  },
};
