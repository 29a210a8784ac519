import { addDays, twoDigits } from '@/domain/time/localDate';
import { keepNote, zipOf } from './importFiles';
import { seededRandom } from './seededRandom';

function words(random, count: number) {
  const word = () => random.between(1000, 2 ** 31).toString(36);
  return Array.from({ length: count }, word).join(' ');
}

/** Tasks over five years, most of them dated and timed. */
export function csvOfRows(count: number, doneShare = 0.9) {
  const random = seededRandom(2);
  const rows = Array.from({ length: count }, () => {
    const date = addDays('2023-01-01', random.between(0, 1825)).split('-').reverse().join('/');
    const time = `${twoDigits(random.between(0, 23))}:${twoDigits(random.between(0, 59))}`;
    const due = random.chance(0.9) ? `${date} ${time}` : '';
    const notes = random.chance(0.3) ? `"Café, ${words(random, 20)}"` : '';
    return [words(random, 4), due, random.chance(doneShare) ? 'Yes' : '', notes].join();
  });
  return Buffer.from(['Title,Due date,Done,Notes', ...rows].join('\r\n'));
}

/** Notes of 2 KB, a quarter of them lists, each with the page that Takeout puts beside it. */
export function archiveOfNotes(count: number, compression?: 'STORE', photoCount = 0) {
  const random = seededRandom(3);
  const photo = new Uint8Array(3 * 2 ** 20);
  const files = {};
  for (let index = 0; index < count; index++) {
    const lines = Array.from({ length: 20 }, () => words(random, 15));
    const content = random.chance(0.25)
      ? { textContent: undefined, listContent: lines.map((text) => ({ text, isChecked: false })) }
      : { textContent: lines.join('\n') };
    files[`Takeout/Keep/${index}.json`] = keepNote({ title: words(random, 3), ...content });
    files[`Takeout/Keep/${index}.html`] = '<html></html>';
    if (index < photoCount) files[`Takeout/Keep/${index}.jpg`] = photo;
  }
  return zipOf(files, compression);
}

export function markdownOfSize(bytes: number) {
  const random = seededRandom(4);
  const section = () =>
    `## ${words(random, 3)}\n\n${words(random, 40)} **${words(random, 2)}**\n\n- [x] ${words(random, 5)}\n  - [ ] ${words(random, 5)}\n\n`;
  return Buffer.from(Array.from({ length: bytes / section().length }, section).join(''));
}

/** Lines that each have `start` and then that many words. */
export function linesOfSize(bytes: number, start: string, wordCount: number) {
  const random = seededRandom(5);
  const lines: string[] = [];
  for (let size = 0; size < bytes; size += lines.at(-1).length + 1) {
    lines.push(start + words(random, wordCount));
  }
  return lines.join('\n');
}
