import type { SearchCriteria } from '../domain/search';
import { normalizeTagName } from '../domain/tags';
import { normalizeSearchText } from '../domain/text';
import type { SqlValue } from '../platform/sql';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

const TAG_KEY_SQL = '(SELECT id FROM tag WHERE name = ?)';
const TAGGED_KEYS_SQL = `SELECT entry_id FROM entry_tag
  WHERE tag_id = ${TAG_KEY_SQL}`;
const ENTRY_LINKS_SQL = 'SELECT 1 FROM entry_tag WHERE entry_id = entry.id';
const UNTAGGED_CONDITION: SqlCondition = {
  sql: `NOT EXISTS (${ENTRY_LINKS_SQL})`,
  parameters: [],
};

/** Selects the matching rows of `book CROSS JOIN entry`. */
export function buildMatchCondition(criteria: SearchCriteria): SqlCondition {
  return joinConditions([
    buildBookCondition(criteria),
    buildEntryCondition(criteria),
  ]);
}

/** Selects the searched rows of `book`. */
export function buildBookCondition({ bookId }: SearchCriteria): SqlCondition {
  return bookId === null
    ? { sql: 'true', parameters: [] }
    : { sql: 'book.uuid = ?', parameters: [bookId] };
}

/** Selects the matching rows of `entry` for the current row of `book`. */
export function buildEntryCondition(criteria: SearchCriteria): SqlCondition {
  const { range, type, tagNames, isUntagged } = criteria;
  return joinConditions([
    {
      sql: 'entry.book_id = book.id AND entry.date BETWEEN ? AND ?',
      parameters: [range.startDate, range.endDate],
    },
    type && { sql: 'entry.type = ?', parameters: [type] },
    tagNames.length > 0 ? buildTagsCondition(tagNames) : null,
    isUntagged ? UNTAGGED_CONDITION : null,
    ...criteria.excludedTagNames.map(buildExclusionCondition),
    ...criteria.words.map(buildWordCondition),
  ]);
}

function joinConditions(
  optionalConditions: (SqlCondition | null)[],
): SqlCondition {
  const conditions = optionalConditions.filter(condition => condition !== null);
  return {
    sql: conditions.map(condition => condition.sql).join(' AND '),
    parameters: conditions.flatMap(condition => condition.parameters),
  };
}

function buildTagsCondition(tagNames: string[]): SqlCondition {
  const keysSql = tagNames.map(() => TAGGED_KEYS_SQL).join(' INTERSECT ');
  return { sql: `entry.id IN (${keysSql})`, parameters: tagNames };
}

function buildExclusionCondition(tagName: string): SqlCondition {
  return {
    sql: `NOT EXISTS (${ENTRY_LINKS_SQL} AND tag_id = ${TAG_KEY_SQL})`,
    parameters: [tagName],
  };
}

function buildWordCondition(word: string): SqlCondition {
  return {
    sql: `(instr(entry.normalized_note, ?) OR entry.id IN (${TAGGED_KEYS_SQL}))`,
    parameters: [normalizeSearchText(word), normalizeTagName(word)],
  };
}
