import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export const PIN = '4829';
export const LOCK = 'Enter your PIN';

export const pinField = (phone: Phone, label = LOCK) =>
  phone.page.getByLabel(label, { exact: true });

export const pinSwitch = ({ page }: Phone) => page.getByRole('switch', { name: 'PIN lock' });

export async function enter(phone: Phone, pin: string, label = LOCK) {
  await pinField(phone, label).fill(pin);
  await pinField(phone, label).press('Enter');
}

/** Goes from a tab to Settings, and stays there. */
export async function turnLockOn(phone: Phone) {
  await phone.openSettings();
  await pinSwitch(phone).click();
  await enter(phone, PIN, 'New PIN');
  await enter(phone, PIN, 'Repeat the new PIN');
  await expect(pinSwitch(phone)).toBeChecked();
}

export const setVisibility = ({ page }: Phone, value: string) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

export async function leaveFor(phone: Phone, ms: number) {
  await setVisibility(phone, 'hidden');
  await phone.passTime(ms);
  await setVisibility(phone, 'visible');
}
