import type { SqlReader } from './database';

/** What a merge or delete of one tag affects, in all books. */
export interface TagReferences {
  ruleCount: number;
  budgetCount: number;
  /** Books that have a budget for both the tag and the merge target. */
  sharedBudgetCount: number;
  /** Entries that have both the tag and the merge target. */
  sharedEntryCount: number;
}

/** The shared counts are zero when `targetTagId` is null. */
export async function getTagReferences(
  reader: SqlReader,
  tagId: string,
  targetTagId: string | null,
): Promise<TagReferences> {
  const [references] = await reader.selectRows<TagReferences>(
    `SELECT
       (SELECT count(*) FROM recurring_rule_tag WHERE tag_id = source_key)
         AS ruleCount,
       (SELECT count(*) FROM budget WHERE tag_id = source_key) AS budgetCount,
       (SELECT count(*) FROM budget AS source JOIN budget AS target
          USING (book_id)
        WHERE source.tag_id = source_key AND target.tag_id = target_key)
         AS sharedBudgetCount,
       (SELECT count(*) FROM entry_tag AS source JOIN entry_tag AS target
          USING (entry_id)
        WHERE source.tag_id = source_key AND target.tag_id = target_key)
         AS sharedEntryCount
     FROM (
       SELECT (SELECT id FROM tag WHERE uuid = ?) AS source_key,
         (SELECT id FROM tag WHERE uuid = ?) AS target_key
     )`,
    [tagId, targetTagId],
  );
  return references;
}
