import { StyleSheet } from 'react-native';
import { GAP, PADDING, RADIUS } from '@/constants/theme';

/** The few arrangements that every screen is made of. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  unshrunk: { flexShrink: 0 },
  row: { flexDirection: 'row', gap: GAP },
  centredRow: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  stack: { gap: GAP },
  card: { borderRadius: RADIUS, padding: PADDING, gap: GAP },
  centredText: { textAlign: 'center' },
});
