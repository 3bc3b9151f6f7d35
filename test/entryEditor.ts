import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listEntries } from '../src/database/entries';
import { ALL_TIME } from '../src/domain/dates';
import { TEST_BOOK } from './builders';
import { getKeyNames } from './keypadKeys';
import { pressControl } from './renderApp';

async function waitUntilEditorOpens() {
  const { height } = Dimensions.get('window');
  await waitFor(() =>
    expect(screen.getByTestId('AnimatedView')).toHaveStyle({ height }),
  );
}

export async function openNewEntry(name = 'Add entry') {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.setup().press(buttons.at(-1));
  await waitUntilEditorOpens();
}

/** Presses the row or button `name`, which opens the editor. */
export async function openEditorFrom(name) {
  await pressControl(name);
  await waitUntilEditorOpens();
}

/** Presses the keypad keys for `text`, such as "12.50" or "37/2+6". */
export async function typeAmount(text) {
  for (const name of getKeyNames(text)) {
    await userEvent.setup().press(screen.getByLabelText(name));
  }
}

export async function typeText(fieldName, text, options = {}) {
  await userEvent.setup().type(screen.getByLabelText(fieldName), text, options);
}

export async function waitUntilEditorCloses() {
  await waitFor(() => expect(screen.queryAllByTestId('Modal').length).toBe(0));
}

export async function saveAndClose(name = 'Save') {
  await pressControl(name);
  await waitUntilEditorCloses();
}

export async function closeEditor() {
  await pressControl('Close');
  await waitUntilEditorCloses();
}

export function listSavedEntries(database, bookId = TEST_BOOK.id) {
  return listEntries(database, bookId, ALL_TIME);
}
