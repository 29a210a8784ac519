/** Text with case and accents removed. SQLite folds ASCII only, so rows store this form. */
export function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}
