import { TagManagerPage } from '../pages/TagManagerPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

const CASES = [
  { dataSet: 'sample', suffix: '', source: 'cafe', target: 'coffee' },
  {
    dataSet: 'longest',
    suffix: '-longest',
    source: 'weekend_accommodate0',
    target: 'weekend_accommodate1',
  },
];

for (const { dataSet, suffix, source, target } of CASES) {
  test(`Tag Manager with the ${dataSet} data set`, async ({ app, page }) => {
    const tagManager = new TagManagerPage(app);
    await app.open({ dataSet });
    await tagManager.open();
    await captureScreen(page, `tag-manager${suffix}`);

    await app.getButton(`Delete #${target}`).click();
    await captureScreen(page, `tag-delete-dialog${suffix}`);
    await app.getButton('Cancel').click();

    await app.getButton(/^Sort order/).click();
    await tagManager.typeNewName(source, target);
    await captureScreen(page, `tag-manager-rename${suffix}`);

    await app.getButton('Save').click();
    await captureScreen(page, `tag-merge-dialog${suffix}`);
  });
}

test('Tag Manager without tags', async ({ app, page }) => {
  await app.open();
  await new TagManagerPage(app).open();
  await captureScreen(page, 'tag-manager-empty');
});
