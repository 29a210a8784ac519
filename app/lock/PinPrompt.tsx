import { useEffect, useRef, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import type { TextInputInstance } from 'react-native';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { TextField } from '@/components/common/TextField';
import { Words } from '@/components/common/Words';
import { Icon } from '@/components/icons/Icon';
import { FONT_SIZES, GAP, PADDING, ROW_HEIGHT } from '@/constants/theme';
import { isPin, PIN_MAX_DIGITS, PIN_RULE } from '@/domain/lock/pin';
import { core } from '@/services/wiring';

export interface PinPromptProps {
  label: string;
  note: string;
  action: string;
  /** Gets 4 to 6 digits. Resolves with what was wrong with them, if anything. */
  onSubmit: (pin: string) => Promise<string | void>;
  /** Takes the note's place, and disables the input. */
  obstacle?: ReactNode;
}

/** A label, the field, a note and one button, in the middle of the screen. */
export function PinPrompt({
  label,
  note,
  action,
  onSubmit,
  obstacle,
}: PinPromptProps): ReactElement {
  const field = useRef<TextInputInstance>(null);
  const isBusy = useRef(false);
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const isDisabled = Boolean(obstacle);

  useEffect(() => {
    if (!isDisabled) field.current?.focus();
  }, [isDisabled, label]);

  async function submit(): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    let fault: string | void = PIN_RULE;
    if (isPin(pin)) {
      setPin('');
      fault = await onSubmit(pin).catch((cause) =>
        core.failures.report("Couldn't reach the stored PIN", cause),
      );
    }
    isBusy.current = false;
    setError(fault ?? undefined);
    if (!fault) return;
    AccessibilityInfo.announceForAccessibility(fault);
    field.current?.focus();
  }

  function type(text: string): void {
    setPin(text.replace(/[^0-9]/g, ''));
    setError(undefined);
  }

  return (
    <ScrollView
      style={layout.fill}
      contentContainerStyle={styles.prompt}
      keyboardShouldPersistTaps="always"
    >
      <View style={layout.centredRow}>
        <Icon name="lock" />
        <Words role="heading" size="large" style={layout.fill}>
          {label}
        </Words>
      </View>
      <TextField
        ref={field}
        label={label}
        placeholder=""
        value={pin}
        onChangeText={type}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        readOnly={isDisabled}
        aria-disabled={isDisabled}
        invalid={error !== undefined}
        secureTextEntry
        inputMode="numeric"
        maxLength={PIN_MAX_DIGITS}
        autoComplete="off"
        importantForAutofill="no"
        style={[styles.digits, isDisabled && styles.disabled]}
      />
      {!obstacle && error && (
        <Words role="alert" size="small" tone="error">
          {error}
        </Words>
      )}
      {obstacle || (
        <Words size="small" tone="secondText">
          {note}
        </Words>
      )}
      <Button
        label={action}
        look="solid"
        disabled={isDisabled}
        onPress={submit}
        style={styles.go}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: PADDING + GAP,
    paddingVertical: PADDING,
  },
  digits: { fontSize: FONT_SIZES.large, letterSpacing: PADDING },
  disabled: { opacity: 0.45 },
  go: { minHeight: ROW_HEIGHT, marginTop: PADDING + GAP },
});
