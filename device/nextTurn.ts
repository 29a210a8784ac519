/** Resolves once touches and frames have had the thread. A timer would stop in the background. */
export const nextTurn = (): Promise<void> =>
  new Promise((resolve) => requestIdleCallback(() => resolve()));
