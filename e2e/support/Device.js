const { expect } = require('@playwright/test');
const { createBrowserContext, readStoredValues } = require('./browserContext');
const { readMailedCode } = require('./mail');
const { createTranslator } = require('./translator');
const { waitUntil } = require('./waitUntil');

// Chromium itself logs refused and failed requests, which the app handles. A 500 is a defect.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource(?!.*status of 500)|WebSocket connection to)/;

const LAUNCH_TIMEOUT_MS = 45000;
const SIDEBAR_MIN_WIDTH = 768;

function isSuccessfulSync(response) {
  return new URL(response.url()).pathname === '/sync' && response.ok();
}

/** One phone or tablet: the app in its own browser context. */
class Device {
  /**
   * @param {object} [options]
   * @param {import('./accounts').Account} [options.account] Starts signed in as this account.
   * @param {'en' | 'zh'} [options.language]
   * @param {0 | 1} [options.serverIndex] The server process that receives every request.
   * @param {number} [options.width]
   * @param {number} [options.height]
   * @param {'light' | 'dark'} [options.theme]
   */
  static async create(browser, stack, options = {}) {
    const { account, language = 'en', serverIndex = 0 } = options;
    const context = await createBrowserContext(
      browser,
      stack.previewUrls[serverIndex],
      {
        ...options,
        language,
      },
    );
    const page = await context.newPage();
    return new Device({ account, language, page, stack });
  }

  constructor({ account, language, page, stack }) {
    this.account = account;
    this.page = page;
    this.stack = stack;
    this.t = createTranslator(language);
    this.consoleErrors = [];
    page.on('pageerror', error => this.consoleErrors.push(error.stack));
    page.on('console', message => {
      const isErrorOrWarning = ['error', 'warning'].includes(message.type());
      if (isErrorOrWarning && !NETWORK_LOG_PATTERN.test(message.text())) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Loads the app and, for a member, waits for the first sync. */
  async launchApp() {
    await Promise.all([
      this.account?.member &&
        this.page.waitForResponse(isSuccessfulSync, {
          timeout: LAUNCH_TIMEOUT_MS,
        }),
      this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS }),
    ]);
  }

  /** The app stores a change after it shows it, so a restart must wait for this. */
  async waitUntilStored(text) {
    const isStored = async () =>
      (await this.page.evaluate(readStoredValues)).join().includes(text);
    await waitUntil(isStored, { description: `${text} in storage` });
  }

  /** With several matches, returns the last, which is the one in the topmost sheet. */
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Skips the hidden screens that stay mounted lower in the stack. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Returns an entry of the tab bar, which follows the screen, or the sidebar, which precedes it. */
  getNavigationTab(name) {
    const tabs = this.page.getByRole('tab', { name, exact: true });
    const hasSidebar = this.page.viewportSize().width >= SIDEBAR_MIN_WIDTH;
    return hasSidebar ? tabs.first() : tabs.last();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  fillField(label, value) {
    return this.getField(label).fill(value);
  }

  /** From a tab screen, opens another tab or an entry of the header menu or sidebar. */
  async openRoute(routeName) {
    const name = this.t(`common.routes.${routeName}`);
    const tab = this.getNavigationTab(name);
    // Every role has this tab, so it shows that the navigation has rendered.
    await this.getNavigationTab(this.t('common.routes.Products')).waitFor();
    if (await tab.isVisible()) {
      await tab.click();
    } else {
      await this.pressButton(this.t('common.menu'));
      await this.pressButton(name);
    }
  }

  async signIn(email) {
    await this.fillField(this.t('auth.signIn.email'), email);
    await this.pressButton(this.t('auth.signIn.sendCode'));
    const code = await readMailedCode(this.stack, email);
    const codeField = this.getField(this.t('auth.code.label'));
    await codeField.fill(code);
    await codeField.waitFor({ state: 'detached' });
  }

  async setOffline(isOffline) {
    await this.page.context().setOffline(isOffline);
    // NetInfo listens only to this event, which Chromium's emulation can omit.
    await this.page.evaluate(() =>
      window.navigator.connection.dispatchEvent(new Event('change')),
    );
  }

  /** @param {'granted' | 'undetermined' | 'denied' | 'unavailable'} status */
  setCameraStatus(status) {
    return this.page.evaluate(
      value => window.previewCamera.setStatus(value),
      status,
    );
  }

  /** The camera reports code on every frame until removeCode(). */
  presentCode(code) {
    return this.page.evaluate(
      value => window.previewCamera.presentCode(value),
      code,
    );
  }

  removeCode() {
    return this.page.evaluate(() => window.previewCamera.removeCode());
  }

  /** Presents code until an active scanner has reported it. */
  async scanCode(code) {
    await this.presentCode(code);
    await this.page.waitForFunction(() =>
      window.previewCamera.isCodeReported(),
    );
    await this.removeCode();
  }

  /** Confirms date, as YYYY-MM-DD, in the open date picker. */
  async pickDate(date) {
    const input = this.page.getByTestId('date-picker');
    await input.fill(date);
    await input.press('Enter');
  }

  /** Presses the button that opens the document picker, and picks {name, mimeType, buffer}. */
  async pickDocument(buttonName, file) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(file);
  }

  /** Presses the button that shares a file, and returns that file. */
  async shareFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(buttonName),
    ]);
    return {
      fileName: download.suggestedFilename(),
      path: await download.path(),
    };
  }

  async waitUntilLoaded() {
    const name = this.t('common.loading');
    await expect(this.page.getByRole('progressbar', { name })).toHaveCount(0);
  }
}

module.exports = { Device };
