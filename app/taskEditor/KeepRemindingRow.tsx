import type { ReactElement } from 'react';
import { FieldNote } from '@/components/common/FormRow';
import { RingAgainRow } from '@/components/reminders/RingAgainRow';
import { FOLLOW_UPS } from '@/constants/reminders';
import { intervalInWords } from '@/domain/reminders/reminderWords';
import type { RowProps } from './rowProps';

const PRESETS = [null, 5, 10, 15, 30, 60];
const EXPLANATION = `Rings ${FOLLOW_UPS} more times after the due time, until it is done or skipped.`;

export function KeepRemindingRow({ draft, setDraft }: RowProps): ReactElement {
  return (
    <>
      <RingAgainRow<number | null>
        label="Keep reminding"
        explanation={EXPLANATION}
        presets={PRESETS}
        value={draft.keepRemindingMin}
        inWords={intervalInWords}
        onChange={(keepRemindingMin) => setDraft((current) => ({ ...current, keepRemindingMin }))}
      />
      {draft.keepRemindingMin !== null && <FieldNote note={EXPLANATION} />}
    </>
  );
}
