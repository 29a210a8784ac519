import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hexagon } from '@/components/icons/Hexagon';
import { GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { Button } from './Button';
import { layout } from './layout';
import type { Option } from './Segments';
import { Sheet } from './Sheet';
import { openSheet } from './sheets';
import { Tappable } from './Tappable';
import { Words } from './Words';

export function OptionRow({
  label,
  isChosen,
  onPress,
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}): ReactElement {
  const theme = useTheme();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && { backgroundColor: theme.field }]}
    >
      <Words style={layout.fill}>{label}</Words>
      <Hexagon size={20} fill={isChosen ? theme.solid : undefined} />
    </Tappable>
  );
}

/** One of a list, with the current choice marked. Undefined if dismissed. */
export const choose = <Value,>(
  title: string,
  options: readonly Option<Value>[],
  current: Value | undefined,
): Promise<Value | undefined> =>
  openSheet<Value>((close) => (
    <Sheet title={title} onCancel={() => close()}>
      <View role="radiogroup" aria-label={title} style={layout.stack}>
        {options.map(({ value, label }) => (
          <OptionRow
            key={label}
            label={label}
            isChosen={value === current}
            onPress={() => close(value)}
          />
        ))}
      </View>
    </Sheet>
  ));

interface Question<Value> {
  title: string;
  message?: string;
  answers: readonly (Option<Value> & { destructive?: boolean })[];
}

/** A menu or a question: one button for each answer. Undefined if dismissed. */
export const ask = <Value,>({
  title,
  message,
  answers,
}: Question<Value>): Promise<Value | undefined> =>
  openSheet<Value>((close) => (
    <Sheet title={title} onCancel={() => close()}>
      {message ? <Words style={layout.card}>{message}</Words> : null}
      {answers.map(({ value, label, destructive }) => (
        <Button
          key={label}
          label={label}
          destructive={destructive}
          onPress={() => close(value)}
          style={styles.answer}
        />
      ))}
    </Sheet>
  ));

/** Asks before something that cannot be undone. */
export async function confirmLoss(
  title: string,
  message: string,
  action: string,
): Promise<boolean> {
  const answers = [{ value: true, label: action, destructive: true }];
  return (await ask({ title, message, answers })) === true;
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: ROW_HEIGHT,
    padding: PADDING,
  },
  answer: { minHeight: ROW_HEIGHT },
});
