/** A closed tab runs nothing. */
export function defineBackgroundTasks(): void {}
