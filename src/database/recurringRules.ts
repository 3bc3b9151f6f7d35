import { removeNullCharacters } from '../domain/text';
import type { LocalDate, RecurringRule } from '../domain/types';
import { BOOK_KEY_SQL } from './books';
import type { Database, SqlReader, Transaction } from './database';
import { insertMissingTags } from './tags';

const RULE_KEY_SQL = '(SELECT id FROM recurring_rule WHERE uuid = ?)';

async function selectRules(
  reader: SqlReader,
  conditionSql: string,
  parameter: string,
): Promise<RecurringRule[]> {
  const rows = await reader.selectRows<{ ruleJson: string }>(
    `SELECT json_object(
       'id', uuid,
       'bookId', (SELECT uuid FROM book WHERE book.id = book_id),
       'type', type,
       'amountMinor', amount_minor,
       'note', note,
       'tagNames', json((
         SELECT json_group_array(tag.name ORDER BY sort_order)
         FROM recurring_rule_tag JOIN tag ON tag.id = tag_id
         WHERE rule_id = recurring_rule.id
       )),
       'frequency', frequency,
       'anchorDate', anchor_date,
       'nextDate', next_date,
       'lastPostedDate', last_posted_date,
       'isPaused', json(iif(is_paused, 'true', 'false'))
     ) AS ruleJson
     FROM recurring_rule WHERE ${conditionSql}
     ORDER BY is_paused, next_date, id`,
    [parameter],
  );
  return rows.map(row => JSON.parse(row.ruleJson));
}

/** Lists the rules of one book by next date, with the paused rules last. */
export function listRecurringRules(
  reader: SqlReader,
  bookId: string,
): Promise<RecurringRule[]> {
  return selectRules(reader, `book_id = ${BOOK_KEY_SQL}`, bookId);
}

/** Lists the rules of all books that have an entry to post by `today`. */
export function listDueRules(
  reader: SqlReader,
  today: LocalDate,
): Promise<RecurringRule[]> {
  return selectRules(reader, 'NOT is_paused AND next_date <= ?', today);
}

export async function findRecurringRule(
  reader: SqlReader,
  ruleId: string,
): Promise<RecurringRule | undefined> {
  const [rule] = await selectRules(reader, 'uuid = ?', ruleId);
  return rule;
}

export async function upsertRecurringRule(
  transaction: Transaction,
  rule: RecurringRule,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO recurring_rule (uuid, book_id, type, amount_minor, note,
       frequency, anchor_date, next_date, last_posted_date, is_paused,
       created_at, updated_at)
     VALUES (?, ${BOOK_KEY_SQL}, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (uuid) DO UPDATE SET
       type = excluded.type, amount_minor = excluded.amount_minor,
       note = excluded.note, frequency = excluded.frequency,
       anchor_date = excluded.anchor_date, next_date = excluded.next_date,
       last_posted_date = excluded.last_posted_date,
       is_paused = excluded.is_paused, updated_at = excluded.updated_at`,
    [
      rule.id,
      rule.bookId,
      rule.type,
      rule.amountMinor,
      removeNullCharacters(rule.note),
      rule.frequency,
      rule.anchorDate,
      rule.nextDate,
      rule.lastPostedDate,
      Number(rule.isPaused),
      transaction.timestamp,
      transaction.timestamp,
    ],
  );
  await replaceRuleTags(transaction, rule);
}

/** The entries that the rule has posted stay. */
export async function deleteRecurringRule(
  database: Database,
  ruleId: string,
): Promise<void> {
  await database.runTransaction(transaction =>
    transaction.execute('DELETE FROM recurring_rule WHERE uuid = ?', [ruleId]),
  );
}

async function replaceRuleTags(
  transaction: Transaction,
  { id, tagNames }: RecurringRule,
): Promise<void> {
  await insertMissingTags(transaction, tagNames);
  await transaction.execute(
    `DELETE FROM recurring_rule_tag WHERE rule_id = ${RULE_KEY_SQL}`,
    [id],
  );
  await transaction.execute(
    `INSERT INTO recurring_rule_tag (rule_id, tag_id, sort_order)
     SELECT ${RULE_KEY_SQL}, tag.id, min(key)
     FROM json_each(?) JOIN tag ON tag.name = value GROUP BY tag.id`,
    [id, JSON.stringify(tagNames)],
  );
}
