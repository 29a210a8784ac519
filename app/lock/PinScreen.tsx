import { useState } from 'react';
import type { ReactElement } from 'react';
import { Page } from '@/components/common/Page';
import type { ScreenProps } from '@/components/routes';
import { removePin, setPin } from '@/stores/lock';
import { showToast } from '@/stores/toasts';
import { PinCheck } from './PinCheck';
import { PinPrompt } from './PinPrompt';

const WORDS = {
  set: { title: 'Set a PIN', outcome: 'PIN lock is on' },
  change: { title: 'Change PIN', outcome: 'PIN changed' },
  remove: { title: 'Turn off PIN lock', outcome: 'PIN lock is off' },
};

const WARNING =
  "A forgotten PIN can't be recovered. The only way back in is to reinstall the app, which deletes everything in it, so keep a backup.";

function NewPin({ onChosen }: { onChosen: (pin: string) => Promise<void> }): ReactElement {
  const [first, setFirst] = useState<string | null>(null);
  async function submit(pin: string): Promise<string | void> {
    if (first === null) return setFirst(pin);
    if (pin === first) return onChosen(pin);
    setFirst(null);
    return "The two PINs didn't match. Start again.";
  }
  return first === null ? (
    <PinPrompt
      label="New PIN"
      note={`Choose 4 to 6 digits. ${WARNING}`}
      action="Continue"
      onSubmit={submit}
    />
  ) : (
    <PinPrompt label="Repeat the new PIN" note={WARNING} action="Save PIN" onSubmit={submit} />
  );
}

export function PinScreen({ route, navigation }: ScreenProps<'Pin'>): ReactElement {
  const { action } = route.params;
  const [mayChoose, setMayChoose] = useState(action === 'set');

  function finish(): void {
    showToast(WORDS[action].outcome);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Page title={WORDS[action].title}>
      {mayChoose ? (
        <NewPin onChosen={(pin) => setPin(pin).then(finish)} />
      ) : (
        <PinCheck
          label="Current PIN"
          note="Enter the PIN that opens the app now."
          action={action === 'remove' ? 'Turn off' : 'Continue'}
          onAccepted={() => (action === 'remove' ? removePin().then(finish) : setMayChoose(true))}
        />
      )}
    </Page>
  );
}
