const SLICE_MS = 40;

/**
 * For loops of synchronous file calls: awaiting the result lets touches and frames through now
 * and then. A timer for every piece would cost a frame each.
 */
export function createPause(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    since = performance.now();
  };
}
