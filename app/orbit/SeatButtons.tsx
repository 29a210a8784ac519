import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ViewInstance } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import type { TappableProps } from '@/components/common/Tappable';
import { askToSnooze } from '@/components/reminders/askToSnooze';
import { PLACE_NAMES } from '@/domain/orbit/rings';
import type { Place } from '@/domain/orbit/rings';
import { canSnooze, snoozedInWords } from '@/domain/reminders/snoozing';
import { isOverdue } from '@/domain/series/slot';
import type { Task } from '@/domain/tasks/task';
import { scheduleInBrief } from '@/domain/tasks/taskWords';
import { useNow, useWording } from '@/stores/now';

/** What the rings and the tray can ask of the screen. */
export interface SeatActions {
  /** `hexagon` is where the spiral starts. */
  complete: (task: Task, hexagon: ViewInstance | null) => void;
  listRest: (place: Place) => void;
}

interface TaskButtonProps extends Pick<TappableProps, 'look' | 'style'> {
  task: Task;
  onComplete: SeatActions['complete'];
  hexagon: ReactElement;
  label: (isLate: boolean) => ReactElement;
}

const EDIT = { name: 'edit', label: 'Edit' };
const SNOOZE = { name: 'snooze', label: 'Snooze' };

/** A tap completes the task, and a long press opens it. */
export function TaskButton({
  task,
  onComplete,
  hexagon,
  label,
  ...rest
}: TaskButtonProps): ReactElement {
  const navigation = useNavigation();
  const start = useRef<ViewInstance>(null);
  const isLate = useNow((now) => isOverdue(task, now));
  const schedule = scheduleInBrief(task, useWording(), true) || 'no date';
  const snoozed = useNow((now) => snoozedInWords(task, now));
  const edit = (): void => navigation.navigate('TaskEditor', { taskId: task.id });
  return (
    <Tappable
      {...rest}
      aria-label={[task.title, isLate && 'overdue', schedule, snoozed].filter(Boolean).join(', ')}
      accessibilityHint="Marks it as done"
      accessibilityActions={canSnooze(task) ? [EDIT, SNOOZE] : [EDIT]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) => {
        if (actionName === EDIT.name) edit();
        if (actionName === SNOOZE.name) void askToSnooze(task);
      }}
      onPress={() => onComplete(task, start.current)}
      onLongPress={edit}
    >
      <View ref={start} collapsable={false}>
        {hexagon}
      </View>
      {label(isLate)}
    </Tappable>
  );
}

/** Starts with what is drawn, so that it can be spoken to voice control. */
export const moreLabel = (place: Place, count: number): string =>
  `+${count} more: ${PLACE_NAMES[place]}`;
