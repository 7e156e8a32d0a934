export const rk4 = {
  id: 'rk4',
  order: 4,
  stepper({ f: { at: f }, h }, { add, mul, div, from, two }) {
    const [half, sixth] = [div(h, two), div(h, from(6))];
    return (x, y, xNext) => {
      const xMiddle = add(x, half);
      const k1 = f(x, y);
      const k2 = f(xMiddle, add(y, mul(half, k1)));
      const k3 = f(xMiddle, add(y, mul(half, k2)));
      const k4 = f(xNext, add(y, mul(h, k3)));
      const inner = add(k2, k3);
      return { x: xNext, y: add(y, mul(sixth, add(add(k1, k4), add(inner, inner)))), k1, k2, k3, k4 };
    };
  },
};
