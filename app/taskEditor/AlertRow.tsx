import type { ReactElement } from 'react';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote } from '@/components/common/FormRow';
import { RING_STYLE_OPTIONS } from '@/components/reminders/ringStyleOptions';
import { systemSettings } from '@/device/systemSettings';
import { RING_STYLE_NAMES } from '@/domain/reminders/reminderWords';
import type { AlertStyle } from '@/domain/tasks/task';
import { useSettings } from '@/stores/settings';
import type { RowProps } from './rowProps';

export function AlertRow({ draft, setDraft }: RowProps): ReactElement {
  const defaultName = useSettings(({ defaultAlert }) => RING_STYLE_NAMES[defaultAlert]);
  return (
    <>
      <ChoiceRow<AlertStyle>
        label="Alert"
        options={[
          { value: 'default', label: `Default (${defaultName.toLowerCase()})` },
          ...RING_STYLE_OPTIONS,
        ]}
        value={draft.alertStyle}
        onChange={(alertStyle) => setDraft((current) => ({ ...current, alertStyle }))}
      />
      {draft.alertStyle !== 'default' && <FieldNote note={systemSettings.alertStyleNote} />}
    </>
  );
}
