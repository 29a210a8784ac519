import type { ReactElement } from 'react';
import { choose } from '@/components/common/dialogs';
import { FormRow, ValueButton } from '@/components/common/FormRow';
import { openSheet } from '@/components/common/sheets';
import { ringAgainError } from '@/domain/tasks/draftErrors';
import { MinutesSheet } from './MinutesSheet';

const FIRST_CUSTOM_MINUTES = 20;

interface RingAgainRowProps<Minutes> {
  label: string;
  /** Goes above the choices. */
  explanation: string;
  presets: Minutes[];
  value: Minutes | number;
  inWords: (minutes: Minutes | number) => string;
  onChange: (minutes: Minutes | number) => void;
}

/** How soon something rings again: one of a few lengths, or the user's own. */
export function RingAgainRow<Minutes extends number | null>({
  label,
  explanation,
  presets,
  value,
  inWords,
  onChange,
}: RingAgainRowProps<Minutes>): ReactElement {
  const askForOwn = (): Promise<number | undefined> =>
    openSheet((close) => (
      <MinutesSheet
        title={label}
        fieldLabel="Minutes"
        current={value ?? FIRST_CUSTOM_MINUTES}
        errorOf={ringAgainError}
        inWords={inWords}
        close={close}
      />
    ));

  async function pick(): Promise<void> {
    const options = presets.map((minutes) => ({ value: minutes, label: inWords(minutes) }));
    const chosen = await choose<Minutes | number | 'custom'>(
      label,
      [...options, { value: 'custom', label: 'Custom' }],
      presets.some((minutes) => minutes === value) ? value : 'custom',
      explanation,
    );
    const minutes = chosen === 'custom' ? await askForOwn() : chosen;
    if (minutes !== undefined) onChange(minutes);
  }

  return (
    <FormRow label={label}>
      <ValueButton label={label} value={inWords(value)} onPress={pick} />
    </FormRow>
  );
}
