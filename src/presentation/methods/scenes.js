const NARROWEST_SHARE = 1e-9;
const FURTHEST = 1e300;

/** An axis's domain around some doubles, with a margin that is a share of their spread. */
export function domainAround(places, margin = 0.15) {
  const drawable = places.filter((place) => Number.isFinite(place) && Math.abs(place) < FURTHEST);
  const [low, high] = drawable.length ? [Math.min(...drawable), Math.max(...drawable)] : [0, 0];
  const size = Math.max(Math.abs(low), Math.abs(high));
  const room = high > low ? Math.max((high - low) * margin, size * NARROWEST_SHARE) : Math.max(1, size / 2);
  return [low - room, high + room];
}

/** Makes a part of a scene when it is first asked for, and keeps it for the scenes of the other steps. */
export function once(make) {
  let made;
  return () => (made ??= make());
}
