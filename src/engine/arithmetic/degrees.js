/** The same arithmetic, with its trigonometry in degrees. */
export function inDegrees(ar) {
  const rightAngle = ar.from(90);
  const fullTurn = ar.from(360);
  const halfTurn = ar.from(180);

  // Whole right angles come off exactly, so sin 180° is 0 and tan 90° is undefined.
  function sineAhead(angle, rightAngles) {
    const withinTurn = ar.sub(angle, ar.mul(fullTurn, ar.round(ar.div(angle, fullTurn))));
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
