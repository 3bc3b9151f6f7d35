import type { ZodType } from 'zod';
import { BACKUP_ARRAY_NAMES } from '../../database/backupRows';
import {
  BACKUP_FORMAT_VERSION,
  type BackupFile,
  type BackupRows,
} from '../../domain/backup';
import type { ProgressListener } from '../../domain/types';
import { processInBatches } from '../batches';
import {
  bookSchema,
  budgetSchema,
  entrySchema,
  entryTagSchema,
  fileSchema,
  recurringRuleSchema,
  tagSchema,
  versionSchema,
} from './backupSchemas';
import { BackupTooNewError, InvalidBackupError } from './errors';
import { createIntegrityChecks } from './integrityChecks';
import { createProgressCounter } from './progress';

function parseValue<Output>(
  schema: ZodType<Output>,
  value: unknown,
  valueName: string,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new InvalidBackupError(
      `${[valueName, ...path].join('.')}: ${message}`,
    );
  }
  return result.data;
}

/**
 * Checks the version, fields and references of a parsed `backup.json`, and
 * stops at the first fault.
 */
export async function validateBackup(
  json: unknown,
  onProgress?: ProgressListener,
): Promise<BackupFile> {
  const { formatVersion } = parseValue(versionSchema, json, 'backup');
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupTooNewError(formatVersion);
  }
  const file = parseValue(fileSchema, json, 'backup');
  const integrityChecks = createIntegrityChecks();
  const addProgress = createProgressCounter(
    BACKUP_ARRAY_NAMES.reduce((count, name) => count + file[name].length, 0),
    onProgress,
  );

  async function validateRows<Name extends keyof BackupRows>(
    arrayName: Name,
    schema: ZodType<BackupRows[Name][number]>,
  ): Promise<BackupRows[Name][number][]> {
    const rows: BackupRows[Name][number][] = [];
    await processInBatches(file[arrayName], batch => {
      for (const value of batch) {
        const row = parseValue(schema, value, arrayName);
        integrityChecks[arrayName](row);
        rows.push(row);
      }
      addProgress(batch.length);
    });
    return rows;
  }

  return {
    ...file,
    books: await validateRows('books', bookSchema),
    tags: await validateRows('tags', tagSchema),
    entries: await validateRows('entries', entrySchema),
    entryTags: await validateRows('entryTags', entryTagSchema),
    budgets: await validateRows('budgets', budgetSchema),
    recurringRules: await validateRows('recurringRules', recurringRuleSchema),
  };
}
