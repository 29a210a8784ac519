import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from './layout';

/** While `when` holds, its content is out of reach of screen readers and the Tab key. */
export function Concealed({
  when,
  children,
}: {
  when: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={layout.fill} collapsable={false} aria-hidden={when} {...{ inert: when }}>
      {children}
    </View>
  );
}
