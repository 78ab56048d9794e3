import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { Server } from './Server';

export { expect };

export const test = baseTest.extend<{ server: Server; app: AppPage; otherApp: AppPage }>({
  server: async ({ request }, provideFixture) => {
    const server = new Server(request);
    await server.clearFaults();
    await server.deleteAllRows();
    await provideFixture(server);
  },

  app: async ({ page, server }, provideFixture) => {
    const app = new AppPage(page, server);
    await provideFixture(app);
    expect(app.consoleProblems).toEqual([]);
  },

  otherApp: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppPage(await context.newPage(), server));
    await context.close();
  },
});
