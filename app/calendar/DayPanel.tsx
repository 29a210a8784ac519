import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import { NoteRow } from '@/components/notes/NoteRow';
import { TaskRow } from '@/components/tasks/TaskRow';
import { GAP, PADDING, RADIUS } from '@/constants/theme';
import { holidayInWords } from '@/domain/holidays/holiday';
import type { Holiday } from '@/domain/holidays/holiday';
import type { NoteSummary } from '@/domain/notes/note';
import type { Task } from '@/domain/tasks/task';
import { longDate } from '@/domain/time/dateWords';
import type { LocalDate } from '@/domain/time/localDate';
import type { CalendarPage } from '@/services/calendar';
import { useToday } from '@/stores/now';
import { useTheme } from '@/stores/settings';

// The panel is one card in three parts, so that its rows can be those of a recycling list.

export type PanelItem = { key: string } & (
  | { kind: 'holiday'; holiday: Holiday }
  | { kind: 'task'; task: Task }
  | { kind: 'note'; note: NoteSummary }
);

export const panelItems = ({ holidays, tasks, notes }: CalendarPage): PanelItem[] => [
  ...holidays.map((holiday) => ({ kind: 'holiday' as const, key: holiday.id, holiday })),
  ...tasks.map((task) => ({ kind: 'task' as const, key: task.id, task })),
  ...notes.map((note) => ({ kind: 'note' as const, key: note.id, note })),
];

interface PanelHeadProps {
  date: LocalDate;
  /** Takes the place of the date, where that is already on show. */
  title?: string;
  onToday: () => void;
}

export function PanelHead({ date, title, onToday }: PanelHeadProps): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const day = longDate(date, today);
  return (
    <View style={[layout.centredRow, styles.head, { backgroundColor: theme.card }]}>
      <Words role="heading" style={layout.fill}>
        {title ?? day}
      </Words>
      {date !== today && <Button label="Today" size="small" onPress={onToday} />}
      <IconButton
        icon="plus"
        label={`New task on ${day}`}
        onPress={() => navigation.navigate('TaskEditor', { dueDate: date })}
      />
    </View>
  );
}

export const PanelRow = memo(function PanelRow({ item }: { item: PanelItem }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: theme.card }]}>
      {item.kind === 'holiday' && (
        <Words style={[layout.card, { backgroundColor: theme.field }]}>
          {holidayInWords(item.holiday)}
        </Words>
      )}
      {item.kind === 'task' && <TaskRow task={item.task} withDate={false} />}
      {item.kind === 'note' && <NoteRow note={item.note} />}
    </View>
  );
});

export function PanelFoot({ isEmpty }: { isEmpty: boolean }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.foot, { backgroundColor: theme.card }]}>
      {isEmpty && (
        <Words tone="secondText" style={[layout.centredText, styles.empty]}>
          Nothing on this day — tap + to add a task
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    marginTop: GAP,
    padding: GAP,
    paddingLeft: PADDING,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  row: { paddingHorizontal: GAP, paddingBottom: GAP },
  foot: { minHeight: GAP, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  empty: { padding: PADDING * 2 },
});
