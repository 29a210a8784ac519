export function watchUncaughtErrors(listener: (error: unknown) => void): void {
  window.addEventListener('error', ({ error }) => listener(error));
}
