import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, PADDING, RADIUS, ROW_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { undoLast, useToasts } from '@/stores/toasts';
import { layout } from './layout';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { Words } from './Words';

/** Each tab places this where it covers nothing; `Page` has its own. */
export function Toasts({ actsOnce }: Pick<TappableProps, 'actsOnce'>): ReactElement | null {
  const theme = useTheme();
  const { message, undoables } = useToasts();
  const undoable = undoables.at(-1);
  if (!useIsFocused() || (!message && !undoable)) return null;
  const toast = [styles.toast, { backgroundColor: theme.solid }];
  return (
    <View role="status" style={layout.stack}>
      {message && (
        <View style={toast}>
          <Words tone="onSolid" style={styles.message}>
            {message}
          </Words>
        </View>
      )}
      {undoable && (
        <View style={toast}>
          <Words tone="onSolid" numberOfLines={2} style={styles.message}>
            {undoable.message}
          </Words>
          <Tappable look="solid" actsOnce={actsOnce} onPress={undoLast} style={styles.undo}>
            <Words tone="onSolid" bold>
              Undo
            </Words>
          </Tappable>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: ROW_HEIGHT,
    borderRadius: RADIUS,
  },
  message: { flex: 1, paddingHorizontal: PADDING, marginVertical: GAP },
  undo: { alignSelf: 'stretch', paddingHorizontal: PADDING + GAP },
});
