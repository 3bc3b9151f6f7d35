import { screen } from '@testing-library/react-native';
import { buildLocale } from '../test/builders';
import { createTestContext } from '../test/createTestContext';
import { failStatements } from '../test/failStatements';
import { pressControl, renderApp } from '../test/renderApp';
import { listBooks } from './database/books';

describe('first launch', () => {
  it('creates "My book" in the device currency', async () => {
    const { database } = await renderApp({
      books: [],
      locale: buildLocale('en-GB', 'GBP'),
    });

    expect(await listBooks(database)).toMatchObject([
      { name: 'My book', currency: 'GBP' },
    ]);
  });

  it('uses USD when the device currency is unknown', async () => {
    const { database } = await renderApp({
      books: [],
      locale: buildLocale('en-AQ', 'XXX'),
    });

    expect(await listBooks(database)).toMatchObject([{ currency: 'USD' }]);
  });

  it('clears the secrets of an earlier installation', async () => {
    const context = await createTestContext({ books: [] });
    const { secureStorage } = context.platform;
    await secureStorage.setSecret('dropboxToken', 'stale');

    await renderApp({ context });

    expect(await secureStorage.getSecret('dropboxToken')).toBeNull();
  });
});

describe('startup', () => {
  it('keeps secrets when books exist', async () => {
    const context = await createTestContext();
    const { secureStorage } = context.platform;
    await secureStorage.setSecret('dropboxToken', 'valid');

    await renderApp({ context });

    expect(await secureStorage.getSecret('dropboxToken')).toBe('valid');
  });

  it('asks for an update when the database is newer than the app', async () => {
    const context = await createTestContext();
    await context.connection.execute('PRAGMA user_version = 999');

    await renderApp({ context });

    expect(screen.getByText('Update Hashpenny')).toBeOnTheScreen();
  });

  it('opens on retry after the database failed to open', async () => {
    const context = await createTestContext();
    const removeFailure = failStatements(context.connection, /user_version/);
    await renderApp({ context });

    removeFailure();
    await pressControl('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
