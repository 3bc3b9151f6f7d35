import { EntryEditorPage } from './pages/EntryEditorPage';
import { SearchPage } from './pages/SearchPage';
import { TagManagerPage } from './pages/TagManagerPage';
import { expect, test } from './support/test';

/** Adds one $5 expense per element of `tagLists`, then opens Tag Manager. */
async function openWithEntries(app, tagLists) {
  await app.open();
  for (const tagNames of tagLists) {
    await new EntryEditorPage(app.page).addEntry({ amount: 5, tagNames });
  }
  const tagManager = new TagManagerPage(app);
  await tagManager.open();
  return tagManager;
}

test('acceptance check 5: a rename reaches every entry', async ({ app }) => {
  const tagManager = await openWithEntries(app, [['cafe'], ['cafe'], ['cafe']]);

  await tagManager.renameTag('cafe', 'coffee');

  await tagManager.close();
  await app.openTab('Home');
  await expect(app.getButton('Expense, −$5.00, #coffee')).toHaveCount(3);
  await new SearchPage(app).search('#cafe ');
  await expect(app.getText('No matching entries')).toBeVisible();
});

test('acceptance check 6: a merge leaves one tag with the combined count', async ({
  app,
}) => {
  const tagManager = await openWithEntries(app, [
    ['cafe'],
    ['cafe'],
    ['coffee'],
  ]);

  await tagManager.renameTag('cafe', 'coffee');
  await expect(app.getText('Merge into #coffee?')).toBeVisible();
  await app.getButton('Merge').click();

  await expect(app.getText('3 uses')).toBeVisible();
  await expect(tagManager.getRenameButtons()).toHaveCount(1);
  await expect(app.getButton('Rename #coffee')).toBeVisible();
});

test('acceptance check 7: a delete keeps the entries', async ({ app }) => {
  const tagManager = await openWithEntries(app, [['cafe'], ['cafe', 'work']]);

  await app.getButton('Delete #cafe').click();
  await app.getButton('Delete').click();

  await tagManager.close();
  await app.openTab('Home');
  await expect(app.getButton('Expense, −$5.00')).toBeVisible();
  await expect(app.getButton('Expense, −$5.00, #work')).toBeVisible();
});

test('an open search filter follows a rename', async ({ app }) => {
  const tagManager = new TagManagerPage(app);
  await app.open({ dataSet: 'sample' });
  await new SearchPage(app).search('#coffee ');
  await tagManager.open();

  await tagManager.renameTag('coffee', 'espresso');

  await tagManager.close();
  await app.openTab('Search');
  await expect(app.getButton(/^Flat white.*#espresso/).first()).toBeVisible();
});

test('a budget and a kept draft follow a merge', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  const tagManager = new TagManagerPage(app);
  await app.open({ dataSet: 'sample' });
  await editor.open();
  await editor.addTags(['coffee']);
  await editor.getButton('Close').click();
  await tagManager.open();

  await tagManager.renameTag('coffee', 'cafe');
  await app.getButton('Merge').click();

  await tagManager.close();
  await app.openTab('Home');
  await expect(app.getButton(/^Budget: #cafe,/)).toBeVisible();
  await editor.open();
  await expect(editor.getButton('Remove #cafe')).toBeVisible();
});

test('the rename field stays visible when the list shrinks', async ({
  app,
  page,
}) => {
  const keyboardHeight = 336;
  const { width, height } = page.viewportSize();
  const tagManager = new TagManagerPage(app);
  await app.open({ dataSet: 'sample' });
  await tagManager.open();
  await tagManager.typeNewName('car', 'auto');

  await page.setViewportSize({ width, height: height - keyboardHeight });

  await expect(tagManager.getNameField()).toBeInViewport({ ratio: 1 });
});
