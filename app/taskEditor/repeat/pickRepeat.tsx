import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OptionList } from '@/components/common/dialogs';
import { ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { repeatChoices } from '@/domain/repeats/choices';
import { anchorRule } from '@/domain/repeats/rule';
import type { RepeatPattern, RepeatRule } from '@/domain/repeats/rule';
import { ruleDateOf, timesOf } from '@/domain/tasks/scheduleEdits';
import { RepeatSheet } from './RepeatSheet';
import type { RepeatRequest, RepeatSheetProps } from './RepeatSheet';
import { USUAL_CYCLE } from './ruleForm';
import { chooseTimes, timesOptions } from './TimesRows';

type Answer = Promise<RepeatPattern | null | undefined>;

const editRule = (request: RepeatRequest, initial: RepeatRule): Answer =>
  openSheet((close) => <RepeatSheet {...request} initial={initial} close={close} />);

/** The plain repeats, which take one tap, and the ways into the rest. */
function FirstRepeatSheet({ close, ...request }: RepeatSheetProps): ReactElement {
  const { draft, context } = request;
  const date = ruleDateOf(draft, context.now.date);

  async function startFrom(pattern: Partial<RepeatPattern>): Promise<void> {
    const start = { freq: 'daily' as const, times: timesOf(draft), ...pattern };
    const rule = await editRule(request, anchorRule(start, date, context.weekStart));
    if (rule) close(rule);
  }

  async function startFromTimes(): Promise<void> {
    const times = await chooseTimes(timesOptions(draft.dueTime, context.now));
    if (times) await startFrom({ times });
  }

  const entry = (value: string, onPress: () => void): ReactElement => (
    <ValueButton value={value} size="small" icon="forward" onPress={onPress} style={styles.entry} />
  );
  const entries = (
    <View style={layout.wrappingRow}>
      {entry('Several times a day', startFromTimes)}
      {entry('Days on and off', () => startFrom({ cycle: USUAL_CYCLE }))}
      {entry('After completion', () => startFrom({ fromCompletion: true }))}
      {entry('Custom', () => startFrom({}))}
    </View>
  );
  return (
    <Sheet title="Repeat" onCancel={() => close()} footer={entries}>
      <OptionList label="Repeat" options={repeatChoices(date)} value={undefined} onChange={close} />
    </Sheet>
  );
}

/** Null for no repeat, undefined if dismissed. */
export const pickRepeat = (request: RepeatRequest): Answer =>
  request.draft.repeat
    ? editRule(request, request.draft.repeat)
    : openSheet((close) => <FirstRepeatSheet {...request} close={close} />);

const styles = StyleSheet.create({ entry: { flexBasis: '40%' } });
