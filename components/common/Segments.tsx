import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { GAP } from '@/constants/theme';
import { Button } from './Button';
import { layout } from './layout';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, where the option is a row of a list. */
  detail?: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SegmentsProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<ViewStyle>;
  segmentStyle?: StyleProp<ViewStyle>;
}

/** A few options side by side, of which one is chosen. They wrap when the text is large. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  style,
  segmentStyle,
}: SegmentsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrappingRow, style]}>
      {options.map((option) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          size="small"
          look={option.value === value ? 'solid' : 'outline'}
          onPress={() => onChange(option.value)}
          style={[styles.segment, segmentStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: GAP } });
