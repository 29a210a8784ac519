import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import type { IconName } from '@/components/icons/Icon';
import { GAP, PADDING, RADIUS, ROW_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { layout } from './layout';
import { SectionHeading } from './states';
import { Tappable } from './Tappable';
import type { TappableProps } from './Tappable';
import { useSpokenChange } from './useSpokenChange';
import { Words } from './Words';
import type { WordsProps } from './Words';

interface FormRowProps {
  /** Left out, the row continues the one above it. */
  label?: string;
  children: ReactNode;
}

const NARROWEST_FOR_TWO_CELLS = 310;

/** A tinted label cell of about a third, then the value cells. With large text the label goes above. */
export function FormRow({ label, children }: FormRowProps): ReactElement {
  const theme = useTheme();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < NARROWEST_FOR_TWO_CELLS) {
    return (
      <View>
        {label ? <SectionHeading>{label}</SectionHeading> : null}
        <View style={layout.row}>{children}</View>
      </View>
    );
  }
  return (
    <View style={layout.row}>
      <View
        style={[styles.label, !!label && { backgroundColor: theme.field, minHeight: ROW_HEIGHT }]}
      >
        {label ? <Words>{label}</Words> : null}
      </View>
      <View style={[layout.fill, layout.row]}>{children}</View>
    </View>
  );
}

/** A value that is only read. `children` are any buttons that go with it. */
export function FactRow({
  label,
  value,
  children,
}: {
  label: string;
  value: string;
  children?: ReactNode;
}): ReactElement {
  const theme = useTheme();
  return (
    <FormRow label={label}>
      <View
        accessible
        role="group"
        aria-label={`${label}: ${value}`}
        style={[styles.value, styles.fact, { backgroundColor: theme.card }]}
      >
        <Words style={styles.valueText}>{value}</Words>
      </View>
      {children}
    </FormRow>
  );
}

interface ValueButtonProps extends Omit<TappableProps, 'children'> {
  /** Read out before the value. Leave it out when the value says it all. */
  label?: string;
  value: string;
  icon?: IconName | null;
  size?: WordsProps['size'];
}

/** Shows a value, and opens the way to change it. */
export function ValueButton({
  label,
  value,
  icon = 'down',
  size,
  style,
  ...rest
}: ValueButtonProps): ReactElement {
  return (
    <Tappable aria-label={label && `${label}: ${value}`} {...rest} style={[styles.value, style]}>
      <Words size={size} style={styles.valueText}>
        {value}
      </Words>
      {icon && <Icon name={icon} size={16} />}
    </Tappable>
  );
}

/** The error or remark that belongs to the field above it. */
export function FieldNote({ error, note }: { error?: string; note?: string }): ReactElement | null {
  useSpokenChange(error);
  if (!error && !note) return null;
  return (
    <Words
      size="small"
      tone={error ? 'error' : 'secondText'}
      role={error ? 'alert' : undefined}
      style={styles.note}
    >
      {error ?? note}
    </Words>
  );
}

const styles = StyleSheet.create({
  label: { width: '30%', paddingLeft: PADDING, justifyContent: 'center', borderRadius: RADIUS },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: GAP,
  },
  fact: { borderRadius: RADIUS },
  valueText: { flexShrink: 1 },
  note: { flexShrink: 1, paddingHorizontal: PADDING },
});
