import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEntry } from '../../../test/builders';
import { failStatements } from '../../../test/failStatements';
import { buildBudget, buildRule, createPlanContext } from '../../../test/plans';
import { navigateTo, pressControl, renderApp } from '../../../test/renderApp';
import { showNotice } from '../../components/Notice/showNotice';
import { listTags } from '../../database/tags';
import { listAutomaticBackups } from '../../services/backup/automaticBackupFiles';

const ENTRIES = [
  ['cafe'],
  ['cafe', 'coffee'],
  ['coffee'],
  ['coffee', 'äpfel'],
].map(tagNames => buildEntry({ tagNames }));

async function openTagManager(options = {}) {
  const context = await createPlanContext({ entries: ENTRIES, ...options });
  await renderApp({ context });
  await navigateTo('TagManager');
  await screen.findByText('#coffee');
  return context;
}

function listVisibleTags() {
  return screen.queryAllByText(/^#\S+$/).map(element => element.props.children);
}

async function submitNewName(tagName, text) {
  await pressControl(`Rename #${tagName}`);
  fireEvent.changeText(screen.getByLabelText('Tag name'), text);
  await pressControl('Save');
}

async function listBackupReasons({ platform }) {
  const backups = await listAutomaticBackups(platform.fileSystem);
  return backups.map(backup => backup.reason);
}

describe('list', () => {
  it('shows a tag that no entry uses', async () => {
    await openTagManager({ budgets: [buildBudget({ tagName: 'travel' })] });

    expect(screen.getByText('#travel')).toBeOnTheScreen();
    expect(screen.getByText('0 uses')).toBeOnTheScreen();
  });

  it('filters by part of a name, in any letter case', async () => {
    await openTagManager();

    await act(async () =>
      fireEvent.changeText(screen.getByLabelText('Search tags'), '#ÄPF'),
    );

    expect(listVisibleTags()).toEqual(['#äpfel']);
  });

  it('shows the empty state without tags', async () => {
    await renderApp();

    await navigateTo('TagManager');

    expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const context = await createPlanContext({ entries: ENTRIES });
    const removeFailure = failStatements(context.connection, /AS usageCount/);
    await renderApp({ context });
    await navigateTo('TagManager');
    await screen.findByText('Could not load tags');
    removeFailure();

    await pressControl('Try again');

    expect(await screen.findByText('3 uses')).toBeOnTheScreen();
  });
});

describe('rename', () => {
  it('stores the normalized name', async () => {
    await openTagManager();

    await submitNewName('cafe', '#Tea ');

    expect(
      await screen.findByRole('button', { name: 'Rename #tea' }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['7-eleven', '“-” is not allowed in a tag'],
    ['', 'Enter a tag name'],
  ])('explains why "%s" is invalid', async (text, expectedMessage) => {
    await openTagManager();

    await submitNewName('cafe', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('keeps the text when the write fails', async () => {
    const { connection } = await openTagManager();
    failStatements(connection, /UPDATE tag/);

    await submitNewName('cafe', 'tea');

    expect(
      await screen.findByText('Could not save the change'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('tea');
  });

  it('removes an Undo notice', async () => {
    await openTagManager();
    const action = { label: 'Undo', onPress: jest.fn() };
    act(() => showNotice({ icon: 'check', message: 'Deleted', action }));

    await submitNewName('cafe', 'tea');

    await screen.findByText('Renamed to #tea');
    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});

describe('merge', () => {
  it('counts an entry with both tags once in the total', async () => {
    await openTagManager();

    await submitNewName('cafe', 'Coffee');

    expect(
      await screen.findByText(
        /All 2 entries tagged #cafe move to #coffee, for 4 uses in total/,
      ),
    ).toBeOnTheScreen();
  });

  it('says what happens to rules and budgets', async () => {
    await openTagManager({
      rules: [buildRule({ tagNames: ['cafe'] })],
      budgets: ['cafe', 'coffee'].map(tagName => buildBudget({ tagName })),
    });

    await submitNewName('cafe', 'coffee');

    expect(
      await screen.findByText(
        /1 recurring entry will use #coffee.*two limits are added together/,
      ),
    ).toBeOnTheScreen();
  });

  it('changes nothing when it is cancelled', async () => {
    const { database } = await openTagManager();
    await submitNewName('cafe', 'coffee');
    await screen.findByText('Merge into #coffee?');

    await pressControl('Cancel');

    expect(await listTags(database)).toHaveLength(3);
  });

  it('saves an automatic backup', async () => {
    const context = await openTagManager();
    await submitNewName('cafe', 'coffee');

    await pressControl('Merge');

    await screen.findByText('Merged into #coffee');
    expect(await listBackupReasons(context)).toContain('tagMerge');
  });
});

describe('delete', () => {
  it('says what happens to entries, rules and budgets', async () => {
    await openTagManager({
      rules: [buildRule({ tagNames: ['cafe'] })],
      budgets: [buildBudget({ tagName: 'cafe' })],
    });

    await pressControl('Delete #cafe');

    expect(
      await screen.findByText(
        /removed from 2 entries.*1 recurring entry continues without it. 1 budget for this tag is deleted. A snapshot/,
      ),
    ).toBeOnTheScreen();
  });

  it('saves an automatic backup', async () => {
    const context = await openTagManager();
    await pressControl('Delete #cafe');

    await pressControl('Delete');

    await screen.findByText('Deleted #cafe');
    expect(await listBackupReasons(context)).toContain('tagDelete');
  });

  it('keeps the tag when the automatic backup fails', async () => {
    const { database, platform } = await openTagManager();
    await pressControl('Delete #cafe');
    await screen.findByText('Delete #cafe?');
    jest
      .spyOn(platform.archiver, 'zipFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressControl('Delete');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(await listTags(database)).toHaveLength(3);
  });
});
