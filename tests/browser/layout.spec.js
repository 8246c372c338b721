import { LANGUAGE_CODES } from '../../locales';
import { expect, test } from './app';
import { tour } from './tour';

/** Runs in the page: text that is cut off or leaves the screen, and controls too small for a thumb. */
function findFaults() {
  const visible = (selector) =>
    [...document.querySelectorAll(selector)].filter((each) => each.checkVisibility());
  const clipped = visible('[dir=auto], input').filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    const offScreen = !element.closest('[data-testid=grid]') && (left < -1 || right > innerWidth + 1);
    return offScreen || (element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1);
  });
  const small = visible('button, input, [role=radio], [role=switch], [role=tab]').filter((element) => {
    const { width, height } = element.getBoundingClientRect();
    return Math.min(width, height) < 47.5;
  });
  const nameless = visible('button, input').filter(
    (each) => !each.ariaLabel && !/\p{L}|\d/u.test(each.textContent),
  );
  return Object.entries({ clipped, small, nameless }).flatMap(([fault, elements]) =>
    elements.map((element) => `${fault}: ${element.dataset.testid ?? ''} ${element.textContent}`),
  );
}

// 246 dp is 320 dp with everything 1.3 times as large: a browser's stand-in for large text.
const SCREENS = [
  ...LANGUAGE_CODES.map((locale) => [locale, 320, 640]),
  ['en', 246, 520],
  ['de', 246, 520],
  ['ru', 246, 520],
  ['en', 640, 320],
];

for (const [locale, width, height] of SCREENS) {
  test.describe(() => {
    test.use({ locale, viewport: { width, height } });
    test(`nothing clips in ${locale} on ${width} × ${height}`, async ({ app, page }) => {
      const faults = [];
      await tour(app, async (screen) => {
        faults.push(...(await page.evaluate(findFaults)).map((fault) => `${screen}: ${fault}`));
      });
      expect(faults).toEqual([]);
    });
  });
}

test('the result stays in view above a keyboard', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 310 });
  await app.open();
  await app.tap('open-vcf');
  await app.fill({ value: 50, temperature: 80, volume: '999999999999.999' });
  await app.at('volume').evaluate((field) => field.scrollIntoView());
  for (const testID of ['result-vcf', 'result-volume', 'volume'])
    await expect(app.at(testID)).toBeInViewport({ ratio: 0.95 });
});
