/** A walk along `edge` between two fractions of its length. */
export interface Traversal {
  edge: number;
  startFraction: number;
  endFraction: number;
}

/** The way from one waypoint to the next. */
export type Leg = Traversal[];

/** The walked fraction of the edge's length. */
export function getSpan({ startFraction, endFraction }: Traversal): number {
  return Math.abs(endFraction - startFraction);
}

export function reverseTraversal({ edge, startFraction, endFraction }: Traversal): Traversal {
  return { edge, startFraction: endFraction, endFraction: startFraction };
}

/** The fraction of an edge's length that two of its traversals have in common. */
export function calculateOverlap(first: Traversal, second: Traversal): number {
  const [firstLow, firstHigh] = sortFractions(first);
  const [secondLow, secondHigh] = sortFractions(second);
  return Math.max(0, Math.min(firstHigh, secondHigh) - Math.max(firstLow, secondLow));
}

function sortFractions({ startFraction, endFraction }: Traversal): [number, number] {
  return [Math.min(startFraction, endFraction), Math.max(startFraction, endFraction)];
}
