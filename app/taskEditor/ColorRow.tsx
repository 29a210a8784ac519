import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { Hexagon } from '@/components/icons/Hexagon';
import { SWATCHES, TARGET } from '@/constants/theme';
import { TASK_COLORS } from '@/domain/tasks/task';
import { capitalised } from '@/domain/words';
import { useTheme } from '@/stores/settings';
import type { RowProps } from './rowProps';

/** Two halves, so that a narrow screen wraps them four and four. */
const HALVES = [TASK_COLORS.slice(0, 4), TASK_COLORS.slice(4)];

export function ColorRow({ draft, setDraft }: RowProps): ReactElement {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {HALVES.map((half) => (
        <View key={half[0]} style={styles.half}>
          {half.map((color) => (
            <Tappable
              key={color}
              role="radio"
              aria-label={capitalised(color)}
              aria-checked={color === draft.color}
              look={color === draft.color ? 'outline' : 'bare'}
              onPress={() => setDraft((current) => ({ ...current, color }))}
              style={[styles.swatch, color === draft.color && { backgroundColor: theme.field }]}
            >
              <Hexagon size={26} fill={SWATCHES[color]} />
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { flexDirection: 'row', flexGrow: 1, flexBasis: TARGET * 4 },
  swatch: { flex: 1, alignItems: 'center' },
});
