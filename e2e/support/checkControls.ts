import { expect } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'switch', 'tab', 'textbox'];

/** Every Pressable is focusable, whether or not it has a role. */
const CONTROL_SELECTOR =
  ':is([tabindex="0"], button, input, textarea):visible' +
  ':not([aria-hidden="true"], [aria-hidden="true"] *)';

function listSmallControls(elements, minSize) {
  return elements
    .filter(
      element => Math.min(element.offsetWidth, element.offsetHeight) < minSize,
    )
    .map(
      element =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth} × ${element.offsetHeight}`,
    );
}

/** Soft-asserts the role, name and size of each reachable control. */
export async function checkControls(page, screenName) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(
    0,
  );
  const controls = page.locator(CONTROL_SELECTOR);
  await controls.first().waitFor();
  const namedControls = CONTROL_ROLES.map(role =>
    page.getByRole(role, { name: /[A-Za-z\d]/ }),
  ).reduce((union, locator) => union.or(locator));

  await expect
    .configure({ soft: true })
    .poll(
      async () =>
        (await controls.count()) - (await controls.and(namedControls).count()),
      `${screenName}: controls without a role or a name`,
    )
    .toBe(0);
  expect
    .soft(
      await controls.evaluateAll(listSmallControls, MIN_TARGET_SIZE),
      `${screenName}: targets under ${MIN_TARGET_SIZE} pt`,
    )
    .toEqual([]);
}
