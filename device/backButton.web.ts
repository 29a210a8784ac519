const claims: object[] = [];

/** Escape stands in for Android's back button. As there, the latest claim on it wins. */
export function captureBack(onBack: () => void): () => void {
  const onKey = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && claims.at(-1) === onKey) onBack();
  };
  claims.push(onKey);
  document.addEventListener('keydown', onKey, true);
  return () => {
    claims.splice(claims.indexOf(onKey), 1);
    document.removeEventListener('keydown', onKey, true);
  };
}
