/** What is left of a long whole number of degrees, given as text, after its full turns. */
function afterFullTurns(text) {
  const [, whole, decimals = '', exponent = 0] = /^(-?\d+)(?:\.(\d+))?(?:e\+(\d+))?$/.exec(text);
  // Every power of ten from 1000 up leaves the same remainder.
  const zeros = '0'.repeat(Math.min(3, exponent - decimals.length));
  return Number(BigInt(whole + decimals + zeros) % 360n);
}

/** The same arithmetic, with its trigonometry in degrees. */
export function inDegrees(ar) {
  const rightAngle = ar.from(90);
  const fullTurn = ar.from(360);
  const halfTurn = ar.from(180);
  // The full turns of a long angle have more digits than the arithmetic. Complex angles have no such order.
  const firstLong = ar.ge && ar.div(ar.two, ar.epsilon);
  const isLong = (angle) => firstLong && ar.ge(ar.abs(angle), firstLong) && ar.isFinite(angle);

  // Whole right angles come off exactly, so sin 180° is 0 and tan 90° is undefined.
  function sineAhead(angle, rightAngles) {
    const withinTurn = isLong(angle)
      ? ar.from(afterFullTurns(ar.toText(angle)))
      : ar.sub(angle, ar.mul(fullTurn, ar.round(ar.div(angle, fullTurn))));
    const quarters = ar.round(ar.div(withinTurn, rightAngle));
    const rest = ar.div(ar.mul(ar.sub(withinTurn, ar.mul(rightAngle, quarters)), ar.pi), halfTurn);
    const quadrant = (ar.toNumber(quarters) + rightAngles + 4) % 4;
    const size = quadrant % 2 ? ar.cos(rest) : ar.sin(rest);
    return quadrant < 2 ? size : ar.neg(size);
  }
  const givingDegrees = (inverse) => (a) => ar.mul(ar.div(inverse(a), ar.pi), halfTurn);

  return {
    ...ar,
    sin: (angle) => sineAhead(angle, 0),
    cos: (angle) => sineAhead(angle, 1),
    tan: (angle) => ar.div(sineAhead(angle, 0), sineAhead(angle, 1)),
    asin: givingDegrees(ar.asin),
    acos: givingDegrees(ar.acos),
    atan: givingDegrees(ar.atan),
  };
}
