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
import { ALL_DAY_TIME } from '@/constants/reminders';
import { FONT_SIZES, GAP } from '@/constants/theme';
import { twoDigits } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import { readTypedTime } from '@/domain/time/typedTime';

const steps = (count: number, step: number, prefix: string): Option<string>[] =>
  Array.from({ length: count }, (_, index) => twoDigits(index * step)).map((value) => ({
    value,
    label: prefix + value,
  }));

const HOURS = steps(24, 1, '');
const MINUTES = steps(12, 5, ':');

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

function TimeSheet({
  title,
  current,
  clearLabel,
  errorOf,
  actsOnce,
  close,
}: TimeRequest & { close: (time?: LocalTime | null) => void }): ReactElement {
  const [text, setText] = useState(current ?? ALL_DAY_TIME);
  const [error, setError] = useState<string>();
  const time = readTypedTime(text);
  const [hour, minute] = time?.split(':') ?? [];
  function accept(): void {
    const problem = time ? errorOf?.(time) : 'Enter a time from 00:00 to 23:59.';
    if (problem) setError(problem);
    else close(time);
  }
  function change(next: string): void {
    setText(next);
    setError(undefined);
  }
  const footer = (
    <>
      <FieldNote error={error} />
      <View style={layout.row}>
        <TextField
          label="Time"
          value={text}
          invalid={!!error}
          inputMode="numeric"
          maxLength={5}
          selectTextOnFocus
          onChangeText={change}
          onSubmitEditing={accept}
          style={styles.field}
        />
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
        options={HOURS}
        value={hour}
        onChange={(next) => change(`${next}:${minute ?? '00'}`)}
        segmentStyle={styles.cell}
      />
      <Segments
        label="Minute"
        options={MINUTES}
        value={minute}
        onChange={(next) => change(`${hour ?? '09'}:${next}`)}
        segmentStyle={styles.cell}
        style={styles.minutes}
      />
    </Sheet>
  );
}

/** Null if cleared, undefined if dismissed. */
export const pickTime = (request: TimeRequest): Promise<LocalTime | null | undefined> =>
  openSheet<LocalTime | null>((close) => <TimeSheet {...request} close={close} />);

const styles = StyleSheet.create({
  field: { flex: 1, fontSize: FONT_SIZES.large, textAlign: 'center' },
  cell: { flexBasis: '15%', paddingHorizontal: 0 },
  minutes: { marginVertical: GAP },
});
