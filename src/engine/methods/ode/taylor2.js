export const taylor2 = {
  id: 'taylor-2',
  order: 2,
  stepper({ f, h }, { add, mul, div, two }) {
    const [byX, byY] = [f.derivative('x'), f.derivative('y')];
    const halfSquare = div(mul(h, h), two);
    return (x, y, xNext) => {
      const slope = f.at(x, y);
      const fx = byX.at(x, y);
      const fy = byY.at(x, y);
      const bend = add(fx, mul(fy, slope));
      return { x: xNext, y: add(add(y, mul(h, slope)), mul(halfSquare, bend)), slope, fx, fy, bend };
    };
  },
};
