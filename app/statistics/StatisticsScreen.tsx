import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/common/layout';
import { Form, Page } from '@/components/common/Page';
import { LoadFailure, SectionHeading } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { onTimeRate } from '@/domain/statistics/statistics';
import type { Statistics } from '@/domain/statistics/statistics';
import { counted } from '@/domain/words';
import { useSettings, useTheme } from '@/stores/settings';
import { useStatistics } from '@/stores/statistics';
import { DailyChart } from './DailyChart';

interface FigureProps {
  label: string;
  value: string | number;
  note?: string;
}

function Figure({ label, value, note }: FigureProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
      style={[layout.card, styles.figure, { backgroundColor: theme.card }]}
    >
      <Words size="small" tone="secondText">
        {label}
      </Words>
      <Words size="figure">{value}</Words>
      {note ? (
        <Words size="small" tone="secondText">
          {note}
        </Words>
      ) : null}
    </View>
  );
}

function Figures({ statistics }: { statistics: Statistics }): ReactElement {
  const { week, month, year, lastDays, streak, onTime, withDueDate, missed } = statistics;
  return (
    <Form>
      <SectionHeading>Completed tasks</SectionHeading>
      <View style={layout.wrappingRow}>
        <Figure label="This week" value={week} />
        <Figure label="This month" value={month} />
        <Figure label="This year" value={year} />
      </View>
      <DailyChart days={lastDays} />
      <View style={layout.wrappingRow}>
        <Figure
          label="Current streak"
          value={counted(streak, 'day')}
          note={streak > 0 ? 'in a row' : 'Tick a task to start'}
        />
        <Figure
          label="On-time rate"
          value={onTimeRate(statistics)}
          note={withDueDate > 0 ? `${onTime} of ${withDueDate}` : 'No dated tasks done'}
        />
      </View>
      <View style={layout.row}>
        <Figure label="Missed" value={missed} note="repeats never ticked or skipped" />
      </View>
    </Form>
  );
}

export function StatisticsScreen(): ReactElement {
  const weekStart = useSettings((settings) => settings.weekStart);
  const { data, failure, retry } = useStatistics(weekStart);
  return (
    <Page title="Statistics">
      {failure ? (
        <LoadFailure what="the statistics" cause={failure} retry={retry} />
      ) : (
        data && <Figures statistics={data} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
