import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '@/domain/time/localDate';
import type { CalendarPage } from '@/services/calendar';
import { CalendarGrid } from './CalendarGrid';
import { PanelFoot, PanelHead, panelItems, PanelRow } from './DayPanel';
import type { PanelItem } from './DayPanel';
import { PeriodSwipe } from './PeriodSwipe';

/** How much of the panel's list a tap on a day brings into view on a short screen. */
const PANEL_PEEK = 130;
const DRAWN_AHEAD = 100;
const FROM_THE_TOP = { disabled: true };

const renderRow = ({ item }: { item: PanelItem }): ReactElement => <PanelRow item={item} />;

interface PageListProps {
  page: CalendarPage;
  /** Null stands for today. */
  onOpen: (date: LocalDate | null) => void;
  onStep: (direction: 1 | -1) => void;
}

/** The grid and the day panel scroll as one, because a small phone has no room for both. */
export const PageList = memo(function PageList({
  page,
  onOpen,
  onStep,
}: PageListProps): ReactElement {
  const items = useMemo(() => panelItems(page), [page]);
  const list = useRef<FlashListRef<PanelItem>>(null);
  const tapped = useRef<LocalDate | null>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [page.view]);

  function revealPanel(): void {
    if (!list.current || tapped.current !== page.date) return;
    tapped.current = null;
    const offset =
      list.current.getFirstItemOffset() + PANEL_PEEK - list.current.getWindowSize().height;
    if (offset > list.current.getAbsoluteLastScrollOffset()) {
      list.current.scrollToOffset({ offset, animated: true });
    }
  }

  function select(date: LocalDate): void {
    tapped.current = date;
    onOpen(date);
    revealPanel();
  }

  const head = (
    <View>
      {page.view !== 'day' && (
        <PeriodSwipe onStep={onStep}>
          <CalendarGrid page={page} onSelect={select} />
        </PeriodSwipe>
      )}
      <PanelHead
        date={page.date}
        title={page.view === 'day' ? 'On this day' : undefined}
        onToday={() => onOpen(null)}
      />
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderRow}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      drawDistance={DRAWN_AHEAD}
      maintainVisibleContentPosition={FROM_THE_TOP}
      onCommitLayoutEffect={revealPanel}
      ListHeaderComponent={head}
      ListFooterComponent={<PanelFoot isEmpty={items.length === 0} />}
    />
  );
});
