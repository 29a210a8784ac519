import { View } from 'react-native';
import { OptionRow } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { FACES } from '@/components/notes/typefaces';
import { TypefaceSample } from '@/components/notes/TypefaceSample';
import { TYPEFACES } from '@/domain/notes/note';
import type { Typeface } from '@/domain/notes/note';

export const chooseTypeface = (current: Typeface): Promise<Typeface | undefined> =>
  openSheet<Typeface>((close) => (
    <Sheet title="Typeface" onCancel={() => close()}>
      <View role="radiogroup" aria-label="Typeface" style={layout.stack}>
        {TYPEFACES.map((typeface) => (
          <View key={typeface} style={layout.centredRow}>
            <TypefaceSample typeface={typeface} />
            <View style={layout.fill}>
              <OptionRow
                label={FACES[typeface].name}
                isChosen={typeface === current}
                onPress={() => close(typeface)}
              />
            </View>
          </View>
        ))}
      </View>
    </Sheet>
  ));
