export const CREATE_SERIES = `
  CREATE TABLE series (
    id TEXT PRIMARY KEY NOT NULL,
    isSingle INTEGER NOT NULL,
    openFrom TEXT,
    openUntil TEXT,
    ringFrom TEXT,
    colorRank INTEGER NOT NULL,
    phases TEXT NOT NULL,
    reminders TEXT NOT NULL,
    keepRemindingMin INTEGER,
    color TEXT NOT NULL,
    alertStyle TEXT NOT NULL,
    manualOrder REAL NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    editedAt TEXT NOT NULL,
    styledAt TEXT NOT NULL,
    scheduledAt TEXT NOT NULL,
    deletedAt TEXT,
    heldThrough TEXT,
    formerPhases TEXT,
    missedBefore TEXT,
    attachmentIds TEXT NOT NULL,
    title TEXT NOT NULL,
    searchText TEXT NOT NULL,
    body TEXT NOT NULL
  );

  CREATE TABLE occurrences (
    seriesId TEXT NOT NULL REFERENCES series (id) ON DELETE CASCADE,
    slot TEXT NOT NULL,
    status TEXT NOT NULL,
    answersForSlot INTEGER NOT NULL,
    colorRank INTEGER NOT NULL,
    dueDate TEXT,
    dueTime TEXT,
    isMoved INTEGER NOT NULL,
    formerSlots TEXT NOT NULL,
    follows TEXT,
    completedAt TEXT,
    completedOn TEXT,
    snoozedUntil TEXT,
    deletedAt TEXT,
    updatedAt TEXT NOT NULL,
    tickedAt TEXT NOT NULL,
    movedAt TEXT NOT NULL,
    searchText TEXT,
    own TEXT,
    PRIMARY KEY (seriesId, slot)
  );

  ALTER TABLE attachments RENAME TO task_attachments;
  CREATE TABLE attachments (
    id TEXT PRIMARY KEY NOT NULL,
    taskId TEXT NOT NULL,
    fileName TEXT NOT NULL,
    mime TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    localPath TEXT NOT NULL
  );

  CREATE TABLE away_reminders (
    seriesId TEXT NOT NULL,
    slot TEXT NOT NULL,
    due TEXT NOT NULL,
    fireAt INTEGER NOT NULL,
    PRIMARY KEY (seriesId, slot)
  );
  INSERT INTO away_reminders
    SELECT seriesId, missed.occurrenceDate,
      iif(missed.occurrenceDate = tasks.occurrenceDate,
        dueDate || coalesce('T' || dueTime, ''),
        missed.occurrenceDate || coalesce('T' || occurrenceTime, '')),
      fireAt
    FROM missed_reminders AS missed JOIN tasks USING (seriesId)
    WHERE status = 'open' AND deletedAt IS NULL AND dueDate IS NOT NULL;
  ALTER TABLE alarms ADD COLUMN noticedAt INTEGER;
  ALTER TABLE alarms ADD COLUMN period TEXT;
  ALTER TABLE alarms ADD COLUMN delivery TEXT NOT NULL DEFAULT 'exact';
  ALTER TABLE alarms ADD COLUMN isInCrowd INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE alarms ADD COLUMN phoneId TEXT;
  UPDATE alarms SET phoneId = id;

  ALTER TABLE notes ADD COLUMN editedAt TEXT;
  ALTER TABLE notes ADD COLUMN styledAt TEXT;
`;

/** The indexes come after the rows, which is quicker. */
export const DROP_TASKS = `
  DROP TABLE missed_reminders;
  DROP TABLE task_attachments;
  DROP TABLE tasks;

  CREATE INDEX open_by_due ON series (isSingle, openFrom, manualOrder) WHERE openFrom IS NOT NULL;
  CREATE INDEX open_by_color ON series (isSingle, colorRank, manualOrder) WHERE openFrom IS NOT NULL;
  CREATE INDEX open_by_created ON series (isSingle, createdAt) WHERE openFrom IS NOT NULL;
  CREATE INDEX open_by_order ON series (isSingle, manualOrder) WHERE openFrom IS NOT NULL;
  CREATE INDEX series_by_order ON series (manualOrder);
  CREATE INDEX series_by_created ON series (createdAt);
  CREATE INDEX series_by_ring ON series (ringFrom, isSingle, openUntil) WHERE ringFrom IS NOT NULL;
  CREATE INDEX series_in_bin ON series (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE INDEX occurrences_by_due ON occurrences (dueDate, dueTime);
  CREATE INDEX occurrences_lasting ON occurrences (seriesId)
    WHERE status = 'open' OR formerSlots <> '[]';
  CREATE INDEX occurrences_answering ON occurrences (seriesId, slot) WHERE answersForSlot = 1;
  CREATE INDEX occurrences_by_color ON occurrences (colorRank, dueDate DESC)
    WHERE status = 'done' AND deletedAt IS NULL;
  CREATE INDEX occurrences_by_completion ON occurrences (completedOn, dueDate)
    WHERE status = 'done' AND deletedAt IS NULL;
  CREATE INDEX occurrences_skipped ON occurrences (seriesId) WHERE status = 'skipped';
  CREATE INDEX occurrences_in_bin ON occurrences (deletedAt) WHERE deletedAt IS NOT NULL;

  CREATE INDEX attachments_by_file ON attachments (localPath);
`;
