import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';
import { useTheme } from '@/stores/settings';
import { ActionBar } from './ActionBar';
import { layout } from './layout';

interface SheetProps {
  title: string;
  onCancel: () => void;
  /** Buttons for the bar, after the title. */
  actions?: ReactNode;
  /** Stays above the bar while the content scrolls. */
  footer?: ReactNode;
  /** Goes above the content, and takes the rest of the screen. */
  stage?: ReactNode;
  children: ReactNode;
}

/** The panel that `openSheet` shows. */
export function Sheet({
  title,
  onCancel,
  actions,
  footer,
  stage,
  children,
}: SheetProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.panel,
        !!stage && layout.fill,
        { backgroundColor: theme.gradient[1], borderColor: theme.solid },
      ]}
    >
      {stage ? <View style={layout.fill}>{stage}</View> : null}
      <ScrollView
        style={styles.content}
        contentContainerStyle={layout.stack}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      {footer}
      <ActionBar title={title} backLabel="Cancel" onBack={onCancel}>
        {actions}
      </ActionBar>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0 },
  panel: {
    flexShrink: 1,
    marginTop: 'auto',
    margin: -GAP,
    padding: GAP,
    gap: GAP,
    borderTopWidth: 1,
  },
});
