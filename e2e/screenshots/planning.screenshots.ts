import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

test('Budgets', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Budgets');
  await captureScreen(page, 'budgets');

  for (const name of ['New budget', '#friends', '3', '5', '0']) {
    await app.getButton(name).click();
  }
  await captureScreen(page, 'budget-editor');

  await app.getButton('Choose a tag').click();
  await captureScreen(page, 'budget-tag-picker');
});

test('Recurring entries', async ({ app, page }) => {
  await app.open({ dataSet: 'sample' });
  await app.openSetting('Recurring');
  await captureScreen(page, 'recurring');

  await app.getButton(/^Internet/).click();
  await captureScreen(page, 'recurring-actions');
});

test('Budgets and Recurring entries on a fresh install', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openSetting('Budgets');
  await captureScreen(page, 'budgets-empty');

  await app.getButton('Back').click();
  await app.openSetting('Recurring');
  await captureScreen(page, 'recurring-empty');
});

test('Budgets and Recurring entries with the longest content', async ({
  app,
  page,
}) => {
  await app.open({ dataSet: 'longest' });
  await app.openSetting('Recurring');
  await captureScreen(page, 'recurring-longest');

  await app.getButton('Back').click();
  await app.openSetting('Budgets');
  await captureScreen(page, 'budgets-longest');

  await app.getButton(/^#weekend/).click();
  await captureScreen(page, 'budget-editor-longest');
});
