import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { Grid } from '@/components/common/Grid';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';

/** Any larger, and "Wed" would not fit a seventh of a small phone. */
const MAX_TEXT_SCALE = 1.3;

interface DayTogglesProps<Day> {
  days: Day[];
  chosen: Day[];
  onChange: (chosen: Day[]) => void;
  labelOf: (day: Day) => string;
  /** For screen readers. */
  nameOf: (day: Day) => string;
}

/** Days to turn on and off, seven across. */
export function DayToggles<Day>(props: DayTogglesProps<Day>): ReactElement {
  const { days, chosen, onChange, labelOf, nameOf } = props;
  return (
    <Grid across={7} isFilled>
      {days.map((day) => {
        const others = chosen.filter((other) => !isEqual(other, day));
        const isChosen = others.length < chosen.length;
        return (
          <Tappable
            key={nameOf(day)}
            role="checkbox"
            aria-checked={isChosen}
            aria-label={nameOf(day)}
            look={isChosen ? 'solid' : 'outline'}
            hitSlop={GAP / 2}
            onPress={() => onChange(isChosen ? others : [...chosen, day])}
          >
            <Words
              size="small"
              tone={isChosen ? 'onSolid' : 'text'}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={layout.centredText}
            >
              {labelOf(day)}
            </Words>
          </Tappable>
        );
      })}
    </Grid>
  );
}
