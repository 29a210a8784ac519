import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { snoozedInWords } from '@/domain/reminders/snoozing';
import type { Task } from '@/domain/tasks/task';
import { useNow } from '@/stores/now';

/** A line of a row, for as long as its snooze is ahead. */
export function SnoozedLine({ task }: { task: Task }): ReactElement | null {
  const words = useNow((now) => snoozedInWords(task, now));
  if (!words) return null;
  return (
    <View style={layout.centredRow}>
      <Icon name="snooze" size={14} />
      <Words size="small" style={layout.fill}>
        {words}
      </Words>
    </View>
  );
}
