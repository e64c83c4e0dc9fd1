const OUTPUT_DIRECTORY = 'screenshots';
const DEFAULT_VIEWPORT = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const VIEWPORTS = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  DEFAULT_VIEWPORT,
  { width: 430, height: 932, insets: { top: 59, bottom: 34 } },
];

const devtoolsSessions = new WeakMap();

async function resizePage(page, { width, height, insets }) {
  if (!devtoolsSessions.has(page))
    devtoolsSessions.set(page, await page.context().newCDPSession(page));
  await devtoolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    // The safe-area library reads its insets at the end of a CSS transition.
    document
      .getAnimations()
      .filter(({ transitionProperty }) => transitionProperty)
      .forEach((transition) => transition.finish());
    // One frame measures and the next redraws a chart at its new width.
    for (let frameIndex = 0; frameIndex < 4; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshot(page, { name, variant, viewport }) {
  await resizePage(page, viewport);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png` });
}

function getScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

function setFontScale(fontScale) {
  globalThis.simulatedFontScale = fontScale;
  visualViewport.dispatchEvent(new Event('resize'));
}

// A browser has no system text size, so this applies AppText's largest multipliers to the DOM.
function enlargeText() {
  const FIXED_SIZE_SELECTOR = '[role=img], [role=progressbar], [role=meter], [role=tablist]';
  const getMultiplier = (fontSize) =>
    [
      [40, 1],
      [30, 1.4],
      [22, 1.6],
      [0, 2],
    ].find(([minimum]) => fontSize >= minimum)[1];
  const entries = [...document.querySelectorAll('[dir=auto], [dir=auto] span')]
    .filter((element) => !element.closest(FIXED_SIZE_SELECTOR))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
        cssText: element.style.cssText,
      };
    });
  for (const { element, fontSize, lineHeight } of entries) {
    element.style.fontSize = `${fontSize * getMultiplier(fontSize)}px`;
    element.style.lineHeight = `${lineHeight * getMultiplier(fontSize)}px`;
  }
  globalThis.restoreText = () =>
    entries.forEach(({ element, cssText }) => (element.style.cssText = cssText));
}

/**
 * Saves the current screen as screenshots/VARIANT/NAME.png: dark and light at three sizes, its
 * whole scrolling length, and with enlarged text.
 */
export async function saveScreenshots(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await saveScreenshot(page, { name, variant: `${colorScheme}-${viewport.width}`, viewport });
    }
  }
  await resizePage(page, DEFAULT_VIEWPORT);
  const height = DEFAULT_VIEWPORT.height + (await page.evaluate(getScrollOverflow));
  await saveScreenshot(page, {
    name,
    variant: 'full-length',
    viewport: { ...DEFAULT_VIEWPORT, height },
  });
  await page.evaluate(setFontScale, 2);
  await resizePage(page, DEFAULT_VIEWPORT);
  await page.evaluate(enlargeText);
  await saveScreenshot(page, { name, variant: 'large-text', viewport: DEFAULT_VIEWPORT });
  await page.evaluate(() => globalThis.restoreText());
  await page.evaluate(setFontScale, 1);
}
