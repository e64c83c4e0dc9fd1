import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';

import { createDiagnosisFlow } from '../support/diagnosisFlow';
import { saveScreenshots } from './screenshots';

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
const FIRST_BUNDLE_TIMEOUT_MS = 240_000;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // Keyboard scrolling is a browser's concern; a phone scrolls by touch or screen-reader gesture.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

function createAppDriver(page, isScreenshotRun) {
  const driver = {
    async openApp(scenarioId = 'concrete') {
      await page.goto(`/?test&scenario=${scenarioId}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
      await page.addStyleTag({ content: '.__expo_fast_refresh { display: none !important; }' });
      await page.getByRole('heading').first().waitFor();
    },
    /** Presses the control whose spoken label is `label`; in a dialog, the dialog's own. */
    pressControl: (label) =>
      CONTROL_ROLES.map((role) => page.getByRole(role, { name: label, exact: true }))
        .reduce((union, locator) => union.or(locator))
        .last()
        .click(),
    typeText: (label, text) => page.getByRole('textbox', { name: label, exact: true }).fill(text),
    advanceClock: (durationMs) =>
      page.evaluate((stepMs) => hushgrade.services.clock.advanceTime(stepMs), durationMs),
    pressBack: () => page.evaluate(() => hushgrade.services.backButton.pressBack()),
    setAppState: (status) =>
      page.evaluate((value) => hushgrade.services.appState.setStatus(value), status),
    /** Assigns `values` to the `behaviour` of the fake service `serviceName`. */
    setBehaviour: (serviceName, values) =>
      page.evaluate(
        ([name, changes]) => Object.assign(hushgrade.services[name].behaviour, changes),
        [serviceName, values],
      ),
    restartApp: () => page.evaluate(() => hushgrade.restartApp()),
    /** Checks the screen with axe-core and, in `npm run screenshots`, saves it as `name`. */
    async checkScreen(name) {
      if (isScreenshotRun) await saveScreenshots(page, name);
      expect.soft(await findSeriousViolations(page), `axe-core findings on ${name}`).toEqual([]);
    },
  };
  return { ...driver, ...createDiagnosisFlow(driver) };
}

/** Playwright's `test` with an `app` driver. A console error or a request to another host fails. */
export const test = baseTest.extend({
  app: async ({ page, baseURL }, runTest, testInfo) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) errors.push(`Request to ${url}`);
    });
    await runTest(createAppDriver(page, testInfo.project.name === 'screenshots'));
    expect(errors).toEqual([]);
  },
});

export { expect };
