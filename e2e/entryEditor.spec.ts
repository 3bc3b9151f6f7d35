import { BooksPage } from './pages/BooksPage';
import { EntryEditorPage } from './pages/EntryEditorPage';
import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

let editor;
let home;

test.beforeEach(async ({ app, page }) => {
  editor = new EntryEditorPage(page);
  home = new HomePage(page);
  await app.open();
});

test('an expense with two tags shows in the totals and as chips', async () => {
  await editor.addEntry({
    amount: '12.50',
    note: 'Lunch',
    tagNames: ['#food', '#friends'],
  });

  await expect(home.getSummaryCard('Expense')).toContainText('−$12.50');
  await expect(home.getBalance()).toContainText('−$12.50');
  await expect(home.getRow('Lunch').getByText('#food')).toBeVisible();
  await expect(home.getRow('Lunch').getByText('#friends')).toBeVisible();
});

test('added, edited and deleted entries of two books survive a reload', async ({
  app,
  page,
}) => {
  const books = new BooksPage(page);
  await editor.addEntry({ type: 'income', amount: '900', note: 'Salary' });
  await editor.addEntry({ amount: '19.99', note: 'Lunch' });
  await editor.addEntry({ amount: '5', note: 'Mistake' });
  await home.getRow('Lunch').click();
  await editor.typeAmount('*2');
  await editor.save();
  await home.getRow('Mistake').click();
  await editor.deleteRecord();
  await books.createBook('Japan', 'JPY');
  await editor.addEntry({ amount: '1200', note: 'Ramen' });

  await app.open();

  await expect(home.getBalance()).toContainText('−¥1,200');
  await books.switchBook('My book');
  await expect(home.getBalance()).toContainText('$860.02');
});

test('a hardware keyboard types into the amount', async () => {
  await editor.open();

  await editor.getField('Amount').pressSequentially('1234.5*29');
  await editor.getField('Amount').press('Backspace');

  await expect(editor.getField('Amount')).toHaveValue('−$2,469.00');
});

test('a space empties the tag field, unless the tag is invalid', async ({
  app,
}) => {
  await editor.open();

  await editor.getField('Add tag').pressSequentially('food #7-eleven ');

  await expect(editor.getButton('Remove #food')).toBeVisible();
  await expect(editor.getField('Add tag')).toHaveValue('#7-eleven ');
  await expect(app.getText('“-” is not allowed in a tag')).toBeVisible();
});

test('Korean input is not committed while it is composed', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await editor.open();
  await editor.getField('Add tag').click();

  for (const steps of [
    ['ㅅ', '시', '식'],
    ['ㅂ', '비'],
  ]) {
    for (const text of steps) {
      await session.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
    }
    await session.send('Input.insertText', { text: steps.at(-1) });
  }
  await page.keyboard.press('Space');

  await expect(editor.getButton(/^Remove /)).toHaveAccessibleName(
    'Remove #식비',
  );
});

test('dragging the sheet down keeps the draft', async ({ page }) => {
  await editor.open();
  await editor.typeAmount('42');

  await editor.sheet.getByText('My book').hover();
  await page.mouse.down();
  await page.mouse.move(195, 500, { steps: 10 });
  await page.mouse.up();
  await expect(editor.sheet).toBeHidden();
  await editor.open();

  await expect(editor.getField('Amount')).toHaveValue('−$42');
});

test('the smallest phone shows the keys, a suggestion and Save together', async ({
  page,
}) => {
  await editor.open();

  await page.setViewportSize({ width: 320, height: 568 });

  for (const name of ['Close', 'Add #groceries', '7', 'Plus', 'Save']) {
    await expect(editor.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a long note and Save fit above the keyboard of the smallest phone', async ({
  page,
}) => {
  const keyboardHeight = 260;
  await editor.open();

  await editor.getField('Note').fill('word '.repeat(40));
  await page.setViewportSize({ width: 320, height: 568 - keyboardHeight });

  await expect(editor.getField('Note')).toBeInViewport({ ratio: 1 });
  await expect(editor.getButton('Save')).toBeInViewport({ ratio: 1 });
});
