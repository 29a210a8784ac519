import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import { EmptyState, LoadFailure } from '@/components/common/states';
import type { ScreenProps } from '@/components/routes';
import { Refusal } from '@/domain/errors';
import { causeInWords } from '@/domain/failures/cause';
import { newNoteDraft } from '@/domain/notes/draft';
import { createAutosave } from '@/services/notes/autosave';
import type { Autosave } from '@/services/notes/autosave';
import { openNote } from '@/services/notes/editing';
import { core } from '@/services/wiring';
import { ClosedNote } from './editor/ClosedNote';
import { OpenNote } from './editor/OpenNote';

function NewNote({ scanned }: { scanned?: string }): ReactElement {
  const [autosave] = useState(() => createAutosave(core, newNoteDraft(), true));
  return <OpenNote autosave={autosave} isNew scanned={scanned} />;
}

function StoredNote({ id, scanned }: { id: string; scanned?: string }): ReactElement {
  const [outcome, setOutcome] = useState<{ autosave: Autosave } | { error: unknown }>();

  useEffect(() => {
    if (outcome) return;
    openNote(core, id).then(
      (draft) => setOutcome({ autosave: createAutosave(core, draft, false) }),
      (error: unknown) => {
        core.failures.report("Couldn't read the note", error);
        setOutcome({ error });
      },
    );
  }, [id, outcome]);

  if (!outcome) return <Page title="Note" />;
  if ('autosave' in outcome) {
    return <OpenNote autosave={outcome.autosave} isNew={false} scanned={scanned} />;
  }
  return (
    <ClosedNote id={id}>
      {outcome.error instanceof Refusal ? (
        <EmptyState message={outcome.error.message} />
      ) : (
        <LoadFailure
          what="the note"
          cause={causeInWords(outcome.error)}
          retry={() => setOutcome(undefined)}
        />
      )}
    </ClosedNote>
  );
}

export default function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { noteId, scanned } = route.params;
  if (noteId === undefined) return <NewNote scanned={scanned} />;
  return <StoredNote key={noteId} id={noteId} scanned={scanned} />;
}
