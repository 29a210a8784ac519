// Shows what the app's own rules make of an input. See docs/development.md.
import { createInterface } from 'node:readline';
import { replayStory } from '@/testing/story/replay';
import { inspectImport } from './inspectImport';
import { inspectPhrase, inspectReminders, inspectRepeat } from './inspectRules';

const LINE_KINDS = new Map<string, (input: never) => unknown>([
  ['phrase', inspectPhrase],
  ['repeat', inspectRepeat],
  ['reminders', inspectReminders],
  ['story', replayStory],
]);

async function main([kind = '', path]: string[]): Promise<void> {
  if (kind === 'import' && path) return console.log(JSON.stringify(await inspectImport(path)));
  const answer = LINE_KINDS.get(kind);
  if (!answer) {
    const kinds = [...LINE_KINDS.keys(), 'import FILE'];
    throw new Error(`Usage: npm run -s inspect -- ${kinds.join(' | ')}`);
  }
  for await (const line of createInterface({ input: process.stdin })) {
    if (!line.trim()) continue;
    try {
      console.log(JSON.stringify(await answer(JSON.parse(line) as never)));
    } catch (error) {
      console.log(JSON.stringify({ error: (error as Error).message }));
      process.exitCode = 1;
    }
  }
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
