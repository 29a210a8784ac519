export const VERSION_1 = `
  CREATE TABLE tasks (
    id TEXT PRIMARY KEY NOT NULL,
    seriesId TEXT NOT NULL,
    successorId TEXT,
    pristine INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('open', 'done')),
    dueDate TEXT,
    dueTime TEXT,
    occurrenceDate TEXT,
    occurrenceTime TEXT,
    reminderOffsetMin INTEGER,
    repeat TEXT,
    color TEXT NOT NULL,
    alertStyle TEXT NOT NULL,
    completedAt TEXT,
    completedOn TEXT,
    snoozedUntil TEXT,
    manualOrder REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    title TEXT NOT NULL,
    searchText TEXT NOT NULL,
    body TEXT NOT NULL
  );
  CREATE UNIQUE INDEX tasks_open_series ON tasks (seriesId)
    WHERE status = 'open' AND deletedAt IS NULL;
  CREATE INDEX tasks_by_due ON tasks (status, dueDate IS NULL, dueDate, dueTime, manualOrder)
    WHERE deletedAt IS NULL;
  CREATE INDEX tasks_by_color ON tasks (status, color, manualOrder) WHERE deletedAt IS NULL;
  CREATE INDEX tasks_by_created ON tasks (status, createdAt) WHERE deletedAt IS NULL;
  CREATE INDEX tasks_by_order ON tasks (manualOrder);
  CREATE INDEX tasks_by_day ON tasks (dueDate) WHERE deletedAt IS NULL;
  CREATE INDEX tasks_by_completion ON tasks (completedOn, dueDate)
    WHERE status = 'done' AND deletedAt IS NULL;
  CREATE INDEX tasks_in_bin ON tasks (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    taskId TEXT NOT NULL REFERENCES tasks (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    localPath TEXT NOT NULL
  );
  CREATE INDEX attachments_by_task ON attachments (taskId);
  CREATE INDEX attachments_by_file ON attachments (localPath);

  CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    typeface TEXT NOT NULL,
    pinned INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    excerpt TEXT NOT NULL,
    searchText TEXT NOT NULL,
    contentJson TEXT NOT NULL
  );
  CREATE INDEX notes_by_recency ON notes (pinned, updatedAt) WHERE deletedAt IS NULL;
  CREATE INDEX notes_by_created ON notes (createdAt) WHERE deletedAt IS NULL;
  CREATE INDEX notes_in_bin ON notes (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE TABLE holidays (
    id TEXT PRIMARY KEY NOT NULL,
    countryCode TEXT NOT NULL,
    date TEXT NOT NULL,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    regional INTEGER NOT NULL,
    year INTEGER NOT NULL
  );

  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE device_state (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE alarms (
    id TEXT PRIMARY KEY NOT NULL,
    request TEXT NOT NULL,
    state TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    zone TEXT NOT NULL,
    wallClock TEXT,
    style TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    isNotice INTEGER NOT NULL
  );
  CREATE TABLE missed_reminders (
    seriesId TEXT PRIMARY KEY NOT NULL,
    occurrenceDate TEXT NOT NULL,
    fireAt INTEGER NOT NULL
  );
  CREATE TABLE handled_responses (key TEXT PRIMARY KEY NOT NULL, handledAt INTEGER NOT NULL);
`;
