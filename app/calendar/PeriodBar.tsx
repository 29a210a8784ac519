import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Words } from '@/components/common/Words';
import type { CalendarView } from '@/domain/calendar/period';

interface PeriodBarProps {
  view: CalendarView;
  title: string;
  onStep: (direction: 1 | -1) => void;
}

export function PeriodBar({ view, title, onStep }: PeriodBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton icon="back" label={`Previous ${view}`} look="bare" onPress={() => onStep(-1)} />
      <Words
        role="heading"
        aria-live="polite"
        size="large"
        maxFontSizeMultiplier={1.4}
        style={[layout.fill, layout.centredText]}
      >
        {title}
      </Words>
      <IconButton icon="forward" label={`Next ${view}`} look="bare" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', alignItems: 'center' } });
