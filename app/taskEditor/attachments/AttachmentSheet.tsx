import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { Card, EmptyState } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { ROW_HEIGHT } from '@/constants/theme';
import { isImage, sizeInWords } from '@/domain/attachments/files';
import type { AttachedFile } from '@/domain/tasks/task';
import { core, outbox } from '@/services/wiring';
import { Picture } from './Picture';

interface AttachmentSheetProps {
  file: AttachedFile;
  close: (result?: 'remove') => void;
}

/** A file and what can be done with it. An image takes the whole screen. */
export function AttachmentSheet({ file, close }: AttachmentSheetProps): ReactElement {
  const [failure, setFailure] = useState<string>();
  const [isHandingOver, setIsHandingOver] = useState(false);

  async function handOver(action: 'open' | 'share'): Promise<void> {
    setFailure(undefined);
    setIsHandingOver(true);
    await outbox[action](file).catch((error) =>
      setFailure(core.failures.report(`Couldn't ${action} the file`, error)),
    );
    setIsHandingOver(false);
  }

  const stage = isImage(file) && (
    <Picture file={file} fit="contain">
      <EmptyState message="This image can't be shown here. Try Open." />
    </Picture>
  );
  const footer = (
    <View style={[layout.row, styles.actions]}>
      <Button label="Remove" destructive onPress={() => close('remove')} style={styles.action} />
      <Button
        label="Share"
        disabled={isHandingOver}
        onPress={() => handOver('share')}
        style={styles.action}
      />
      <Button
        label="Open"
        disabled={isHandingOver}
        onPress={() => handOver('open')}
        style={styles.action}
      />
    </View>
  );

  return (
    <Sheet title={stage ? 'Photo' : 'File'} onCancel={() => close()} stage={stage} footer={footer}>
      <Card>
        <Words numberOfLines={3} ellipsizeMode="middle">
          {file.fileName}
        </Words>
        <Words size="small" tone="secondText">
          {sizeInWords(file.sizeBytes)}
        </Words>
      </Card>
      <FieldNote error={failure} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ actions: { minHeight: ROW_HEIGHT }, action: { flexGrow: 1 } });
