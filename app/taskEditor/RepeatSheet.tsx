import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { Card } from '@/components/common/states';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { pickDate } from '@/components/dates/pickDate';
import { GAP } from '@/constants/theme';
import { LAST_DAY_OF_MONTH, onDates } from '@/domain/repeats/monthDays';
import { nthInWords, repeatInWords } from '@/domain/repeats/repeatWords';
import { anchorRule, FREQUENCIES, FREQUENCY_UNITS } from '@/domain/repeats/rule';
import type { Frequency, RepeatRule } from '@/domain/repeats/rule';
import type { Located } from '@/domain/series/occurrences';
import { ruleDateOf, withRepeat } from '@/domain/tasks/draft';
import type { RepeatContext, TaskDraft } from '@/domain/tasks/draft';
import { repeatError } from '@/domain/tasks/draftErrors';
import { nextDatesInWords } from '@/domain/tasks/taskWords';
import { shortDate, shortWeekdayName, weekdayName } from '@/domain/time/dateWords';
import { dayOfMonth, weekdaysFrom } from '@/domain/time/localDate';
import type { Weekday } from '@/domain/time/localDate';
import { capitalised, readWholeNumber } from '@/domain/words';
import { useNow } from '@/stores/now';
import { useSettings } from '@/stores/settings';
import { usePreview } from './usePreview';

export const FREQUENCY_OPTIONS = FREQUENCIES.map((value) => ({ value, label: capitalised(value) }));

interface RepeatSheetProps {
  draft: TaskDraft;
  saved: Located | null;
  context: RepeatContext;
  initial: RepeatRule;
  close: (rule?: RepeatRule | null) => void;
}

function Weekdays({
  chosen,
  onChange,
}: {
  chosen: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}): ReactElement {
  const weekStart = useSettings((settings) => settings.weekStart);
  const toggled = (day: Weekday): Weekday[] =>
    weekdaysFrom(0).filter((other) => chosen.includes(other) !== (other === day));
  return (
    <View style={layout.wrappingRow}>
      {weekdaysFrom(weekStart).map((day) => (
        <Button
          key={day}
          role="checkbox"
          aria-checked={chosen.includes(day)}
          aria-label={weekdayName(day)}
          label={shortWeekdayName(day)}
          size="small"
          look={chosen.includes(day) ? 'solid' : 'outline'}
          onPress={() => onChange(toggled(day))}
          style={styles.weekday}
        />
      ))}
    </View>
  );
}

export function RepeatSheet({
  draft,
  saved,
  context,
  initial,
  close,
}: RepeatSheetProps): ReactElement {
  const now = useNow();
  const { weekStart } = context;
  const today = now.date;
  const dueDate = ruleDateOf(draft, today);
  const [edited, setEdited] = useState(initial);
  const [intervalText, setIntervalText] = useState(`${initial.interval}`);
  const rule = { ...edited, interval: readWholeNumber(intervalText) };
  const result = withRepeat(draft, rule, context);
  const preview = usePreview(saved, result);
  const error = repeatError(result);
  const change = (changes: Partial<RepeatRule>): void =>
    setEdited((current) => ({ ...current, ...changes }));
  const setFrequency = (freq: Frequency): void =>
    setEdited((current) =>
      current.freq === freq ? current : anchorRule({ ...current, freq }, dueDate, weekStart),
    );
  const monthDays = [
    ...new Set([
      dayOfMonth(dueDate),
      ...initial.monthDays.map(({ nth }) => nth),
      LAST_DAY_OF_MONTH,
    ]),
  ].map((value) => ({
    value,
    label:
      value === LAST_DAY_OF_MONTH
        ? 'Last day of the month'
        : `The ${nthInWords({ nth: value, of: 'day' })}`,
  }));

  async function editEnd(): Promise<void> {
    const until = await pickDate({
      title: 'End date',
      current: rule.until ?? dueDate,
      clearLabel: 'Never',
    });
    if (until !== undefined) change({ until });
  }

  const summary = preview ? (
    <Card>
      <Words>{repeatInWords(result.repeat ?? rule, today)}</Words>
      <Words size="small" tone="secondText">
        {`Due ${shortDate(preview.occurrence.dueDate ?? dueDate, today)}. ${nextDatesInWords(preview, now)}`}
      </Words>
    </Card>
  ) : (
    <FieldNote error={error} />
  );
  const actions = (
    <>
      {draft.repeat && <Button label="Don't repeat" size="small" onPress={() => close(null)} />}
      <Button label="Set" look="solid" disabled={!!error} onPress={() => close(rule)} />
    </>
  );
  return (
    <Sheet title="Repeat" onCancel={() => close()} footer={summary} actions={actions}>
      <ChoiceRow
        label="Repeats"
        options={FREQUENCY_OPTIONS}
        value={rule.freq}
        onChange={setFrequency}
      />
      <FormRow label="Every">
        <TextField
          label="Interval"
          value={intervalText}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={setIntervalText}
          style={layout.fill}
        />
        <Words
          style={styles.unit}
        >{`${FREQUENCY_UNITS[rule.freq]}${rule.interval === 1 ? '' : 's'}`}</Words>
      </FormRow>
      {rule.freq === 'weekly' && (
        <Weekdays chosen={rule.weekdays} onChange={(weekdays) => change({ weekdays })} />
      )}
      {rule.freq === 'monthly' && (
        <ChoiceRow
          label="On"
          options={monthDays}
          value={rule.monthDays[0]!.nth}
          onChange={(date) => change({ monthDays: onDates(date) })}
        />
      )}
      <FormRow label="Ends">
        <ValueButton
          label="Ends"
          value={rule.until ? shortDate(rule.until, today) : 'Never'}
          onPress={editEnd}
        />
      </FormRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, minWidth: 40, paddingHorizontal: 0 },
  unit: { flex: 1, paddingLeft: GAP, alignSelf: 'center' },
});
