import { expect, test } from './support/fixtures';
import { addHoursToNow } from './support/Server';

test('a booking on one phone changes the free count on another', async ({ app, otherApp, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  const session = await server.createRow('session', { bookedCount: 9 });
  await otherApp.openAsGuest();
  await expect(otherApp.getButton(/3 of 12 free/)).toBeVisible();
  await app.openAsMember(member, `/sessions/${session.id}`);

  await app.tapButton('Book');
  await app.tapSheetButton('Confirm booking');

  await expect(otherApp.getButton(/, 2 of 12 free/)).toBeVisible();
});

test('a 409 shows the message of the server', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  const session = await server.createRow('session');
  await server.injectFault({ method: 'POST', path: '/bookings', status: 409, code: 'full' });
  await app.openAsMember(member, `/sessions/${session.id}`);

  await app.tapButton('Book');
  await app.tapSheetButton('Confirm booking');

  await expect(app.sheet.getByRole('alert')).toContainText('This session is full.');
});

test('the first on the waitlist sees the booking appear when a player cancels', async ({ app, otherApp, server }) => {
  const [waitingMember, bookedMember] = [await server.createMember(), await server.createMember()];
  await server.createRow('pass', { member: waitingMember });
  const session = await server.createRow('session', { capacity: 1 });
  await server.createRow('booking', { member: bookedMember, session });
  await app.openAsMember(waitingMember, `/sessions/${session.id}`);
  await app.tapButton('Join waitlist');
  await app.tapSheetButton('Join waitlist');
  await expect(app.getText('You are 1st in line')).toBeVisible();

  await otherApp.openAsMember(bookedMember, '/my-sessions');
  await otherApp.tapButton('Cancel');
  await otherApp.tapSheetButton('Cancel booking');

  await expect(app.getText('Your place is booked')).toBeVisible();
});

test('leaving the waitlist offers to join again', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  const session = await server.createRow('session', { bookedCount: 12 });
  await server.callApi(member, 'POST', '/waitlist-entries', { sessionId: session.id });
  await app.openAsMember(member, '/my-sessions');
  await app.tapButton(/Waitlist · 1st/);

  await app.tapButton('Leave waitlist');
  await app.tapSheetButton('Leave waitlist');

  await expect(app.getButton('Join waitlist')).toBeVisible();
});

test('moving a booking leaves the pass balance as it was', async ({ app, server }) => {
  const member = await server.createMember();
  const memberPass = await server.createRow('pass', { member, sessionsRemaining: 4 });
  await server.createRow('booking', { member, memberPass });
  await server.createRow('session', { startsAt: addHoursToNow(48), hall__name: 'Taganka' });
  await app.openAsMember(member, '/my-sessions');

  await app.tapButton('Move');
  await app.tapButton(/Taganka/);
  await app.tapSheetButton('Confirm move');

  await expect(app.getButton(/^Next.*Taganka/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/4 of 8 sessions left/)).toBeVisible();
});

test('the confirmation adds the session to the calendar with the address', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  const session = await server.createRow('session', { hall__name: 'Taganka', hall__addressText: '4 Shkolnaya St' });
  await app.openAsMember(member, `/sessions/${session.id}`);
  await app.tapButton('Book');
  await app.tapSheetButton('Confirm booking');

  await app.tapSheetButton('Add to calendar');

  await expect(app.getText('Added to your calendar.')).toBeVisible();
  expect(await app.page.evaluate('fakeServices.calendar.events')).toMatchObject([
    { location: 'Taganka, 4 Shkolnaya St' },
  ]);
});

test('the date strip follows the list as it scrolls', async ({ app, server }) => {
  for (let dayIndex = 1; dayIndex < 13; dayIndex++) {
    await server.createRow('session', { startsAt: addHoursToNow(dayIndex * 24) });
  }
  await app.openAsGuest();
  await app
    .getButton(/12 of 12 free/)
    .first()
    .hover();
  const firstDay = app.page.getByRole('tab', { name: /day, \d/, disabled: false }).first();
  await expect(firstDay).toHaveAttribute('aria-selected', 'true');

  await app.page.mouse.wheel(0, 600);

  await expect(firstDay).toHaveAttribute('aria-selected', 'false');
});
