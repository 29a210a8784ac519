import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/common/Words';
import { FONT_SIZES, TARGET } from '@/constants/theme';
import type { Typeface } from '@/domain/notes/note';
import { FACES, useFontFamily } from './typefaces';

function Letters({ typeface }: { typeface: Typeface }): ReactElement {
  const fontFamily = useFontFamily(typeface);
  const fontSize = FONT_SIZES.large * FACES[typeface].scale;
  return (
    <Words allowFontScaling={false} style={[styles.letters, { fontFamily, fontSize }]}>
      Aa
    </Words>
  );
}

export function TypefaceSample({ typeface }: { typeface: Typeface }): ReactElement {
  // `useFonts` loads only what it was first given, and a list reuses its rows.
  return (
    <View aria-hidden style={styles.sample}>
      <Letters key={typeface} typeface={typeface} />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { width: TARGET },
  letters: { textAlign: 'center', lineHeight: 34 },
});
