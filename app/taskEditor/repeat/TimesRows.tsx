import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { choose } from '@/components/common/dialogs';
import { FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { Grid } from '@/components/common/Grid';
import { layout } from '@/components/common/layout';
import type { Option } from '@/components/common/Segments';
import { useCellsAcross } from '@/components/common/useCellsAcross';
import { pickTime } from '@/components/dates/pickTime';
import { TIMES_PER_DAY } from '@/constants/limits';
import { severalTimesChoices } from '@/domain/repeats/choices';
import { timesADayInWords } from '@/domain/repeats/repeatWords';
import { nextFullHour } from '@/domain/repeats/times';
import { timesOf } from '@/domain/tasks/scheduleEdits';
import type { Schedule } from '@/domain/tasks/draft';
import { dueTimeInWords } from '@/domain/tasks/taskWords';
import type { LocalTime } from '@/domain/time/localDate';
import type { Moment } from '@/domain/time/moment';
import { timesInWords } from '@/domain/time/timeWords';
import { capitalised } from '@/domain/words';
import { useNow } from '@/stores/now';
import type { RuleRowProps } from './ruleForm';

const CELL_WIDTHS = { '24-hour': 58, '12-hour': 86 };

type TimesOption = Option<LocalTime[]>;

/** "Every N hours" counts from the time given, or else from the next full hour. */
export const timesOptions = (given: LocalTime | null, now: Moment): TimesOption[] =>
  severalTimesChoices(given ?? nextFullHour(now.time));

/** Each option shows its times, since they take the place of any that were set. */
export function chooseTimes(
  options: TimesOption[],
  current?: LocalTime[],
): Promise<LocalTime[] | undefined> {
  const { timeStyle } = useNow.getState();
  const detailed = options.map((option) => ({
    ...option,
    detail: timesInWords(option.value, timeStyle).join(', '),
  }));
  return choose('Times', detailed, current);
}

/** The times of each day that a rule falls on. */
export function TimesRows({
  form: { basis, times },
  change,
  error,
  draft,
}: RuleRowProps & { draft: Schedule }): ReactElement {
  const now = useNow();
  const across = useCellsAcross(CELL_WIDTHS[now.timeStyle], [4, 3, 2, 1]);
  const isSeveral = times.length > 1;
  const mostTimes = basis === 'completion' ? 1 : TIMES_PER_DAY;
  const own = times.find((time) => time === draft.dueTime) ?? times[0] ?? null;
  const options = [{ label: 'Once a day', value: own ? [own] : [] }, ...timesOptions(own, now)];
  const chosen = options.find(({ value }) => isEqual(value, times));

  async function editAll(): Promise<void> {
    const picked = await chooseTimes(options, chosen?.value);
    if (picked) change({ times: picked });
  }

  /** An index past the last adds one. */
  async function editOne(index: number): Promise<void> {
    const current = times[index];
    // A rule with no times keeps the task's own, which only the Due row takes off.
    const allDay = timesOf(draft).length === 0 ? 'All day' : undefined;
    const time = await pickTime({
      title: current ? 'Time' : 'Add a time',
      current: current ?? null,
      clearLabel: isSeveral ? current && 'Remove' : allDay,
    });
    if (time === undefined) return;
    const others = times.filter((_, each) => each !== index);
    change({ times: time ? [...others, time].sort() : others });
  }

  const onlyTime = (
    <ValueButton
      label="Time"
      value={dueTimeInWords(own, now.timeStyle)}
      icon={null}
      onPress={() => editOne(0)}
      style={layout.unshrunk}
    />
  );
  if (!isSeveral && mostTimes === 1) return <FormRow label="Time">{onlyTime}</FormRow>;

  const cells = timesInWords(times, now.timeStyle).map((time, index) => (
    <Button
      key={index}
      aria-label={`Time: ${time}`}
      label={time}
      onPress={() => editOne(index)}
      style={styles.time}
    />
  ));
  const add = (
    <IconButton
      key="add"
      icon="plus"
      label="Add a time"
      onPress={() => editOne(times.length)}
      style={styles.time}
    />
  );
  return (
    <>
      <FormRow label="Times">
        <ValueButton
          label="Times"
          value={chosen?.label ?? capitalised(timesADayInWords(times.length))}
          onPress={editAll}
        />
        {!isSeveral && onlyTime}
      </FormRow>
      {isSeveral && (
        <Grid across={across}>{times.length < mostTimes ? [...cells, add] : cells}</Grid>
      )}
      <FieldNote error={error} />
    </>
  );
}

const styles = StyleSheet.create({ time: { width: '100%', paddingHorizontal: 0 } });
