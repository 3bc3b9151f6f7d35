import { EntryEditorPage } from './pages/EntryEditorPage';
import { expect, test } from './support/test';

const RANKING_ROW_NAME = /^\d+, #/;

test('ranks overlapping tags and shows the footnote', async ({ app, page }) => {
  const editor = new EntryEditorPage(page);
  await app.open();
  await editor.addEntry({ amount: 30, tagNames: ['food'] });
  await editor.addEntry({ amount: 50, tagNames: ['travel'] });
  await editor.addEntry({ amount: 20, tagNames: ['food', 'travel'] });

  await app.openTab('Ranking');

  await expect(app.getButton(RANKING_ROW_NAME)).toHaveText([
    /^1.*#travel.*70\.0%−\$70\.00$/,
    /^2.*#food.*50\.0%−\$50\.00$/,
  ]);
  await expect(app.getText('−$100.00')).toBeVisible();
  await expect(app.getText(/add up to more than 100%/)).toBeInViewport();
});

for (const [period, expectedRange] of [
  ['This month', 'This month'],
  ['Whole year', 'This year'],
  ['All time', 'Any date'],
]) {
  test(`opens Search with the same total for "${period}"`, async ({ app }) => {
    await app.open({ dataSet: 'sample' });
    await app.openTab('Ranking');
    await app.getButton('October 2026').click();
    await app.getText(period).click();
    const row = app.getButton(/^\d+, #groceries, /);
    const [, , expectedTotal] = (await row.getAttribute('aria-label')).split(
      ', ',
    );

    await row.click();

    await expect(app.getText(`Total ${expectedTotal}`)).toBeVisible();
    await expect(app.getButton(expectedRange)).toBeVisible();
  });
}
