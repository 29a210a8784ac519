import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PADDING, RADIUS } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { IconButton } from './Button';
import { layout } from './layout';
import { Words } from './Words';

interface ActionBarProps {
  title: string;
  onBack: () => void;
  backLabel?: string;
  children?: ReactNode;
}

/** Back, the title and the actions, at the bottom where the thumb is. */
export function ActionBar({
  title,
  onBack,
  backLabel = 'Back',
  children,
}: ActionBarProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton icon="back" label={backLabel} onPress={onBack} />
      <View style={[styles.title, { backgroundColor: theme.field }]}>
        <Words role="heading" size="large" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Words>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56 },
  title: { flex: 1, justifyContent: 'center', paddingHorizontal: PADDING, borderRadius: RADIUS },
});
