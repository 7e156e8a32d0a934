export const euler = {
  id: 'euler',
  order: 1,
  stepper({ f, h }, { add, mul }) {
    return (x, y, xNext) => {
      const slope = f.at(x, y);
      return { x: xNext, y: add(y, mul(h, slope)), slope };
    };
  },
};
