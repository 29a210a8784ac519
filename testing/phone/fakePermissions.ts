import type { FakePhone } from './FakePhone';

/** What the library's permission modules answer. Android is version 13 or later. */
export function permissionStatus({ platform, permission, allowsSound }: FakePhone) {
  const isAllowed = permission === 'allowed';
  if (platform === 'android') {
    return {
      status: isAllowed ? 'granted' : 'denied',
      granted: isAllowed || permission === 'switchedOff',
      canAskAgain: permission !== 'blocked',
    };
  }
  const otherwise = permission === 'unasked' ? 'undetermined' : 'denied';
  const status = isAllowed ? 'granted' : otherwise;
  return { status, granted: isAllowed, canAskAgain: status !== 'denied', ios: { allowsSound } };
}

/** iOS asks once. Android asks twice, and only when the app has a channel. */
export function askForPermission(phone: FakePhone) {
  const { platform, permission, channels } = phone;
  const mayAsk =
    platform === 'ios'
      ? permission === 'unasked'
      : channels.size > 0 && (permission === 'unasked' || permission === 'refused');
  if (mayAsk) {
    phone.questionsShown++;
    const refusal = permission === 'unasked' ? 'refused' : 'blocked';
    phone.permission = phone.willAllow ? 'allowed' : refusal;
  }
  return permissionStatus(phone);
}
