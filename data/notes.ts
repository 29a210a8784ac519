import type { Note, NoteState, NoteSummary, NoteWithText } from '@/domain/notes/note';
import type { Sql, SqlValue } from '@/domain/ports/database';
import { searchTextOf } from '@/domain/searchText';
import { stepThrough } from '@/domain/steps';
import type { Progress } from '@/domain/steps';
import type { Instant } from '@/domain/time/moment';
import { LIST, upsertRows } from './rows';
import { defineTable } from './table';
import type { Row, Table } from './table';

const EXCERPT_LENGTH = 200;
const SHARED = {
  id: 'plain',
  typeface: 'plain',
  pinned: 'flag',
  updatedAt: 'plain',
  deletedAt: 'plain',
} as const;
const HEADING = { ...SHARED, title: 'plain', createdAt: 'plain' } as const;
const STAMPS = { editedAt: 'plain', styledAt: 'plain' } as const;

/** A null stamp stands for `updatedAt`, which spares an upgrade from rewriting every note. */
const withStamps = <Item>(table: Table<Item>): Table<Item> => ({
  ...table,
  fromRow(row) {
    row.editedAt ??= row.updatedAt!;
    row.styledAt ??= row.updatedAt!;
    return table.fromRow(row);
  },
});

export const NOTES = withStamps(
  defineTable<Note>('notes', { ...HEADING, ...STAMPS, contentJson: 'plain' }),
);
const SUMMARIES = defineTable<NoteSummary>('notes', { ...HEADING, excerpt: 'plain' });
const STATES = withStamps(defineTable<NoteState>('notes', { ...SHARED, ...STAMPS }));

async function select<Shape>(
  sql: Sql,
  table: Table<Shape>,
  clauses: string,
  params: SqlValue[],
): Promise<Shape[]> {
  return (await sql.all<Row>(`SELECT ${table.columns} FROM notes ${clauses}`, params)).map(
    table.fromRow,
  );
}

/** `clauses` is what follows `FROM notes`. */
export const selectNotes = (sql: Sql, clauses: string, params: SqlValue[] = []): Promise<Note[]> =>
  select(sql, NOTES, clauses, params);

export const selectNoteSummaries = (
  sql: Sql,
  clauses: string,
  params: SqlValue[] = [],
): Promise<NoteSummary[]> => select(sql, SUMMARIES, clauses, params);

/** Pinned notes first, then the most recently changed. */
export const listNotes = (sql: Sql, limit: number): Promise<NoteSummary[]> =>
  selectNoteSummaries(sql, 'WHERE deletedAt IS NULL ORDER BY pinned DESC, updatedAt DESC LIMIT ?', [
    limit,
  ]);

export const findNote = async (sql: Sql, id: string): Promise<Note | undefined> =>
  (await selectNotes(sql, 'WHERE id = ?', [id]))[0];

export const noteStates = (sql: Sql, ids: string[]): Promise<NoteState[]> =>
  select(sql, STATES, `WHERE id IN ${LIST}`, [JSON.stringify(ids)]);

/** Leaves the content unread, so it also works on a note that the editor cannot load. */
export function setNoteState(sql: Sql, state: NoteState): Promise<void> {
  const row = STATES.toRow(state);
  return sql.run(
    `UPDATE notes SET ${STATES.fields.map((field) => `${field} = ?`).join()} WHERE id = ?`,
    [...STATES.fields.map((field) => row[field]!), state.id],
  );
}

/** Copies a note into the Bin, unless it has this text already. Says whether it did. */
export async function copyToBinUnless(
  sql: Sql,
  { id, title, contentJson }: Note,
  copyId: string,
  now: Instant,
): Promise<boolean> {
  const copied =
    'title, typeface, pinned, createdAt, editedAt, styledAt, excerpt, searchText, contentJson';
  const rows = await sql.all(
    `INSERT INTO notes (id, updatedAt, deletedAt, ${copied}) SELECT ?, ?, ?, ${copied} FROM notes
     WHERE id = ? AND NOT (title = ? AND contentJson = ?) RETURNING id`,
    [copyId, now, now, id, title, contentJson],
  );
  return rows.length > 0;
}

export async function putNotes(
  sql: Sql,
  notes: NoteWithText[],
  progress?: Progress,
): Promise<void> {
  const rows: Row[] = [];
  for (const note of notes) {
    rows.push({
      ...NOTES.toRow(note),
      excerpt: note.text.trimStart().slice(0, EXCERPT_LENGTH),
      searchText: await stepThrough(searchTextOf(note.title, note.text), progress),
    });
  }
  await upsertRows(sql, 'notes', [...NOTES.fields, 'excerpt', 'searchText'], rows);
}
