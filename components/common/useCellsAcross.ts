import { useWindowDimensions } from 'react-native';

/** The first of `counts` that leaves each cell `leastWidth`, which grows with the text. Else the last. */
export function useCellsAcross(leastWidth: number, counts: number[]): number {
  const { width, fontScale } = useWindowDimensions();
  return counts.find((count) => width / count >= leastWidth * fontScale) ?? counts.at(-1)!;
}
