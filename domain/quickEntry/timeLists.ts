import { twoDigits } from '@/domain/time/localDate';
import type { LocalTime } from '@/domain/time/localDate';
import type { Part } from './parts';

const LIST = /^\s*(?:[,&]|(?:,\s*)?and)\s*$/;
const RANGE = /\bbetween\s+\d|(?:\d|[ap]m)\s*(?:to|[-–])\s*\d\d?(?::|\s?[ap]m)/;
const OF_24_HOURS = /\b(?:0\d|1[3-9]|2\d):\d\d/;
const EITHER_HALF = /(?:^|\s)([1-6])(:\d\d)$/;

/** With no am or pm, 1 to 6 are afternoon unless the list is in 24-hour times. */
function joined(list: Part[], text: string): Part {
  const [first, { end }] = [list[0]!, list.at(-1)!];
  if (list.length === 1) return first;
  const hoursOn = OF_24_HOURS.test(text.slice(first.start, end)) ? 0 : 12;
  const [time, ...otherTimes] = list.map((part): LocalTime => {
    const [, hour, minutes] = EITHER_HALF.exec(text.slice(part.start, part.end)) ?? [];
    return hour ? `${twoDigits(Number(hour) + hoursOn)}${minutes}` : part.time!;
  });
  return { ...first, end, time, otherTimes };
}

/** Times that are listed together are one part, if the repeat can have several and they are no range. */
export function withTimeLists(parts: Part[], text: string): Part[] {
  if (!parts.some(({ repeat }) => repeat && !repeat.fromCompletion) || RANGE.test(text))
    return parts;
  const lists: Part[][] = [];
  for (const part of parts) {
    const last = lists.at(-1)?.at(-1);
    const isListed =
      part.time && !part.date && last?.time && LIST.test(text.slice(last.end, part.start));
    if (isListed) lists.at(-1)!.push(part);
    else lists.push([part]);
  }
  return lists.map((list) => joined(list, text));
}
