import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, server }) => {
  const member = await server.createMember();
  const booking = await server.createRow('booking', { member, session__hall__name: 'Taganka' });
  await server.createRow('newsItem', { title: 'Winter cup' });
  await app.openAsMember(member);
  await app.waitUntilCached(
    booking.id,
    'Winter cup',
    'Taganka',
    '"schedule"',
    '"passes"',
    '"transactions"',
    '"open"',
    '"waitlistEntries"',
  );
  await app.blockApi();
  await app.page.reload();
});

test('after a restart without the API, tabs that were never opened show their data', async ({ app }) => {
  await expect(app.getText(/^Offline – updated/)).toBeVisible();
  await expect(app.getButton(/Taganka.*Booked/)).toBeVisible();
  await app.tapTab('My Sessions');
  await expect(app.getButton(/^Next.*Taganka/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/7 of 8 sessions left/)).toBeVisible();
  await app.tapTab('More');
  await expect(app.getButton(/Winter cup/)).toBeVisible();
  await app.tapButton('Transactions');
  await expect(app.getText('−7 200 ₽')).toBeVisible();
});

test('a disabled action becomes available by itself when the API is back', async ({ app }) => {
  await app.tapButton(/Taganka/);
  await expect(app.getText('Cancelling needs a connection.')).toBeVisible();
  await expect(app.getButton('Cancel booking')).toBeDisabled();

  await app.unblockApi();

  await expect(app.getButton('Cancel booking')).toBeEnabled();
});
