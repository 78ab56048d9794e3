import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './AppPage';
import { BackOfficePage } from './BackOfficePage';
import { Server } from './Server';

export { expect };

export const test = baseTest.extend<{ server: Server; app: AppPage; otherApp: AppPage; backOffice: BackOfficePage }>({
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

  backOffice: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 800 } });
    const backOffice = new BackOfficePage(await context.newPage());
    await backOffice.signInAsAdministrator(server);
    await provideFixture(backOffice);
    await context.close();
  },
});
