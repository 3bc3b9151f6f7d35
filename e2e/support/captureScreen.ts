import { motion } from '../../src/styles/tokens';

const PHONES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

const sessionsByPage = new WeakMap();

async function emulatePhone(page, { width, height, insets }) {
  if (!sessionsByPage.has(page)) {
    sessionsByPage.set(page, await page.context().newCDPSession(page));
  }
  await page.setViewportSize({ width, height });
  await sessionsByPage
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Writes `screenshots/<width>/<name>-<scheme>.png` for each phone and theme. */
export async function captureScreen(page, name) {
  for (const phone of PHONES) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(motion.durationMs.chart);
      await page.screenshot({
        path: `screenshots/${phone.width}/${name}-${colorScheme}.png`,
      });
    }
  }
}
