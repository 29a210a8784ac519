import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hexagon } from '@/components/icons/Hexagon';
import { GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { Button } from './Button';
import { layout } from './layout';
import type { ChoiceProps, Option } from './Segments';
import { Sheet } from './Sheet';
import { openSheet } from './sheets';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface OptionRowProps extends Omit<Option<unknown>, 'value'> {
  role?: 'radio' | 'checkbox';
  isChosen: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  detail,
  role = 'radio',
  isChosen,
  onPress,
}: OptionRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable
      role={role}
      aria-checked={isChosen}
      aria-label={detail ? `${label}: ${detail}` : undefined}
      onPress={onPress}
      style={[styles.option, isChosen && { backgroundColor: theme.field }]}
    >
      <View style={layout.fill}>
        <Words>{label}</Words>
        {detail ? (
          <Words size="small" tone="secondText">
            {detail}
          </Words>
        ) : null}
      </View>
      <Hexagon size={20} fill={isChosen ? theme.solid : undefined} />
    </Tappable>
  );
}

export function OptionList<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={layout.stack}>
      {props.options.map(({ value, label, detail }) => (
        <OptionRow
          key={label}
          label={label}
          detail={detail}
          isChosen={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

/** One of a list, with the current choice marked. Undefined if dismissed. */
export const choose = <Value,>(
  title: string,
  options: readonly Option<Value>[],
  current: Value | undefined,
  message?: string,
): Promise<Value | undefined> =>
  openSheet<Value>((close) => (
    <Sheet title={title} onCancel={() => close()}>
      {message ? <Words style={layout.card}>{message}</Words> : null}
      <OptionList label={title} options={options} value={current} onChange={close} />
    </Sheet>
  ));

interface Question<Value> {
  title: string;
  message?: string;
  answers: readonly (Option<Value> & { destructive?: boolean })[];
  /** For a question that lies over rows, which a second tap on an answer would reach. */
  actsOnce?: boolean;
}

/** A menu or a question: one button for each answer. Undefined if dismissed. */
export const ask = <Value,>({
  title,
  message,
  answers,
  actsOnce,
}: Question<Value>): Promise<Value | undefined> =>
  openSheet<Value>((close) => (
    <Sheet title={title} onCancel={() => close()}>
      {message ? <Words style={layout.card}>{message}</Words> : null}
      {answers.map(({ value, label, destructive }) => (
        <Button
          key={label}
          label={label}
          destructive={destructive}
          actsOnce={actsOnce}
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
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
  },
  answer: { minHeight: ROW_HEIGHT },
});
