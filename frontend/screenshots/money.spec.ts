import { NEWCOMER, REGULAR, test } from './fixtures';

test('passes and transactions', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.openAsMember(REGULAR, '/passes');
  await app.getButton(t('passes.buy')).waitFor();
  await captureScreen('passes');
  await app.tapButton(/^8 sessions, /);
  await captureScreen('pass');
  await app.tapButton(t('refund.cancelPass'));
  await app.getText(t('refund.blockedTitle')).waitFor();
  await captureScreen('pass-cancel-blocked');

  await app.page.goto('/transactions');
  await app.getText('₽').waitFor();
  await captureScreen('transactions');
  await app.tapButton(t('transactions.allMonths'));
  await captureScreen('transactions-months');
  await app.tapSheetButton(t('transactions.earlierMonth'));
  await captureScreen('transactions-picker');
  await app.tapSheetButton(/\d{4}$/);
  await app.getButton(t('transactions.showAll')).waitFor();
  await captureScreen('transactions-empty-month');
});

test('refund preview', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  const pass = await server.createRow('pass', { member, sessionsRemaining: 5 });
  await app.openAsMember(member, `/passes/${pass.id}`);
  await app.tapButton(t('refund.cancelPass'));
  await app.getText(t('refund.total')).waitFor();
  await captureScreen('pass-cancel-refund');
});

test('checkout', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.page.clock.install();
  await app.openAsMember(NEWCOMER);
  await app.page.getByRole('tab', { disabled: false }).nth(2).click();
  await app.tapButton(/Intermediate.*(free|из \d+)$/);
  await app.tapButton(t('booking.book'));
  await captureScreen('session-no-pass');

  await app.tapSheetButton(t('booking.paySingleVisit'));
  await captureScreen('checkout-single-visit');
  await (await app.openBrowserPage(/₽$/)).close();
  await captureScreen('payment-checking');
  await app.page.clock.fastForward(61_000);
  await captureScreen('payment-pending');
  await app.tapButton(t('payment.viewTransactions'));
  await captureScreen('transactions-pending');
  await app.tapButton(t('common.back'));
  await captureScreen('session-unpaid');
  await (await app.openBrowserPage(t('payment.continue'))).locator('[value=decline]').click();
  await app.getButton(t('payment.tryAgain')).waitFor();
  await captureScreen('payment-failed');

  await app.tapButton(t('common.back'));
  await app.tapButton(t('booking.book'));
  await app.tapSheetButton(t('passes.buy'));
  await app.getButton(/^4 sessions/).waitFor();
  await captureScreen('catalogue');
  await app.tapButton(/^4 sessions/);
  await captureScreen('checkout-pass');
  await (await app.openBrowserPage(/₽$/)).locator('[value=pay]').click();
  await app.getButton(t('payment.viewPasses')).waitFor();
  await captureScreen('payment-success');
});

test('unpaid and used-up passes', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  const memberPass = await server.createRow('pass', { member, sessionsRemaining: 0 });
  await server.createRow('booking', { member, memberPass });
  const product = await server.createRow('product', { name: 'Season' });
  await server.callApi(member, 'POST', '/orders', { kind: 'pass', refId: product.id });
  await app.openAsMember(member, '/passes');
  await app.getButton(t('passes.buy')).waitFor();
  await captureScreen('passes-unpaid-and-used-up');
  await app.tapButton(/^Season, /);
  await app.getButton(t('payment.continue')).waitFor();
  await captureScreen('pass-unpaid');
  await app.tapButton(t('common.back'));
  await app.tapButton(new RegExp(`${t('passes.status.exhausted')}$`));
  await captureScreen('pass-used-up');
});

test('refunded payment', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  const session = await server.createRow('session');
  await app.openAsMember(member, `/sessions/${session.id}`);
  await app.tapButton(t('booking.book'));
  await app.tapSheetButton(t('booking.paySingleVisit'));
  const paymentPage = await app.openBrowserPage(/₽$/);
  // Booking with a pass releases the reservation, so the payment that follows is refunded.
  const pass = await server.createRow('pass', { member });
  await server.callApi(member, 'POST', '/bookings', { sessionId: session.id, passId: pass.id });
  await paymentPage.locator('[value=pay]').click();
  await app.getText(t('payment.result.refunded.single_visit')).waitFor();
  await captureScreen('payment-refunded');
});
