import type { DateOrder } from '@/domain/time/dateOrder';

const NOVEMBER_22 = Date.UTC(2000, 10, 22);

/** Reads the text, since `formatToParts` has been wrong or absent in Hermes on iOS. */
export function dateOrderIn(locale: string): DateOrder {
  try {
    const options = { month: 'numeric', day: 'numeric', timeZone: 'UTC' } as const;
    const written = new Intl.DateTimeFormat(locale, options).format(NOVEMBER_22);
    return /11\D+22/.test(written) ? 'monthFirst' : 'dayFirst';
  } catch {
    // Intl refuses a malformed tag, and a phone's region can be any text that its maker set.
    return 'dayFirst';
  }
}
