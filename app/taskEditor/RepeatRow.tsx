import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import { withRepeat } from '@/domain/tasks/scheduleEdits';
import { lastInWords, nextDatesInWords, replacementInWords } from '@/domain/tasks/previewWords';
import { useNow } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { confirmStop } from './questions';
import { pickRepeat } from './repeat/pickRepeat';
import type { ScheduleRowProps } from './rowProps';

export function RepeatRow({
  draft,
  errors,
  setDraft,
  saved,
  preview,
}: ScheduleRowProps): ReactElement {
  const now = useNow();
  const weekStart = useSettings((settings) => settings.weekStart);
  const running = saved?.task.repeat;
  const [nextDates, last] = useMemo(
    () => (preview ? [nextDatesInWords(preview, now), lastInWords(preview, now)] : []),
    [preview, now],
  );

  async function edit(): Promise<void> {
    const context = { now, weekStart, isRunning: !!running };
    const pattern = await pickRepeat({ draft, saved: saved?.located ?? null, context });
    if (pattern === undefined) return;
    if (!pattern && running && !(await confirmStop(running, 'repeat'))) return;
    setDraft((current) => withRepeat(current, pattern, context));
  }

  return (
    <>
      <FormRow label="Repeat">
        <ValueButton
          label="Repeat"
          value={draft.repeat ? repeatInWords(draft.repeat, now) : 'Never'}
          onPress={edit}
        />
      </FormRow>
      {draft.repeat && (
        <FormRow>
          <View style={layout.fill}>
            <FieldNote error={errors.repeat} note={nextDates} />
            <FieldNote note={last} />
            {saved && preview && (
              <FieldNote note={replacementInWords(saved.located, preview, now)} />
            )}
          </View>
        </FormRow>
      )}
    </>
  );
}
