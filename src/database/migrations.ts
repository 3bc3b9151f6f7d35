/** One SQL statement per element: the phone's binding runs only the first. */
export type Migration = readonly string[];

const createLedgerTables: Migration = [
  `CREATE TABLE book (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    color TEXT NOT NULL,
    currency TEXT NOT NULL CHECK (length(currency) = 3),
    sort_order INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE entry (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    book_id INTEGER NOT NULL REFERENCES book ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    amount_minor INTEGER NOT NULL
      CHECK (amount_minor BETWEEN 1 AND 999999999999),
    date TEXT NOT NULL CHECK (date IS date(date)),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    normalized_note TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE INDEX entry_by_book_date
    ON entry (book_id, date, id, type, amount_minor)`,
  `CREATE TABLE tag (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 20),
    created_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE entry_tag (
    entry_id INTEGER NOT NULL REFERENCES entry ON DELETE CASCADE,
    tag_id INTEGER NOT NULL REFERENCES tag ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (entry_id, tag_id)
  ) STRICT, WITHOUT ROWID`,
  'CREATE INDEX entry_tag_by_tag ON entry_tag (tag_id, entry_id)',
  `CREATE TABLE setting (
    name TEXT PRIMARY KEY,
    json_value TEXT NOT NULL CHECK (json_valid(json_value))
  ) STRICT, WITHOUT ROWID`,
];

const createPlanningTables: Migration = [
  `CREATE TABLE budget (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    book_id INTEGER NOT NULL REFERENCES book ON DELETE CASCADE,
    tag_id INTEGER REFERENCES tag ON DELETE CASCADE,
    limit_minor INTEGER NOT NULL
      CHECK (limit_minor BETWEEN 1 AND 999999999999),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE UNIQUE INDEX budget_by_book_tag
    ON budget (book_id, ifnull(tag_id, 0))`,
  `CREATE TABLE recurring_rule (
    id INTEGER PRIMARY KEY,
    uuid TEXT NOT NULL UNIQUE,
    book_id INTEGER NOT NULL REFERENCES book ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('income', 'expense')),
    amount_minor INTEGER NOT NULL
      CHECK (amount_minor BETWEEN 1 AND 999999999999),
    note TEXT NOT NULL CHECK (length(note) <= 200),
    frequency TEXT NOT NULL CHECK (
      frequency IN ('daily', 'weekly', 'biweekly', 'monthly', 'yearly')
    ),
    anchor_date TEXT NOT NULL CHECK (anchor_date IS date(anchor_date)),
    next_date TEXT NOT NULL CHECK (next_date IS date(next_date)),
    is_paused INTEGER NOT NULL CHECK (is_paused IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE recurring_rule_tag (
    rule_id INTEGER NOT NULL REFERENCES recurring_rule ON DELETE CASCADE,
    tag_id INTEGER NOT NULL REFERENCES tag ON DELETE CASCADE,
    sort_order INTEGER NOT NULL,
    PRIMARY KEY (rule_id, tag_id)
  ) STRICT, WITHOUT ROWID`,
  `ALTER TABLE entry ADD COLUMN
    is_recurring INTEGER NOT NULL DEFAULT 0 CHECK (is_recurring IN (0, 1))`,
];

const addLastPostedDate: Migration = [
  `ALTER TABLE recurring_rule ADD COLUMN
    last_posted_date TEXT CHECK (last_posted_date IS date(last_posted_date))`,
];

/**
 * `PRAGMA user_version` counts the applied migrations. Append new ones; never
 * edit or reorder a released one.
 */
export const MIGRATIONS: readonly Migration[] = [
  createLedgerTables,
  createPlanningTables,
  addLastPostedDate,
];
