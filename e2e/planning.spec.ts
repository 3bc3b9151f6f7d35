import { EntryEditorPage } from './pages/EntryEditorPage';
import { expect, test } from './support/test';

const DAY_MS = 24 * 60 * 60 * 1000;

test('a new budget follows the spending of its tag', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  await app.open();
  await editor.addEntry({ amount: 30, tagNames: ['food'] });
  await app.openSetting('Budgets');

  for (const name of ['New budget', '#food', '5', '0', 'Save']) {
    await app.getButton(name).click();
  }
  await expect(app.getText('$30.00 of $50.00')).toBeVisible();

  await app.getButton('Back').click();
  await app.openTab('Home');
  await editor.addEntry({ amount: 25, tagNames: ['food'] });
  await expect(app.getText('#food is now $5.00 over budget')).toBeVisible();
  await expect(app.getButton('Budget: #food, $5.00 over')).toBeVisible();
});

test('a new recurring entry posts on its dates', async ({ app, page }) => {
  await app.open();

  await new EntryEditorPage(page).addEntry({
    amount: 4,
    note: 'Bus fare',
    repeat: 'Daily',
  });
  await app.simulateBackground(3 * DAY_MS);

  await expect(app.getButton(/^Bus fare/)).toHaveCount(4);
  await app.openSetting('Recurring');
  await expect(
    app.getButton('Bus fare, −$4.00, Daily, Next on October 26, 2026'),
  ).toBeVisible();
  await expect(app.getText('−$24.00')).toBeVisible();
});

test('an entry added from Recurring entries repeats monthly', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openSetting('Recurring');

  await new EntryEditorPage(page).addEntry({ amount: 9, note: 'Music' });

  await expect(
    app.getButton('Music, −$9.00, Monthly, Next on November 22, 2026'),
  ).toBeVisible();
});
