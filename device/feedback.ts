import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Refusal } from '@/domain/errors';

export const appName = Constants.expoConfig?.name ?? '';
export const appVersion = Constants.expoConfig?.version ?? '';

/** Opens a new mail to the configured address, if there is one. Rejects with no mail app. */
export async function composeFeedback(body?: string): Promise<void> {
  const address: string = Constants.expoConfig?.extra?.feedbackAddress ?? '';
  const subject = `Feedback on ${appName} ${appVersion}`;
  // On iOS the composer knows Apple's Mail alone.
  if (await isAvailableAsync()) {
    await composeAsync({ recipients: address ? [address] : [], subject, body });
  } else {
    const recipient = address.split('@').map(encodeURIComponent).join('@');
    const text = body ? `&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}` : '';
    await openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}${text}`).catch(() => {
      throw new Refusal('No mail app is set up on this phone. Add one, then try again.');
    });
  }
}
