import { LockPage } from './pages/LockPage';
import { expect, test } from './support/test';

test('acceptance check 8: locks after 2 min away, and 5 wrong codes disable input for 30 s', async ({
  app,
  page,
}) => {
  const lock = new LockPage(app);
  await app.open();
  await lock.enableLock('1234');

  await app.simulateBackground(120_000);
  await expect(app.getText('Hashpenny is locked')).toBeVisible();

  for (let attempt = 0; attempt < 5; attempt++) {
    await lock.enterPasscode('9999');
  }
  await expect(page.getByRole('timer')).toContainText(/in (30|2\d) s/);
  await expect(app.getButton('1')).toBeDisabled();

  await lock.advanceTime(30_000);
  await lock.enterPasscode('1234');
  await expect(app.getTab('Home')).toHaveAttribute('aria-selected', 'true');
});

test('a cold start renders no amount before the unlock', async ({
  app,
  page,
}) => {
  const lock = new LockPage(app);
  await app.open({ dataSet: 'sample' });
  await lock.enableLock('1234');

  await page.reload();

  await expect(app.getText('Hashpenny is locked')).toBeVisible();
  await expect(page.locator('#root')).not.toContainText('$');
  await lock.enterPasscode('1234');
  await expect(page.locator('#root')).toContainText('$');
});

test('a relock leaves no amount visible, also with the editor open', async ({
  app,
  page,
}) => {
  const lock = new LockPage(app);
  await app.open({ dataSet: 'sample' });
  await lock.enableLock('1234');
  await app.openTab('Home');
  await app.getButton('Add entry').click();
  const noteField = page.getByRole('textbox', { name: 'Note' });
  await noteField.fill('Dentist');

  await app.simulateBackground(61_000);

  await expect(page.getByText('$').filter({ visible: true })).toHaveCount(0);
  await expect(noteField).toBeHidden();
  await lock.enterPasscode('1234');
  await expect(noteField).toHaveValue('Dentist');
});
