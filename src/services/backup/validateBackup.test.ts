import { buildBackupJson } from '../../../test/backupFiles';
import { BackupTooNewError, InvalidBackupError } from './errors';
import { validateBackup } from './validateBackup';

/** Returns the fixture with one field of an array's first row replaced. */
function buildJsonWithField(arrayName, fieldName, value) {
  const json = buildBackupJson();
  json[arrayName][0][fieldName] = value;
  return json;
}

describe('the file', () => {
  it('asks for an update on a newer version, whatever its fields', async () => {
    await expect(validateBackup({ formatVersion: 2 })).rejects.toThrow(
      BackupTooNewError,
    );
  });

  it.each([
    ['formatVersion', 0],
    ['formatVersion', '1'],
    ['createdAt', 'yesterday'],
    ['books', []],
    ['entries', undefined],
    ['budgets', {}],
  ])('is invalid when %s is %j', async (fieldName, value) => {
    const json = buildBackupJson({ [fieldName]: value });

    await expect(validateBackup(json)).rejects.toMatchObject({
      name: 'InvalidBackupError',
      message: expect.stringContaining(`backup.${fieldName}`),
    });
  });

  it('needs no budgets or recurring rules', async () => {
    const json = buildBackupJson();
    delete json.budgets;
    delete json.recurringRules;

    expect(await validateBackup(json)).toMatchObject({
      budgets: [],
      recurringRules: [],
    });
  });
});

describe('a row', () => {
  it.each([
    ['books', 'name', ''],
    ['books', 'name', 'x'.repeat(31)],
    ['books', 'color', 'mint'],
    ['books', 'currency', 'ZZZ'],
    ['entries', 'bookId', 'missing'],
    ['entries', 'type', 'transfer'],
    ['entries', 'amountMinor', 0],
    ['entries', 'amountMinor', 12.5],
    ['entries', 'amountMinor', 1e12],
    ['entries', 'date', '2026-02-30'],
    ['entries', 'note', 'x'.repeat(201)],
    ['entries', 'updatedAt', '2026-02-30T10:00:00Z'],
    ['tags', 'name', '7-eleven'],
    ['tags', 'name', 'FRIENDS'],
    ['entryTags', 'tagId', 'missing'],
    ['entryTags', 'entryId', 'missing'],
    ['budgets', 'id', 'a\0b'],
    ['budgets', 'bookId', 'missing'],
    ['budgets', 'tagId', 'missing'],
    ['recurringRules', 'bookId', 'missing'],
    ['recurringRules', 'lastPostedDate', '2026-02-30'],
    ['recurringRules', 'frequency', 'hourly'],
    ['recurringRules', 'tagIds', ['missing']],
    ['recurringRules', 'tagIds', ['tag-food', 'tag-food']],
  ])('of %s is invalid when %s is %j', async (arrayName, fieldName, value) => {
    const json = buildJsonWithField(arrayName, fieldName, value);

    await expect(validateBackup(json)).rejects.toThrow(InvalidBackupError);
  });

  it.each([
    ['entries', 'note', undefined, ''],
    ['entries', 'note', null, ''],
    ['entries', 'note', 'a\0b', 'ab'],
    ['entries', 'isRecurring', undefined, false],
    ['recurringRules', 'lastPostedDate', undefined, null],
    ['books', 'name', '🍜'.repeat(30), '🍜'.repeat(30)],
    ['tags', 'name', '#Food', 'food'],
  ])(
    'of %s reads %s %j as %j',
    async (arrayName, fieldName, value, expected) => {
      const json = buildJsonWithField(arrayName, fieldName, value);

      const backup = await validateBackup(JSON.parse(JSON.stringify(json)));

      expect(backup[arrayName][0][fieldName]).toBe(expected);
    },
  );

  it.each([
    '2026-10-19T14:30:00+02:00',
    '2026-10-19T14:30:00.000000+0200',
    '2026-10-19 12:30:00+00',
    '2026-10-19 21:30:00',
  ])('read in Tokyo has its timestamp %s in UTC', async text => {
    const json = buildJsonWithField('entries', 'createdAt', text);

    const { entries } = await validateBackup(json);

    expect(entries[0].createdAt).toBe('2026-10-19T12:30:00.000Z');
  });

  it.each([
    'books',
    'entries',
    'tags',
    'entryTags',
    'budgets',
    'recurringRules',
  ])('of %s must not occur twice', async arrayName => {
    const json = buildBackupJson();
    json[arrayName].push(json[arrayName][0]);

    await expect(validateBackup(json)).rejects.toThrow(InvalidBackupError);
  });
});

it('refuses two budgets on one whole book', async () => {
  const json = buildJsonWithField('budgets', 'tagId', null);

  await expect(validateBackup(json)).rejects.toThrow('occurs twice');
});

it('refuses an entry with 11 tags', async () => {
  const json = buildBackupJson();
  for (const name of 'abcdefghi') {
    json.tags.push({ ...json.tags[0], id: name, name });
    json.entryTags.push({ entryId: 'entry-lunch', tagId: name });
  }

  await expect(validateBackup(json)).rejects.toThrow('at most 10 links');
});
