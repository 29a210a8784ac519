/** "1 task", "40 tasks" */
export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const uncapitalised = (text: string): string => text.charAt(0).toLowerCase() + text.slice(1);

/** "Mon, Wed and Fri" */
export const listed = (items: string[]): string =>
  items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;

/** NaN unless the text is digits alone: `Number` would also take "" and "1e2". */
export const readWholeNumber = (text: string): number =>
  /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
