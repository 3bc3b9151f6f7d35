import type { BackupRows } from '../../domain/backup';
import { MAX_TAGS_PER_ENTRY } from '../../domain/tags';
import { InvalidBackupError } from './errors';

/** One check per array. Each throws `InvalidBackupError` for a bad row. */
type IntegrityChecks = {
  [Name in keyof BackupRows]: (row: BackupRows[Name][number]) => void;
};

interface UniqueIndex {
  addKey(key: string): void;
  assertKey(key: string): void;
}

function createUniqueIndex(fieldName: string): UniqueIndex {
  const keys = new Set<string>();
  return {
    addKey(key) {
      if (keys.has(key)) {
        throw new InvalidBackupError(`${fieldName} "${key}" occurs twice`);
      }
      keys.add(key);
    },
    assertKey(key) {
      if (!keys.has(key)) {
        throw new InvalidBackupError(`${fieldName} "${key}" does not exist`);
      }
    },
  };
}

/**
 * Returns the uniqueness and reference checks for one backup. A row must be
 * checked before the rows that refer to it.
 */
export function createIntegrityChecks(): IntegrityChecks {
  const bookIds = createUniqueIndex('books.id');
  const tagIds = createUniqueIndex('tags.id');
  const tagNames = createUniqueIndex('tags.name');
  const entryIds = createUniqueIndex('entries.id');
  const budgetIds = createUniqueIndex('budgets.id');
  const budgetScopes = createUniqueIndex('budgets.[bookId, tagId]');
  const ruleIds = createUniqueIndex('recurringRules.id');
  const tagIdsByEntryId = new Map<string, string[]>();

  return {
    books: book => bookIds.addKey(book.id),
    tags(tag) {
      tagIds.addKey(tag.id);
      tagNames.addKey(tag.name);
    },
    entries(entry) {
      entryIds.addKey(entry.id);
      bookIds.assertKey(entry.bookId);
    },
    entryTags({ entryId, tagId }) {
      entryIds.assertKey(entryId);
      tagIds.assertKey(tagId);
      const linkedIds = tagIdsByEntryId.get(entryId) ?? [];
      if (linkedIds.includes(tagId) || linkedIds.length >= MAX_TAGS_PER_ENTRY) {
        throw new InvalidBackupError(
          `entryId "${entryId}" must have at most ${MAX_TAGS_PER_ENTRY} links, all distinct`,
        );
      }
      tagIdsByEntryId.set(entryId, linkedIds.concat(tagId));
    },
    budgets({ id, bookId, tagId }) {
      budgetIds.addKey(id);
      budgetScopes.addKey(JSON.stringify([bookId, tagId]));
      bookIds.assertKey(bookId);
      if (tagId !== null) {
        tagIds.assertKey(tagId);
      }
    },
    recurringRules(rule) {
      ruleIds.addKey(rule.id);
      bookIds.assertKey(rule.bookId);
      rule.tagIds.forEach(tagIds.assertKey);
    },
  };
}
