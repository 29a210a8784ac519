import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/common/Button';
import { confirmLoss } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { Page } from '@/components/common/Page';
import { TextField } from '@/components/common/TextField';

interface ScanPreviewProps {
  recognised: string;
  /** Leaves the screen if it works, and says whether it did. */
  onInsert: (text: string) => Promise<boolean>;
  onRetake: () => void;
}

const confirmDiscard = (): Promise<boolean> =>
  confirmLoss('Discard the text?', 'Your corrections will be lost.', 'Discard');

export function ScanPreview({ recognised, onInsert, onRetake }: ScanPreviewProps): ReactElement {
  const navigation = useNavigation();
  const [text, setText] = useState(recognised);
  const isInserting = useRef(false);
  const isCorrected = text !== recognised;

  usePreventRemove(isCorrected, async ({ data }) => {
    if (isInserting.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  async function retake(): Promise<void> {
    if (!isCorrected || (await confirmDiscard())) onRetake();
  }

  async function insert(): Promise<void> {
    if (isInserting.current) return;
    isInserting.current = true;
    isInserting.current = await onInsert(text);
  }

  const actions = (
    <>
      <IconButton icon="camera" label="Scan again" onPress={retake} />
      <Button label="Insert" look="solid" disabled={text.trim() === ''} onPress={insert} />
    </>
  );
  return (
    <Page title="Scan" actions={actions}>
      <TextField
        label="Scanned text"
        multiline
        value={text}
        onChangeText={setText}
        style={layout.fill}
      />
    </Page>
  );
}
