import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createBackup } from '../src/services/backup/createBackup';
import { readBackup } from '../src/services/backup/readBackup';
import { replaceLedger } from '../src/services/backup/restoreBackup';
import { createExportPath } from '../src/services/exportFiles';
import { createTestContext } from './createTestContext';
import formatOneJson from './fixtures/backup-format-1.json';

/**
 * Returns a copy of the format 1 fixture: 2 books, 3 entries, 4 tags of which
 * one is unused, 2 budgets and a paused rule. Optional fields that the fixture
 * omits have their defaults.
 */
export function buildBackupJson(overrides = {}) {
  const json = JSON.parse(JSON.stringify(formatOneJson));
  json.recurringRules[0].lastPostedDate = null;
  return { ...json, ...overrides };
}

export function encodeJson(json) {
  return strToU8(JSON.stringify(json));
}

export function zipBackupJson(json) {
  return zipSync({ 'backup.json': encodeJson(json) });
}

export function unzipBackupJson(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)['backup.json']));
}

export async function readBackupBytes(context, bytes) {
  const { fileSystem } = context.platform;
  const path = await createExportPath(fileSystem, 'input');
  await fileSystem.writeBytes(path, bytes);
  return readBackup(context, path);
}

/** Restores `json` without an automatic backup. */
export async function restoreJson(context, json) {
  const backup = await readBackupBytes(context, zipBackupJson(json));
  await replaceLedger(context.database, backup);
}

/** Returns a test context whose ledger is the format 1 fixture. */
export async function createFixtureContext() {
  const context = await createTestContext();
  await restoreJson(context, buildBackupJson());
  return context;
}

/** Creates a backup and returns its parsed `backup.json`. */
export async function exportJson(context) {
  const { path } = await createBackup(context);
  return unzipBackupJson(await context.platform.fileSystem.readBytes(path));
}

/** Returns every row of every table, by table name. */
export async function dumpTables(database) {
  const tables = await database.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await database.selectRows(`SELECT * FROM ${name}`);
  }
  return rowsByTable;
}
