import type { Phone } from './Phone';

/** Presses a button that starts a mail, and gives the mail's fields. No mail app is opened. */
export async function mailFrom(phone: Phone, button: string) {
  await phone.page.evaluate(() => void (window.open = (address) => (window.opened = address)));
  await phone.button(button).click();
  const address = await phone.page.waitForFunction(() => window.opened);
  return Object.fromEntries(new URL(await address.jsonValue()).searchParams);
}
