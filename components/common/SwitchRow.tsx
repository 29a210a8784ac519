import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Hexagon } from '@/components/icons/Hexagon';
import { PADDING } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { FormRow } from './FormRow';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
}

/** A form row whose value is On or Off. */
export function SwitchRow({ label, isOn, onPress }: SwitchRowProps): ReactElement {
  const theme = useTheme();
  return (
    <FormRow label={label}>
      <Tappable
        role="switch"
        aria-label={label}
        aria-checked={isOn}
        onPress={onPress}
        style={[layout.centredRow, styles.value]}
      >
        <Words style={layout.fill}>{isOn ? 'On' : 'Off'}</Words>
        <Hexagon size={20} fill={isOn ? theme.solid : undefined} />
      </Tappable>
    </FormRow>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, paddingHorizontal: PADDING } });
