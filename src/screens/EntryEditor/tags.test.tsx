import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildEntry } from '../../../test/builders';
import {
  listSavedEntries,
  openEditorFrom,
  openNewEntry,
  saveAndClose,
  typeAmount,
  typeText,
} from '../../../test/entryEditor';
import { pressControl, renderApp } from '../../../test/renderApp';

async function startEntry(options) {
  const context = await renderApp(options);
  await openNewEntry();
  await typeAmount('5');
  return context;
}

function pasteTagText(text) {
  return userEvent.setup().paste(screen.getByLabelText('Add tag'), text);
}

function listControlNames(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .map(element => element.props.accessibilityLabel);
}

async function saveAndListTags(database) {
  await saveAndClose();
  const [entry] = await listSavedEntries(database);
  return entry.tagNames;
}

describe('the tag field', () => {
  it('turns text into chips at a space', async () => {
    await startEntry();

    await pasteTagText('#Food, #FOOD friends ');

    expect(listControlNames(/^Remove #/)).toEqual([
      'Remove #food',
      'Remove #friends',
    ]);
  });

  it('saves text that is still in the field as a tag', async () => {
    const { database } = await startEntry();

    await typeText('Add tag', '#Tea');

    expect(await saveAndListTags(database)).toEqual(['tea']);
  });

  it('names an invalid character and saves nothing', async () => {
    const { database } = await startEntry();

    await pasteTagText('#7-eleven');
    await pressControl('Save');

    expect(
      await screen.findByText('“-” is not allowed in a tag'),
    ).toBeOnTheScreen();
    expect(await listSavedEntries(database)).toEqual([]);
  });

  it('neither controls nor commits text that is being composed', async () => {
    await startEntry();
    const field = screen.getByLabelText('Add tag');

    for (const text of ['ㅅ', '시', '식', '식ㅂ', '식비']) {
      fireEvent.changeText(field, text);
    }

    expect(field).not.toHaveProp('value');
    expect(field).toHaveProp('defaultValue', '');
    expect(listControlNames(/^Remove #/)).toEqual([]);
  });

  it('removes a tag when its chip is pressed', async () => {
    const { database } = await startEntry();
    await pasteTagText('food friends ');

    await pressControl('Remove #food');

    expect(await saveAndListTags(database)).toEqual(['friends']);
  });

  it('refuses an eleventh tag', async () => {
    await startEntry();
    await pasteTagText('a b c d e f g h i j ');
    await pressControl(/^Edit amount/);

    await pressControl('Add #coffee');

    expect(screen.getByText('Up to 10 tags per entry')).toBeOnTheScreen();
    expect(listControlNames(/^Remove #/)).toHaveLength(10);
  });
});

describe('suggestions', () => {
  const entries = [['car', 'cinema'], ['cinema'], ['work']].map(tagNames =>
    buildEntry({ date: '2026-09-01', tagNames }),
  );

  it('ranks matching tags by usage', async () => {
    await startEntry({ entries });

    await typeText('Add tag', '#c');

    await screen.findByText('2 uses');
    expect(listControlNames(/^#\w+, \d+ use/)).toEqual([
      '#cinema, 2 uses',
      '#car, 1 use',
    ]);
  });

  it('replaces only the word being typed', async () => {
    const { database } = await startEntry({ entries });

    await pasteTagText('#date #ci');
    await pressControl('#cinema, 2 uses');

    expect(await saveAndListTags(database)).toEqual(['date', 'cinema']);
  });

  it('offers the most used tags, then starter tags', async () => {
    await startEntry({ entries });

    expect(listControlNames(/^Add #/)).toEqual(
      ['cinema', 'car', 'work', 'groceries', 'coffee', 'dining'].map(
        name => `Add #${name}`,
      ),
    );
  });

  it('offers income tags for an income', async () => {
    await startEntry({ entries });

    await pressControl('Income', 'radio');

    await screen.findByLabelText('Add #salary');
    expect(listControlNames(/^Add #/)).toEqual([
      'Add #salary',
      'Add #freelance',
      'Add #gifts',
    ]);
  });
});

describe('a #tag in the note', () => {
  it('becomes a tag and stays in the note', async () => {
    const { database } = await startEntry();

    await typeText('Note', 'Tea #Work');
    await saveAndClose();

    expect(await listSavedEntries(database)).toMatchObject([
      { note: 'Tea #Work', tagNames: ['work'] },
    ]);
  });

  it('stays removed after its chip is pressed', async () => {
    const { database } = await startEntry();
    await typeText('Note', '#work');

    await pressControl('Remove #work');

    expect(await saveAndListTags(database)).toEqual([]);
  });

  it('does not bring back a renamed tag when a stored entry is edited', async () => {
    const { database } = await renderApp({
      entries: [buildEntry({ note: 'Latte #cafe', tagNames: ['coffee'] })],
    });

    await openEditorFrom(/^Latte/);
    await typeAmount('5');

    expect(await saveAndListTags(database)).toEqual(['coffee']);
  });
});
