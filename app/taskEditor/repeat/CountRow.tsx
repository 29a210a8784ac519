import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote, FormRow } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { GAP } from '@/constants/theme';
import { readWholeNumber } from '@/domain/words';

/** "days", or "day" after a 1. */
export const unitAfter = (typed: string, unit: string): string =>
  readWholeNumber(typed) === 1 ? unit : `${unit}s`;

interface CountRowProps {
  label: string;
  /** The field's name for screen readers. */
  name: string;
  value: string;
  onChange: (value: string) => void;
  /** A noun, or a control that chooses one. */
  unit: ReactNode;
  error: string | undefined;
  note?: string;
}

/** A typed number of something. */
export function CountRow(props: CountRowProps): ReactElement {
  const { label, name, value, onChange, unit, error, note } = props;
  return (
    <>
      <FormRow label={label}>
        <TextField
          label={name}
          placeholder=""
          value={value}
          invalid={!!error}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={onChange}
          style={layout.fill}
        />
        <View style={styles.unit}>
          {typeof unit === 'string' ? (
            <Words style={styles.noun}>{unitAfter(value, unit)}</Words>
          ) : (
            unit
          )}
        </View>
      </FormRow>
      <FieldNote error={error} note={note} />
    </>
  );
}

const styles = StyleSheet.create({
  unit: { flex: 2, justifyContent: 'center' },
  noun: { paddingLeft: GAP },
});
