import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import type { Server } from './Server';

type Name = string | RegExp;

/** The app on one phone. */
export class AppPage {
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly server: Server,
  ) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each refused request, and the missing user gesture of a haptic.
      const isFromBrowser = /^(Failed to load resource|WebSocket connection|Blocked call to navigator.vibrate)/.test(
        message.text(),
      );
      if (['warning', 'error'].includes(message.type()) && !isFromBrowser) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  async openAsGuest(path = '/') {
    await this.page.goto(path);
  }

  async openAsMember(member: { email: string; password?: string }, path = '/') {
    const credentials = JSON.stringify(await this.server.requestCredentials(member));
    await this.page.goto('/metadata.json');
    await this.page.evaluate((value) => localStorage.setItem('dev.credentials', value), credentials);
    await this.page.goto(path);
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: Name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: Name) {
    return this.getControl('button', name);
  }

  getSheetButton(name: Name) {
    return this.sheet.getByRole('button', { name, exact: true });
  }

  /** Finds text on the current screen. Inactive tabs stay in the page, hidden from accessibility. */
  getText(text: Name) {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true })
      .first();
  }

  async tapButton(name: Name) {
    await expect(this.sheet).toBeHidden();
    await this.getButton(name).first().click();
  }

  async tapSheetButton(name: Name) {
    await this.getSheetButton(name).click();
  }

  async tapTab(name: Name) {
    await this.getControl('tab', name).click();
  }

  async fillField(name: string, value: string) {
    await this.getControl('textbox', name).fill(value);
  }

  /** Taps the button and returns the page that it opens in the in-app browser. */
  async openBrowserPage(buttonName: Name) {
    const popup = this.page.waitForEvent('popup');
    await this.tapButton(buttonName);
    return popup;
  }

  async blockApi() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
  }

  async unblockApi() {
    await this.page.unroute(`${API_URL}/**`);
  }

  readStorage() {
    return this.page.evaluate(() => Object.entries(localStorage).join('\n'));
  }

  async waitUntilCached(...texts: string[]) {
    for (const text of texts) {
      await expect.poll(() => this.readStorage()).toContain(text);
    }
  }

  async listAccessibilityViolations() {
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  }
}
