import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/common/dialogs';
import { layout } from '@/components/common/layout';
import { Sheet } from '@/components/common/Sheet';
import { openSheet } from '@/components/common/sheets';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { findCountries } from '@/domain/holidays/holiday';

/** Enough to fill the screen. The rest of the list is drawn after these have been painted. */
const FIRST_ROWS = 20;

interface CountrySheetProps {
  current: string | null;
  close: (country?: string) => void;
}

function CountrySheet({ current, close }: CountrySheetProps): ReactElement {
  const [typed, setTyped] = useState('');
  const isSettled = useDeferredValue<string | null>(typed, null) === typed;
  const found = findCountries(typed, current);
  return (
    <Sheet
      title="Country"
      onCancel={() => close()}
      footer={
        <TextField
          label="Find a country"
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
        />
      }
    >
      {found.length === 0 ? (
        <Words tone="secondText" style={layout.card}>
          No holidays are available for a country of that name.
        </Words>
      ) : (
        <View role="radiogroup" aria-label="Country" style={layout.stack}>
          {(isSettled ? found : found.slice(0, FIRST_ROWS)).map(([code, name]) => (
            <OptionRow
              key={code}
              label={name}
              isChosen={code === current}
              onPress={() => close(code)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}

/** Undefined if dismissed. */
export const pickCountry = (current: string | null): Promise<string | undefined> =>
  openSheet<string>((close) => <CountrySheet current={current} close={close} />);
