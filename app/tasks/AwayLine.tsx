import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/components/common/layout';
import { Tappable } from '@/components/common/Tappable';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { GAP, PADDING } from '@/constants/theme';
import { counted } from '@/domain/words';
import { useAwayCount } from '@/stores/away';
import { useTheme } from '@/stores/settings';

/** Goes under the list: it comes a moment after the rows, and above them it would move them. */
export function AwayLine(): ReactElement | null {
  const theme = useTheme();
  const navigation = useNavigation();
  const count = useAwayCount();
  if (count === 0) return null;
  return (
    <Tappable
      actsOnce
      onPress={() => navigation.navigate('Away')}
      style={[layout.centredRow, styles.line, { backgroundColor: theme.field }]}
    >
      <Icon name="bell" size={16} />
      <Words size="small" bold style={layout.fill}>
        {`${counted(count, 'reminder')} while you were away`}
      </Words>
      <Icon name="forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ line: { paddingHorizontal: PADDING, paddingVertical: GAP } });
