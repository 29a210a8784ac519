import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TextField } from '@/components/common/TextField';
import { FONTS } from '@/constants/theme';
import { markedRuns } from './markedRuns';
import type { MarkedFieldProps } from './markedRuns';

/**
 * Android refuses a value beside children, and iOS would show both. So text with no marks is a value,
 * which also clears the field in the usual way. The children spell exactly what was typed, and so the
 * phone keeps its cursor and the word that the keyboard is composing. iOS compares bare text while the
 * field has an emoji or dictation, so the marks can lag there; the preview does not.
 */
export function MarkedField({ value, marks, ...rest }: MarkedFieldProps): ReactElement {
  if (marks.length === 0) return <TextField {...rest} value={value} />;
  return (
    <TextField {...rest}>
      <Text>
        {markedRuns(value, marks).map(({ text, isMarked }, index) => (
          <Text key={index} style={isMarked && styles.mark}>
            {text}
          </Text>
        ))}
      </Text>
    </TextField>
  );
}

const styles = StyleSheet.create({
  mark: { fontFamily: FONTS.bold, textDecorationLine: 'underline' },
});
