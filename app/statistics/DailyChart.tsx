import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import type { DayCount } from '@/domain/statistics/statistics';
import { dayAndMonth } from '@/domain/time/dateWords';
import { useTheme } from '@/stores/settings';

const HEIGHT = 140;
/** A day with nothing done keeps a sliver, so that the days can be counted. */
const SLIVER = 2;

export function DailyChart({ days }: { days: DayCount[] }): ReactElement {
  const theme = useTheme();
  const most = Math.max(...days.map((day) => day.count));
  const step = 100 / days.length;
  const spoken = days
    .filter((day) => day.count > 0)
    .map(({ date, count }) => `${dayAndMonth(date)}: ${count}`);

  return (
    <Card>
      <View style={styles.ends}>
        <Words role="heading">{`Last ${days.length} days`}</Words>
        <Words size="small" tone="secondText">
          {most > 0 ? `Best day: ${most}` : 'Nothing completed'}
        </Words>
      </View>
      <View accessible role="img" aria-label={`Completed each day. ${spoken.join(', ') || 'None'}`}>
        <Svg aria-hidden width="100%" height={HEIGHT}>
          {days.map(({ date, count }, index) => {
            const height = SLIVER + (count && ((HEIGHT - SLIVER) * count) / most);
            return (
              <Rect
                key={date}
                x={`${(index + 0.12) * step}%`}
                y={HEIGHT - height}
                width={`${step * 0.76}%`}
                height={height}
                rx={1.5}
                fill={count > 0 ? theme.solid : theme.pressed}
              />
            );
          })}
        </Svg>
      </View>
      <View aria-hidden style={styles.ends}>
        {[days[0] && dayAndMonth(days[0].date), 'Today'].map((label) => (
          <Words key={label} size="small" tone="secondText">
            {label}
          </Words>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
  },
});
