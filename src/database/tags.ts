import { createId } from '../domain/ids';
import { normalizeTagName, validateTagName } from '../domain/tags';
import type { Tag } from '../domain/types';
import type { SqlReader, Transaction } from './database';

/** Lists every tag, used or not, in code point order of its name. */
export function listTags(reader: SqlReader): Promise<Tag[]> {
  return reader.selectRows<Tag>(
    `SELECT uuid AS id, name,
       (SELECT count(*) FROM entry_tag WHERE tag_id = tag.id) AS usageCount
     FROM tag ORDER BY name`,
  );
}

export async function insertMissingTags(
  transaction: Transaction,
  tagNames: string[],
): Promise<void> {
  const rows = Array.from(new Set(tagNames), name => {
    if (name !== normalizeTagName(name) || validateTagName(name)) {
      throw new RangeError(
        `tagNames must be valid and normalized, got "${name}"`,
      );
    }
    return { id: createId(), name };
  });
  await transaction.execute(
    `INSERT INTO tag (uuid, name, created_at)
     SELECT value ->> 'id', value ->> 'name', ? FROM json_each(?)
     WHERE value ->> 'name' NOT IN (SELECT name FROM tag)`,
    [transaction.timestamp, JSON.stringify(rows)],
  );
}
