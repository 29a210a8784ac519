import type { SqlValue } from '@/domain/ports/database';

/** How each field of a record is stored. A field that is left out does not compile. */
type Columns<Item> = {
  [Field in keyof Item]-?: Item[Field] extends SqlValue
    ? 'plain'
    : Item[Field] extends boolean
      ? 'flag'
      : 'json';
};

export type Row = Record<string, SqlValue>;

export interface Table<Item> {
  name: string;
  fields: string[];
  /** What follows `SELECT`. */
  columns: string;
  toRow(item: Item): Row;
  /** Converts the row in place. */
  fromRow(row: Row): Item;
}

export function defineTable<Item>(name: string, columns: Columns<Item>): Table<Item> {
  const kinds = Object.entries<string>(columns);
  const fields = kinds.map(([field]) => field);
  const storedAs = (kind: string): string[] =>
    kinds.flatMap(([field, each]) => (each === kind ? field : []));
  const [flags, json] = [storedAs('flag'), storedAs('json')];
  return {
    name,
    fields,
    columns: fields.map((field) => `${name}.${field}`).join(),
    toRow(item) {
      const row = { ...item } as Record<string, unknown>;
      for (const field of flags) row[field] = Number(row[field]);
      for (const field of json) row[field] &&= JSON.stringify(row[field]);
      return row as Row;
    },
    fromRow(row) {
      const item = row as Record<string, unknown>;
      for (const field of flags) item[field] = row[field] === 1;
      for (const field of json) item[field] &&= JSON.parse(row[field] as string);
      return item as Item;
    },
  };
}
