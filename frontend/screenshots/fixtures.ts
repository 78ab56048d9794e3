import { join } from 'node:path';

import { createInstance, type TFunction } from 'i18next';

import { test as appTest, expect } from '../e2e/support/fixtures';
import { en } from '../src/i18n/en';
import { ru } from '../src/i18n/ru';

export const REGULAR = { email: 'player@example.com', password: 'volleyball' };
export const NEWCOMER = { email: 'newcomer@example.com', password: 'volleyball' };

const PHONES = [
  { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
];
const ANIMATION_TIME_MS = 600;

export const test = appTest.extend<{ t: TFunction; captureScreen: (name: string) => Promise<void> }>({
  t: async ({ locale }, provideFixture) => {
    const resources = { en: { translation: en }, ru: { translation: ru } };
    await provideFixture(await createInstance().init({ lng: locale, resources }));
  },

  /** Saves the current screen for each phone and theme, and checks it with axe in both themes. */
  captureScreen: async ({ app, page, locale }, provideFixture) => {
    const devTools = await page.context().newCDPSession(page);
    await provideFixture(async (name) => {
      for (const phone of PHONES) {
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
        await page.setViewportSize(phone.viewport);
        await page.waitForTimeout(ANIMATION_TIME_MS);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 50))));
          const variant = `${locale?.slice(0, 2)}-${colorScheme}-${phone.viewport.width}`;
          await page.screenshot({ path: join(__dirname, 'output', variant, `${name}.png`) });
          if (phone === PHONES.at(-1)) {
            expect.soft(await app.listAccessibilityViolations(), `${variant}/${name}`).toEqual([]);
          }
        }
      }
    });
  },
});
