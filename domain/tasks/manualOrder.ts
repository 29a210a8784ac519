const SMALLEST_GAP = 1e-6;

/** The midpoint of two neighbours, or null when they are so close that the list needs renumbering. */
export function orderBetween(above: number | null, below: number | null): number | null {
  if (above === null) return (below ?? 1) - 1;
  if (below === null) return above + 1;
  return below - above < SMALLEST_GAP ? null : (above + below) / 2;
}
