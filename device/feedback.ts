import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';

export const appName = Constants.expoConfig?.name ?? '';
export const appVersion = Constants.expoConfig?.version ?? '';

/** Opens a new mail to the configured address, if there is one. Rejects with no mail app. */
export async function composeFeedback(body?: string): Promise<void> {
  const address: string = Constants.expoConfig?.extra?.feedbackAddress ?? '';
  const subject = `Feedback on ${appName} ${appVersion}`;
  // In a browser the composer writes spaces as "+". On iOS it knows Apple's Mail alone.
  if (Platform.OS !== 'web' && (await isAvailableAsync())) {
    await composeAsync({ recipients: address ? [address] : [], subject, body });
  } else {
    const recipient = address.split('@').map(encodeURIComponent).join('@');
    const text = body ? `&body=${encodeURIComponent(body.replaceAll('\n', '\r\n'))}` : '';
    await openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}${text}`);
  }
}
