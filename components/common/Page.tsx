import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { ActionBar } from './ActionBar';
import { Backdrop } from './Backdrop';
import { layout } from './layout';
import { Toasts } from './Toasts';
import { Words } from './Words';

interface PageProps {
  title: string;
  /** Buttons for the bar, after the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** A screen outside the tabs: its content, then the action bar. */
export function Page({ title, actions, children }: PageProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Backdrop>
      <View style={styles.content}>
        {children}
        <View style={styles.toasts}>
          <Toasts actsOnce />
        </View>
      </View>
      <ActionBar title={title} onBack={() => navigation.goBack()}>
        {actions}
      </ActionBar>
    </Backdrop>
  );
}

/** Goes above a list. It is as high as a toast, which lies over it and so covers no row. */
export function PageHeading({ children }: { children: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Words role="heading" size="large" numberOfLines={2}>
        {children}
      </Words>
    </View>
  );
}

/** Stacks its rows up from the bottom, and scrolls when they do not fit. */
export function Form({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<ScrollViewInstance>;
}): ReactElement {
  return (
    <ScrollView
      ref={ref}
      style={layout.fill}
      contentContainerStyle={styles.form}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: GAP, paddingTop: GAP },
  // At the top, because the form's controls are at the bottom.
  toasts: { position: 'absolute', top: GAP, left: 0, right: 0 },
  heading: { minHeight: ROW_HEIGHT, justifyContent: 'center', paddingHorizontal: PADDING },
  form: { flexGrow: 1, justifyContent: 'flex-end', gap: GAP },
});
