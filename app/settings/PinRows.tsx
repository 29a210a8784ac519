import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormRow, ValueButton } from '@/components/common/FormRow';
import { layout } from '@/components/common/layout';
import { Segments } from '@/components/common/Segments';
import { useLock } from '@/stores/lock';

const OFF_OR_ON = [
  { value: false, label: 'Off' },
  { value: true, label: 'On' },
];

export function PinRows(): ReactElement {
  const navigation = useNavigation();
  const hasPin = useLock((lock) => lock.hasPin);
  function turn(isOn: boolean): void {
    if (isOn !== hasPin) navigation.navigate('Pin', { action: isOn ? 'set' : 'remove' });
  }
  return (
    <>
      <FormRow label="PIN lock">
        <Segments
          label="PIN lock"
          options={OFF_OR_ON}
          value={hasPin}
          onChange={turn}
          style={[layout.fill, { alignContent: 'stretch' }]}
        />
      </FormRow>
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
