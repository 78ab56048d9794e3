import { expect, test } from './support/fixtures';

test('paying for a single visit books the session', async ({ app, server }) => {
  const session = await server.createRow('session', { hall__name: 'Taganka' });
  await app.openAsMember(await server.createMember(), `/sessions/${session.id}`);
  await app.tapButton('Book');
  await app.tapSheetButton('Pay single visit');

  const paymentPage = await app.openBrowserPage(/^Pay 1\s200\s₽/);
  await paymentPage.getByRole('button', { name: /^Pay/ }).click();

  await app.tapButton('View my sessions');
  await expect(app.getButton(/^Next.*Taganka/)).toBeVisible();
});

test('a pass bought from a session leads back to booking it', async ({ app, server }) => {
  await server.createRow('product', { name: 'Season' });
  const session = await server.createRow('session');
  await app.openAsMember(await server.createMember(), `/sessions/${session.id}`);
  await app.tapButton('Book');
  await app.tapSheetButton('Buy pass');
  await app.tapButton(/Season/);
  const paymentPage = await app.openBrowserPage(/^Pay /);
  await paymentPage.getByRole('button', { name: /^Pay/ }).click();

  await app.tapButton(/^Book \w{3} /);
  await app.tapSheetButton('Confirm booking');

  await expect(app.sheet.getByText('7 sessions left')).toBeVisible();
});

test('a declined payment shows the failure and offers another attempt', async ({ app, server }) => {
  await server.createRow('product', { name: 'Season' });
  await app.openAsMember(await server.createMember(), '/catalogue');
  await app.tapButton(/Season/);

  const paymentPage = await app.openBrowserPage(/^Pay /);
  await paymentPage.getByRole('button', { name: /^Decline/ }).click();

  await expect(app.getText('Payment failed')).toBeVisible();
  await expect(app.getButton('Try again')).toBeVisible();
});

test('a pending order can be paid from Transactions after a restart', async ({ app, server }) => {
  const member = await server.createMember();
  const product = await server.createRow('product');
  await server.callApi(member, 'POST', '/orders', { kind: 'pass', refId: product.id });
  await app.openAsMember(member, '/transactions');

  const paymentPage = await app.openBrowserPage(/Continue payment/);
  await paymentPage.getByRole('button', { name: /^Pay/ }).click();

  await expect(app.getText('Payment received')).toBeVisible();
});

test('cancelling a pass refunds the previewed amount through the gateway', async ({ app, server }) => {
  const member = await server.createMember();
  const pass = await server.createRow('pass', { member, pricePaid: 720_000, sessionsTotal: 8, sessionsRemaining: 5 });
  await app.openAsMember(member, `/passes/${pass.id}`);
  await app.tapButton('Cancel pass');
  await expect(app.getText('3 sessions used × 1 200 ₽')).toBeVisible();

  await app.tapSheetButton('Cancel pass');

  await expect(app.getText('Your refund is 3 600 ₽')).toBeVisible();
  await expect
    .poll(async () => (await server.callApi(member, 'GET', '/transactions')).results[0])
    .toMatchObject({ amount: 360_000, status: 'completed' });
});
