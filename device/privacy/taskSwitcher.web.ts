/** A page has no say in the browser's tab previews. */
export const hideInTaskSwitcher = (): (() => void) => () => undefined;
