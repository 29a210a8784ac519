import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/common/Button';
import { Page } from '@/components/common/Page';
import { sendNoteToBin } from '@/stores/notes';

/** Stands in for the editor when a note cannot be opened. Nothing here writes to its content. */
export function ClosedNote({ id, children }: { id: string; children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  async function remove(): Promise<void> {
    if (await sendNoteToBin(id)) navigation.goBack();
  }
  return (
    <Page
      title="Note"
      actions={<IconButton icon="bin" label="Delete" destructive onPress={remove} />}
    >
      {children}
    </Page>
  );
}
