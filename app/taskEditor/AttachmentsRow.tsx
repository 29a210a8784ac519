import { useState } from 'react';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FieldNote, FormRow } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { openSheet } from '@/components/common/sheets';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { ATTACHMENTS_PER_TASK } from '@/constants/limits';
import { GAP, ROW_HEIGHT } from '@/constants/theme';
import { sizeInWords } from '@/domain/attachments/files';
import type { AttachedFile } from '@/domain/tasks/task';
import { NO_ROOM } from '@/services/attachments/attaching';
import { useTheme } from '@/stores/settings';
import { showToast } from '@/stores/toasts';
import { AttachmentSheet } from './attachments/AttachmentSheet';
import { Picture } from './attachments/Picture';
import { askForSource } from './attachments/sources';
import type { Attaching } from './attachments/useAttaching';

const TILES_ACROSS = 3;
const TILE_HEIGHT = 72;

interface AttachmentsRowProps {
  files: AttachedFile[];
  attaching: Attaching;
  /** Scrolls the row's end into view, where new files and the reasons for refusing one appear. */
  reveal: () => void;
}

export function AttachmentsRow({ files, attaching, reveal }: AttachmentsRowProps): ReactElement {
  const theme = useTheme();
  const [rowWidth, setRowWidth] = useState(0);
  const width = Math.floor((rowWidth + GAP) / TILES_ACROSS) - GAP;
  const tile = [styles.tile, width > 0 && { width }];

  async function add(): Promise<void> {
    if (files.length >= ATTACHMENTS_PER_TASK) return showToast(NO_ROOM);
    const pick = await askForSource();
    if (pick) await attaching.attach(pick);
  }

  async function show(file: AttachedFile): Promise<void> {
    const result = await openSheet<'remove'>((close) => (
      <AttachmentSheet file={file} close={close} />
    ));
    if (result === 'remove') attaching.remove(file);
  }

  return (
    <View style={layout.stack} onLayout={() => attaching.hasPicked && reveal()}>
      <FormRow label={`Files ${files.length}/${ATTACHMENTS_PER_TASK}`}>
        <View
          style={[layout.fill, layout.wrappingRow]}
          onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}
        >
          {files.map((file) => (
            <Tappable
              key={file.localPath}
              aria-label={`${file.fileName}, ${sizeInWords(file.sizeBytes)}`}
              onPress={() => show(file)}
              style={[tile, { backgroundColor: theme.field }]}
            >
              <Picture file={file} fit="cover">
                <Words size="small" numberOfLines={3} style={styles.name}>
                  {file.fileName}
                </Words>
              </Picture>
            </Tappable>
          ))}
          <Tappable
            aria-label={attaching.isBusy ? 'Attaching' : 'Attach a photo or file'}
            disabled={attaching.isBusy}
            onPress={add}
            style={[tile, styles.add, files.length === 0 && styles.alone]}
          >
            {attaching.isBusy ? (
              <ActivityIndicator aria-hidden color={theme.text} />
            ) : (
              <Icon name="plus" />
            )}
          </Tappable>
        </View>
      </FormRow>
      <FieldNote error={attaching.problems.join('\n') || undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: '30%', minHeight: TILE_HEIGHT },
  name: { textAlign: 'center', margin: GAP },
  add: { alignItems: 'center' },
  alone: { flexGrow: 1, minHeight: ROW_HEIGHT },
});
