import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { GAP, PADDING, TARGET } from '@/constants/theme';
import type { DateOrder } from '@/domain/time/dateOrder';
import { isSilenced, useReminderHealth } from '@/stores/reminderHealth';
import type { PhraseChoices, Reading } from './usePhrase';

/** Beyond this it scrolls, so that large text leaves room for the list. */
const MOST_OF_SCREEN = 0.4;
const TYPING_PAUSE_MS = 1000;

interface PreviewRowProps {
  reading: Reading;
  choices: PhraseChoices;
  onChoose: (choices: PhraseChoices) => void;
  onChooseOrder: (dateOrder: DateOrder) => void;
}

/** At every keystroke a phone's screen reader would talk over the keys. */
function useSpokenAfterPause(words: string | undefined): void {
  useEffect(() => {
    if (!words) return undefined;
    const pause = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(words),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(pause);
  }, [words]);
}

/** Once it shows, it stays and never shrinks, so that a half-typed word does not move the list. */
export function PreviewRow({
  reading: { phrase, preview, isInterpreted, offer, otherOrder },
  choices,
  onChoose,
  onChooseOrder,
}: PreviewRowProps): ReactElement | null {
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  const [tallest, setTallest] = useState(0);
  const isBlocked = useReminderHealth(isSilenced) && preview.willRing;
  const words = isBlocked ? `${preview.words} · will not ring` : preview.words;
  const canSwitch = isInterpreted || choices.isPlain;
  const isShown = canSwitch || !!offer || phrase.unread.length > 0 || tallest > 0;
  useSpokenAfterPause(isShown ? words : undefined);
  if (!isShown) return null;

  const tone = isBlocked || preview.hasPassed ? 'error' : 'text';
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[styles.frame, { maxHeight }]}
      contentContainerStyle={{ minHeight: Math.min(tallest, maxHeight) }}
      onContentSizeChange={(_, height) => setTallest((before) => Math.max(before, height))}
    >
      {canSwitch ? (
        <Tappable
          look="bare"
          onPress={() => onChoose({ ...choices, isPlain: !choices.isPlain })}
          style={styles.line}
        >
          <View style={[layout.centredRow, styles.words]}>
            <Words size="small" tone={tone} style={styles.words}>
              {words}
            </Words>
            {preview.willRing && !isBlocked && <Icon name="bell" size={14} />}
          </View>
          <Words size="small" tone="secondText" style={styles.switch}>
            {choices.isPlain ? 'Read the date' : 'Keep as text'}
          </Words>
        </Tappable>
      ) : (
        <View style={styles.line}>
          <Words size="small" tone="secondText" style={styles.words}>
            {words}
          </Words>
        </View>
      )}
      {(offer || otherOrder) && (
        <View style={[layout.wrappingRow, styles.offers]}>
          {offer && (
            <Button
              size="small"
              label={offer.isTaken ? "Don't repeat" : `Repeat ${offer.word}?`}
              onPress={() => onChoose({ takenOffer: offer.isTaken ? undefined : offer.word })}
            />
          )}
          {otherOrder && (
            <Button
              size="small"
              label={otherOrder.label}
              onPress={() => onChooseOrder(otherOrder.dateOrder)}
            />
          )}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0, marginBottom: -GAP },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: GAP,
    minHeight: TARGET,
    paddingHorizontal: PADDING,
    // Two lines of text just fit the least height.
    paddingVertical: 4,
  },
  words: { flexShrink: 1 },
  switch: { marginLeft: 'auto', textDecorationLine: 'underline' },
  offers: { paddingBottom: GAP },
});
