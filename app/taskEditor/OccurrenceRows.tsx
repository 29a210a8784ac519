import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { FactRow, FieldNote, FormRow, ValueButton } from '@/components/common/FormRow';
import { isUnsettled } from '@/domain/tasks/task';
import type { Task } from '@/domain/tasks/task';
import { placeInSeries, statusInWords } from '@/domain/tasks/taskWords';
import { capitalised } from '@/domain/words';
import { useNow, useToday } from '@/stores/now';
import { putBack, skipOne } from '@/stores/taskActions';

interface OccurrenceRowsProps {
  task: Task;
  /** The draft still repeats. */
  canSkip: boolean;
  /** Saves the edit, and then does this to the occurrence. */
  finishWith: (action: (task: Task) => Promise<boolean>) => void;
}

/** What has become of an occurrence, and the way to the others of its series. */
export function OccurrenceRows({ task, canSkip, finishWith }: OccurrenceRowsProps): ReactElement {
  const navigation = useNavigation();
  const status = useNow((now) => statusInWords(task, now));
  const place = placeInSeries(task, useToday()).join(' · ');
  return (
    <>
      <FactRow label="Status" value={status}>
        {canSkip && isUnsettled(task) && (
          <Button label="Skip this one" size="small" onPress={() => finishWith(skipOne)} />
        )}
        {task.status === 'skipped' && !task.isEarlierLink && (
          <Button label="Put back" size="small" onPress={() => finishWith(putBack)} />
        )}
      </FactRow>
      {place !== '' && (
        <FormRow>
          <FieldNote note={capitalised(place)} />
        </FormRow>
      )}
      {task.hasHistory && (
        <FormRow label="History">
          <ValueButton
            label="History"
            value="Done, skipped, missed"
            icon="forward"
            onPress={() =>
              navigation.navigate('History', { seriesId: task.seriesId }, { pop: true })
            }
          />
        </FormRow>
      )}
    </>
  );
}
