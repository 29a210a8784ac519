import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';

interface GridProps {
  across: number;
  /** The last cell takes the rest of its row. */
  isFilled?: boolean;
  /** Each has a key. */
  children: ReactElement[];
}

/** Cells of one width, which wrap. */
export function Grid({ across, isFilled, children }: GridProps): ReactElement {
  // Rounded down, or the last of a row might not fit.
  const width = `${Math.floor(9999 / across) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {children.map((cell) => (
        <View
          key={cell.key}
          style={[styles.cell, { width }, isFilled && cell === children.at(-1) && styles.rest]}
        >
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: GAP, marginHorizontal: -GAP / 2 },
  cell: { paddingHorizontal: GAP / 2 },
  rest: { flexGrow: 1 },
});
