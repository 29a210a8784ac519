import { findNotes, findTasks } from '@/data/search';
import type { FoundNote } from '@/data/search';
import { plainText } from '@/domain/notes/document';
import { readDocument } from '@/domain/notes/documentCheck';
import { noteHeading } from '@/domain/notes/note';
import type { NoteSummary } from '@/domain/notes/note';
import { excerptFor, searchWords } from '@/domain/search/matches';
import type { Task } from '@/domain/tasks/task';
import { query } from '@/services/core';
import type { Core } from '@/services/core';

export interface SearchQuery {
  text: string;
  limits: { tasks: number; notes: number };
}

/** Few enough tasks that the notes are never far below. */
export const FIRST_PAGE: SearchQuery['limits'] = { tasks: 10, notes: 20 };

export interface Hit<Item> {
  item: Item;
  /** The part of its text that shows why it matched. */
  excerpt: string;
}

interface Found<Item> {
  hits: Hit<Item>[];
  hasMore: boolean;
}

export interface SearchResults {
  words: string[];
  tasks: Found<Task>;
  notes: Found<NoteSummary>;
}

function noteHit({ contentJson, ...item }: FoundNote, words: string[]): Hit<NoteSummary> {
  const document = readDocument(contentJson);
  const text = document ? plainText(document).trimStart() : item.excerpt;
  const heading = noteHeading(item);
  const body = item.title.trim() ? text : text.slice(heading.length);
  return { item, excerpt: excerptFor(heading, body, words) };
}

export async function search(core: Core, { text, limits }: SearchQuery): Promise<SearchResults> {
  const words = searchWords(text);
  // One more than is shown tells whether there are more.
  const [tasks, notes] =
    words.length === 0
      ? [[], []]
      : await Promise.all([
          query(core, (sql, now) => findTasks(sql, words, limits.tasks + 1, now)),
          findNotes(core.db, words, limits.notes + 1),
        ]);
  return {
    words,
    tasks: {
      hits: tasks
        .slice(0, limits.tasks)
        .map((item) => ({ item, excerpt: excerptFor(item.title, item.body, words) })),
      hasMore: tasks.length > limits.tasks,
    },
    notes: {
      hits: notes.slice(0, limits.notes).map((note) => noteHit(note, words)),
      hasMore: notes.length > limits.notes,
    },
  };
}
