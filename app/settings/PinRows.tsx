import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormRow, ValueButton } from '@/components/common/FormRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useLock } from '@/stores/lock';

export function PinRows(): ReactElement {
  const navigation = useNavigation();
  const hasPin = useLock((lock) => lock.hasPin);
  return (
    <>
      <SwitchRow
        label="PIN lock"
        isOn={hasPin}
        onPress={() => navigation.navigate('Pin', { action: hasPin ? 'remove' : 'set' })}
      />
      {hasPin && (
        <FormRow>
          <ValueButton
            value="Change PIN"
            icon="forward"
            onPress={() => navigation.navigate('Pin', { action: 'change' })}
          />
        </FormRow>
      )}
    </>
  );
}
