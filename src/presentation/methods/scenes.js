const NARROWEST_SHARE = 1e-9;

/** An axis's domain around some doubles, with a margin that is a share of their spread. */
export function domainAround(places, margin = 0.15) {
  const finite = places.filter(Number.isFinite);
  const [low, high] = [Math.min(...finite), Math.max(...finite)];
  const size = Math.max(Math.abs(low), Math.abs(high));
  const room = high > low ? Math.max((high - low) * margin, size * NARROWEST_SHARE) : Math.max(1, size / 2);
  return [low - room, high + room];
}
