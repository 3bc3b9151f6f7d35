import { HomePage } from './pages/HomePage';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 568 } });

async function getGapAboveTabBar(app, locator) {
  const { y, height } = await locator.boundingBox();
  return (await app.getTab('Home').boundingBox()).y - (y + height);
}

test("a short phone scrolls to the selected day's entries", async ({
  app,
  page,
}) => {
  await app.open({ dataSet: 'sample' });
  await app.openTab('Calendar');

  await app.getButton(/^October 1, 2026/).click();

  await expect
    .poll(() => getGapAboveTabBar(app, new HomePage(page).getRow('Metro card')))
    .toBeGreaterThan(0);
});
