import { test as baseTest, expect } from '@playwright/test';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/ui/useTapGuard';
import { createEmulatorToken } from '@dev/backend/createEmulatorToken';
import { EmulatorServer } from './EmulatorServer';
import { seedAccount } from './seedAccount';

const PHONE = { width: 390, height: 844, textScale: 1, insets: { top: 47, bottom: 34 } };
const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', ...PHONE },
  { suffix: 'dark', colorScheme: 'dark', ...PHONE },
  ...(process.env.MIDPATH_ALL_SIZES
    ? [
        {
          suffix: 'narrow',
          colorScheme: 'dark',
          width: 320,
          height: 640,
          textScale: 1,
          insets: { top: 20, bottom: 0 },
        },
        { suffix: 'large-text', colorScheme: 'light', ...PHONE, textScale: 2 },
      ]
    : []),
];
const ANIMATION_SETTLE_MS = 300;

/** Drives the dev entry in Chromium. */
class BrowserApp {
  server = new EmulatorServer();
  lastPressTime = 0;

  constructor(page, devToolsSession, timeZone) {
    Object.assign(this, { page, devToolsSession, timeZone });
  }

  /** Opens the app signed out. */
  async open() {
    await this.devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {
      insets: PHONE.insets,
    });
    await this.page.goto('/');
    await expect(this.getControl('Continue with email')).toBeVisible();
  }

  /** Opens the app on a new account built from `SampleAccountOptions`. Returns its `SeedContext`. */
  async signIn(accountOptions = {}) {
    const context = await seedAccount(this.server, accountOptions, { timeZone: this.timeZone });
    await this.open();
    await this.page.evaluate(
      (token) => midpathDev.services.backend.auth.signInWithToken(token),
      createEmulatorToken(context.uid),
    );
    await expect(this.getControl('Crisis')).toBeVisible({ timeout: 60_000 });
    return context;
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Waits until the press cannot count as the second tap of a double tap. */
  async pressControl(name, role) {
    await this.page.waitForTimeout(
      Math.max(0, this.lastPressTime + DOUBLE_TAP_INTERVAL_MS - Date.now()),
    );
    await this.getControl(name, role).click();
    this.lastPressTime = Date.now();
  }

  /** Waits for `text`, and scrolls it to the middle of the screen. */
  scrollToText(text) {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  navigateTo(routeName, params) {
    return this.page.evaluate(
      (route) => midpathDev.navigation.navigate(...route),
      [routeName, params],
    );
  }

  setOnline(isOnline) {
    return this.page.evaluate((value) => midpathDev.services.network.setOnline(value), isOnline);
  }

  /** Writes `screenshots/<name>-<variant>.png`. Pass `height` to show a long screen whole. */
  async captureScreen(name, { height } = {}) {
    for (const variant of VARIANTS) {
      await this.applyVariant({ ...variant, height: height ?? variant.height });
      await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
      await this.page.screenshot({ path: `screenshots/${name}-${variant.suffix}.png` });
    }
    await this.applyVariant(VARIANTS[0]);
    expect(
      await this.listUnlabelledControls(),
      `controls without a role or a name on ${name}`,
    ).toEqual([]);
  }

  async applyVariant({ colorScheme, width, height, textScale, insets }) {
    await this.page.emulateMedia({ colorScheme });
    await this.devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // In a browser a change of padding alone calls no `onLayout`, so the insets must apply before the resize.
    if (width !== this.page.viewportSize().width)
      await this.page.waitForTimeout(ANIMATION_SETTLE_MS);
    await this.page.setViewportSize({ width, height });
    await this.page.evaluate((scale) => midpathDev.setTextScale(scale), textScale);
  }

  listUnlabelledControls() {
    return this.page.locator('[tabindex="0"], input, textarea').evaluateAll((elements) =>
      elements
        .filter((element) => element.offsetHeight > 0 && !element.closest('[aria-hidden="true"]'))
        .filter((element) => {
          const hasRole = element.matches('[role], button, a, input, textarea');
          return !hasRole || !(element.getAttribute('aria-label') ?? element.textContent).trim();
        })
        .map((element) => element.outerHTML.slice(0, 200)),
    );
  }
}

/** Playwright's `test` with an `app` fixture. A test fails if the page throws. */
export const test = baseTest.extend({
  app: async ({ page, timezoneId }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => {
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        console.error(message.text());
    });
    await runTest(new BrowserApp(page, await page.context().newCDPSession(page), timezoneId));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
