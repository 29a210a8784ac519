import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { markMatches } from '@/domain/search/matches';
import { useTheme } from '@/stores/settings';

/** Goes inside other text, and takes its size and typeface. */
export function Marked({ text, words }: { text: string; words: string[] }): ReactElement {
  const theme = useTheme();
  const mark = { backgroundColor: theme.solid, color: theme.onSolid };
  return (
    <>
      {markMatches(text, words).map((span, index) =>
        span.isMatch ? (
          <Text key={index} testID="match" style={mark}>
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </>
  );
}
