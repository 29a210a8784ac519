import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/common/states';
import { Words } from '@/components/common/Words';
import { repeatInWords } from '@/domain/repeats/repeatWords';
import type { RepeatRule } from '@/domain/repeats/rule';
import type { Located } from '@/domain/series/occurrences';
import { lastInWords, nextDatesInWords } from '@/domain/tasks/previewWords';
import { dueInWords } from '@/domain/tasks/taskWords';
import { useNow } from '@/stores/now';

/** Beyond this it scrolls, so that a field stays in view above the keyboard. */
const MOST_OF_SCREEN = 0.28;

interface RuleSummaryProps {
  /** Null while it cannot be put in words. */
  rule: RepeatRule | null;
  preview: Located | null;
}

/** The rule in words, and when it falls. */
export function RuleSummary({ rule, preview }: RuleSummaryProps): ReactElement {
  const now = useNow();
  const { height } = useWindowDimensions();
  const lines = preview
    ? [
        `Due ${dueInWords(preview.occurrence, now)}`,
        nextDatesInWords(preview, now),
        lastInWords(preview, now),
      ]
    : ['Put the rule right to see its dates'];
  return (
    <ScrollView
      role="group"
      aria-label="Summary"
      tabIndex={0}
      style={[styles.summary, { maxHeight: height * MOST_OF_SCREEN }]}
    >
      <Card>
        {rule && <Words aria-live="polite">{repeatInWords(rule, now)}</Words>}
        <Words size="small" tone="secondText">
          {lines.filter(Boolean).join('\n')}
        </Words>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 0, flexShrink: 0 } });
