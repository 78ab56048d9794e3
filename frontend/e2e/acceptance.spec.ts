import { expect, test } from './support/fixtures';
import { addHoursToNow } from './support/Server';

test('1. a guest sees 14 days of sessions, and Book asks to sign in', async ({ app, server }) => {
  for (let dayIndex = 0; dayIndex < 15; dayIndex++) {
    await server.createRow('session', { startsAt: addHoursToNow(dayIndex * 24), capacity: dayIndex + 1 });
  }
  await app.openAsGuest();
  const days = app.page.getByRole('tab', { name: /day, \d/ });

  await expect(app.getButton(/2 of 2 free/)).toBeVisible();
  await expect(days).toHaveCount(14);
  await days.last().click();
  await app.tapButton(/14 of 14 free/);
  await app.tapButton('Book');

  await expect(app.getText('Sign in to book this session.')).toBeVisible();
});

test('2. with no pass, Book offers Buy pass and Pay single visit', async ({ app, server }) => {
  await server.createRow('session');
  await app.openAsMember(await server.createMember());

  await app.tapButton(/12 of 12 free/);
  await app.tapButton('Book');

  await expect(app.getSheetButton('Buy pass')).toBeVisible();
  await expect(app.getSheetButton('Pay single visit')).toBeVisible();
});

test('3. booking in three taps updates My Sessions, the pass and the free count', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member, sessionsRemaining: 5 });
  await server.createRow('session', { bookedCount: 9, hall__name: 'Sokolniki' });
  await app.openAsMember(member);

  await app.tapButton(/3 of 12 free/);
  await app.tapButton('Book');
  await app.tapSheetButton('Confirm booking');

  await app.tapSheetButton('Done');
  await app.tapButton('Back');
  await expect(app.getButton(/2 of 12 free, Booked/)).toBeVisible();
  await app.tapTab('My Sessions');
  await expect(app.getButton(/Sokolniki/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/4 of 8 sessions left/)).toBeVisible();
});

test('4. cancelling 10 h ahead returns the session to the pass', async ({ app, server }) => {
  const member = await server.createMember();
  const memberPass = await server.createRow('pass', { member, sessionsRemaining: 4 });
  await server.createRow('booking', { member, memberPass, session__startsAt: addHoursToNow(10) });
  await app.openAsMember(member, '/my-sessions');

  await app.tapButton('Cancel');
  await app.tapSheetButton('Cancel booking');

  await expect(app.getButton(/Returned to your pass, Cancelled/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/5 of 8 sessions left/)).toBeVisible();
});

test('5. cancelling 2 h ahead warns, and leaves the pass unchanged', async ({ app, server }) => {
  const member = await server.createMember();
  const memberPass = await server.createRow('pass', { member, sessionsRemaining: 4 });
  await server.createRow('booking', { member, memberPass, session__startsAt: addHoursToNow(2) });
  await app.openAsMember(member, '/my-sessions');

  await app.tapButton('Cancel');
  await expect(app.getText('Session will be charged')).toBeVisible();
  await app.tapSheetButton('Cancel booking');

  await expect(app.getButton(/Charged: cancelled late, Cancelled/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/4 of 8 sessions left/)).toBeVisible();
});

test('6. a session with 0 free shows a disabled Full button', async ({ app, server }) => {
  await server.createRow('session', { bookedCount: 12 });
  await app.openAsMember(await server.createMember());

  await app.tapButton(/, Full$/);

  await expect(app.getButton('Full')).toBeDisabled();
});

test('7. level and hall filters show only matches, and clearing restores all', async ({ app, server }) => {
  const level = await server.createRow('level', { name: 'Beginner' });
  const hall = await server.createRow('hall', { name: 'Taganka' });
  await server.createRow('session', { level, hall, startsAt: addHoursToNow(24) });
  await server.createRow('session', { level, startsAt: addHoursToNow(26) });
  await server.createRow('session', { hall, startsAt: addHoursToNow(28) });
  await app.openAsGuest();
  const rows = app.getButton(/12 of 12 free/);
  await expect(rows).toHaveCount(3);

  await app.tapButton('All levels');
  await app.getControl('checkbox', 'Beginner').click();
  await app.getControl('checkbox', /Taganka/).click();
  await app.tapSheetButton('Apply · 1 session');

  await expect(rows).toHaveCount(1);
  await expect(rows).toHaveAccessibleName(/Beginner, Taganka/);
  await app.tapButton('Clear');
  await expect(rows).toHaveCount(3);
});

test('8. paying for a pass gives an active pass and a negative transaction', async ({ app, server }) => {
  await server.createRow('product', { name: 'Season', price: 720_000 });
  await app.openAsMember(await server.createMember(), '/passes');

  await app.tapButton('Buy pass');
  await app.tapButton(/Season/);
  const paymentPage = await app.openBrowserPage(/^Pay 7\s200\s₽/);
  await paymentPage.getByRole('button', { name: /^Pay/ }).click();

  await expect(app.getText('Payment received')).toBeVisible();
  await app.tapButton('View my passes');
  await expect(app.getButton(/Season, 8 of 8 sessions left.*Active/)).toBeVisible();
  await app.tapTab('More');
  await app.tapButton('Transactions');
  await expect(app.getText('−7 200 ₽')).toBeVisible();
  await expect(app.getText('Completed')).toBeVisible();
});

test('9. closing the payment page leaves the order pending', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('product', { name: 'Season' });
  await app.page.clock.install();
  await app.openAsMember(member, '/catalogue');
  await app.tapButton(/Season/);
  const paymentPage = await app.openBrowserPage(/^Pay /);
  await paymentPage.waitForLoadState();

  await paymentPage.close();

  await expect(async () => {
    await app.page.clock.fastForward(20_000);
    await expect(app.getText('Payment pending')).toBeVisible({ timeout: 1_000 });
  }).toPass();
  expect(await server.callApi(member, 'GET', '/orders')).toMatchObject([{ status: 'pending' }]);
});

test('10. offline, cached Passes and Schedule show with the banner, and Book is disabled', async ({ app, server }) => {
  const member = await server.createMember();
  const pass = await server.createRow('pass', { member, sessionsRemaining: 5 });
  const session = await server.createRow('session');
  await app.openAsMember(member);
  await app.waitUntilCached(pass.id, session.id, '"open"', '"upcoming"', '"directory"');

  await app.page.context().setOffline(true);

  await app.tapTab('Passes');
  await expect(app.getButton(/5 of 8 sessions left/)).toBeVisible();
  await expect(app.getText(/^Offline – updated .*\d\d:\d\d$/)).toBeVisible();
  await app.tapTab('Schedule');
  await expect(app.getText(/^Offline – updated .*\d\d:\d\d$/)).toBeVisible();
  await app.tapButton(/12 of 12 free/);
  await expect(app.getButton('Book')).toBeDisabled();
});

test('11. Cancel pass is blocked by a future booking, and lists it', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('booking', { member, session__hall__name: 'Sokolniki' });
  await app.openAsMember(member, '/passes');

  await app.tapButton(/7 of 8 sessions left/);
  await app.tapButton('Cancel pass');

  await expect(app.getText('Cancel your bookings first')).toBeVisible();
  await expect(app.getSheetButton(/Sokolniki/)).toBeVisible();
  await expect(app.getSheetButton('Cancel pass')).toBeHidden();
});

test('12. the phone "12345" shows an error and saves nothing', async ({ app, server }) => {
  const member = await server.createMember({ phone: '+79161234567' });
  await app.openAsMember(member, '/profile');

  await app.fillField('Phone', '12345');
  await app.tapButton('Save');

  await expect(app.getText('Enter +7 followed by 10 digits.')).toBeVisible();
  expect(await server.callApi(member, 'GET', '/me')).toMatchObject({ phone: '+79161234567' });
});
