/** Tells `listener` of each error that nothing caught, before React Native ends the app for it. */
export function watchUncaughtErrors(listener: (error: unknown) => void): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    handle(error, isFatal);
  });
}
