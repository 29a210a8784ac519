import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { confirmLoss } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { GAP, PADDING, RADIUS } from '@/constants/theme';
import type { BinItem } from '@/domain/bin';
import { dayAndMonth } from '@/domain/time/dateWords';
import { momentAt } from '@/domain/time/moment';
import { capitalised } from '@/domain/words';
import { deleteForever, restoreFromBin } from '@/services/bin';
import { core } from '@/services/wiring';
import { useNow, useToday } from '@/stores/now';
import { useTheme } from '@/stores/settings';
import { attempt } from '@/stores/toasts';

async function confirmDeletion({ kind, id, title }: BinItem): Promise<void> {
  const message = `“${title}” can't be brought back after this.`;
  if (await confirmLoss(`Delete this ${kind}?`, message, 'Delete forever')) {
    await attempt(`Couldn't delete the ${kind}`, () => deleteForever(core, id));
  }
}

export function BinRow({ item }: { item: BinItem }): ReactElement {
  const theme = useTheme();
  const today = useToday();
  const deletedOn = useNow((now) => momentAt(Date.parse(item.deletedAt), now.zone).date);
  return (
    <View style={[layout.row, styles.row]}>
      <View style={[styles.lines, { backgroundColor: theme.field }]}>
        <Words numberOfLines={2}>{item.title}</Words>
        <Words size="small" tone="secondText">
          {`${capitalised(item.kind)} · deleted ${dayAndMonth(deletedOn, today)}`}
        </Words>
      </View>
      <Button
        label="Restore"
        aria-label={`Restore ${item.title}`}
        size="small"
        onPress={() =>
          attempt(`Couldn't restore the ${item.kind}`, () => restoreFromBin(core, item))
        }
      />
      <IconButton
        icon="bin"
        label={`Delete forever: ${item.title}`}
        destructive
        onPress={() => confirmDeletion(item)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, marginBottom: GAP },
  lines: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
    borderRadius: RADIUS,
  },
});
