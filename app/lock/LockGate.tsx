import { useEffect, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { CrashBoundary } from '@/app/navigation/CrashBoundary';
import { Backdrop } from '@/components/common/Backdrop';
import { Concealed } from '@/components/common/Concealed';
import { layout } from '@/components/common/layout';
import { useSheets } from '@/components/common/sheets';
import { captureBack } from '@/device/backButton';
import { hideInTaskSwitcher } from '@/device/privacy/taskSwitcher';
import { unlock, useLock, watchAbsence } from '@/stores/lock';
import { PinCheck } from './PinCheck';

/** Draws the lock over its children, which stay mounted so that no work in them is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const { hasPin, isLocked, awaySince } = useLock();
  const isCovered = isLocked || awaySince !== null;
  const sheets = useSheets((state) => state.open);

  useEffect(() => watchAbsence(), []);
  useEffect(() => (hasPin ? hideInTaskSwitcher() : undefined), [hasPin]);
  // Takes the keyboard from a covered field, before the lock's own field asks for it.
  useLayoutEffect(() => Keyboard.dismiss(), [isLocked]);
  // The latest claim on the button wins, so it is renewed when a sheet opens underneath.
  useEffect(() => (isLocked ? captureBack(() => undefined) : undefined), [isLocked, sheets]);

  return (
    <View style={layout.fill}>
      <View collapsable={false} style={[layout.fill, isCovered && styles.hidden]}>
        <Concealed when={isCovered}>{children}</Concealed>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <CrashBoundary>
            <Backdrop>
              {isLocked && (
                <PinCheck
                  label="Enter your PIN"
                  note="Your tasks and notes are locked. Reminders still ring."
                  action="Unlock"
                  onAccepted={unlock}
                />
              )}
            </Backdrop>
          </CrashBoundary>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: none`, with which a phone destroys the native views and the note editor's page.
  // Browsers alone know the last property.
  hidden: { opacity: 0, pointerEvents: 'none', ...{ contentVisibility: 'hidden' } },
});
