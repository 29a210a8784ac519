import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FieldNote } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import type { Option } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { TextField } from '@/components/common/TextField';
import { useCellsAcross } from '@/components/common/useCellsAcross';
import { ALL_DAY_TIME } from '@/constants/reminders';
import { FONT_SIZES, GAP, ROW_HEIGHT } from '@/constants/theme';
import { twoDigits } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import {
  entryError,
  entryOf,
  timeOf,
  withHalf,
  withHour,
  withMinute,
  withText,
} from '@/domain/time/timeEntry';
import type { TimeEntry } from '@/domain/time/timeEntry';
import { DAY_HALVES, halfOf, timeInWords } from '@/domain/time/timeWords';
import type { TimeStyle } from '@/domain/time/timeWords';
import { useNow } from '@/stores/now';

const steps = (count: number, step: number, labelOf: (value: string) => string): Option<string>[] =>
  Array.from({ length: count }, (_, index) => twoDigits(index * step)).map((value) => ({
    value,
    label: labelOf(value),
  }));

/** "19" or "7 pm", so one tap gives the half of the day too. */
const hoursIn = (style: TimeStyle): Option<string>[] =>
  steps(24, 1, (hour) => timeInWords(`${hour}:00`, style).replace(':00', ''));

const CELL_WIDTHS = { '24-hour': 32, '12-hour': 52 };
const MINUTES = steps(12, 5, (minute) => `:${minute}`);
const HALVES = DAY_HALVES.map((value) => ({ value, label: value }));

interface TimeRequest {
  title: string;
  current: LocalTime | null;
  /** The button that answers null. Left out, there is none. */
  clearLabel?: string;
  /** Why a time will not do. */
  errorOf?: (time: LocalTime) => string | undefined;
  /** For when a second tap on Set would reach something that cannot be undone. */
  actsOnce?: boolean;
}

interface TimeSheetProps extends TimeRequest {
  /** Stays as it was when the sheet opened: what is typed was typed in it. */
  style: TimeStyle;
  close: (time?: LocalTime | null) => void;
}

function TimeSheet({
  title,
  current,
  clearLabel,
  errorOf,
  actsOnce,
  style,
  close,
}: TimeSheetProps): ReactElement {
  const [entry, setEntry] = useState(() => entryOf(current ?? ALL_DAY_TIME, style));
  const [error, setError] = useState<string>();
  const across = useCellsAcross(CELL_WIDTHS[style], [6, 4, 3, 2]);
  // Short of its share, to leave room for the gaps.
  const cell = { flexBasis: `${90 / across}%`, paddingHorizontal: 0 } as const;
  const time = timeOf(entry, style);
  const [hour, minute] = time?.split(':') ?? [];
  function accept(): void {
    const problem = time ? errorOf?.(time) : entryError(entry, style);
    if (problem) setError(problem);
    else close(time);
  }
  function change(next: TimeEntry): void {
    setEntry(next);
    setError(undefined);
  }
  const footer = (
    <>
      <FieldNote error={error} />
      <View style={layout.wrappingRow}>
        <TextField
          label="Time"
          value={entry.text}
          invalid={!!error}
          inputMode="numeric"
          maxLength={'12:00 am'.length}
          selectTextOnFocus
          onChangeText={(text) => change(withText(entry, text))}
          onSubmitEditing={accept}
          style={styles.field}
        />
        {style === '12-hour' && (
          <Segments
            label="Half of the day"
            options={HALVES}
            value={time ? halfOf(time) : entry.half}
            onChange={(half) => change(withHalf(entry, half))}
            segmentStyle={styles.half}
          />
        )}
        {clearLabel ? <Button label={clearLabel} onPress={() => close(null)} /> : null}
      </View>
    </>
  );
  return (
    <Sheet
      title={title}
      onCancel={() => close()}
      footer={footer}
      actions={<Button label="Set" look="solid" actsOnce={actsOnce} onPress={accept} />}
    >
      <Segments
        label="Hour"
        options={hoursIn(style)}
        value={hour}
        onChange={(next) => change(withHour(entry, next, style))}
        segmentStyle={cell}
      />
      <Segments
        label="Minute"
        options={MINUTES}
        value={minute}
        onChange={(next) => change(withMinute(entry, next, style))}
        segmentStyle={cell}
        style={styles.minutes}
      />
    </Sheet>
  );
}

/** Null if cleared, undefined if dismissed. */
export function pickTime(request: TimeRequest): Promise<LocalTime | null | undefined> {
  const { timeStyle } = useNow.getState();
  return openSheet<LocalTime | null>((close) => (
    <TimeSheet {...request} style={timeStyle} close={close} />
  ));
}

const styles = StyleSheet.create({
  field: { flex: 1, minWidth: '35%', fontSize: FONT_SIZES.large, textAlign: 'center' },
  minutes: { marginVertical: GAP },
  half: { minHeight: ROW_HEIGHT },
});
