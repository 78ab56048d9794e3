import { addHoursToNow } from '../e2e/support/Server';
import { REGULAR, test } from './fixtures';

test('schedule and booking', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.openAsMember(REGULAR);
  await app
    .getButton(/Sokolniki/)
    .first()
    .waitFor();
  await captureScreen('schedule');
  await app.tapButton(t('schedule.allLevels'));
  await app.getControl('checkbox', 'Intermediate').click();
  await app.getControl('checkbox', /Sokolniki/).click();
  await captureScreen('schedule-filters');
  await app.sheet.getByRole('button').last().click();
  await captureScreen('schedule-filtered');

  await app.tapButton(/(free|из \d+)$/);
  await captureScreen('session');
  await app.tapButton(t('booking.book'));
  await captureScreen('session-pass-chooser');
  await app.tapSheetButton(t('booking.confirm'));
  await app.getSheetButton(t('common.done')).waitFor();
  await captureScreen('session-confirmation');
  await app.tapSheetButton(t('common.done'));
  await captureScreen('session-booked');
  await app.tapButton(t('reschedule.move'));
  await captureScreen('move');
  await app.tapButton(/(free|из \d+)$/);
  await captureScreen('move-confirmation');
  await app.tapSheetButton(t('reschedule.confirm'));
  await app.page.getByRole('status').waitFor();
  await captureScreen('move-toast');
});

test('my sessions', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.openAsMember(REGULAR, '/my-sessions');
  await app.getButton(t('bookings.cancel')).waitFor();
  await captureScreen('my-sessions');
  await app.tapButton(t('bookings.cancel'));
  await captureScreen('cancel-free');
  await app.tapSheetButton(t('cancellation.keep'));
  await app.tapTab(t('bookings.past'));
  await captureScreen('my-sessions-past');
});

test('waitlist', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  const session = await server.createRow('session', {
    bookedCount: 12,
    level__name: 'Advanced',
    hall__name: 'Dinamo',
    coach__name: 'Marat Safonov',
  });
  await app.openAsMember(member, `/sessions/${session.id}`);
  await app.getButton(t('waitlist.join')).waitFor();
  await captureScreen('session-full');
  await app.tapButton(t('waitlist.join'));
  await captureScreen('waitlist-join');
  await app.tapSheetButton(t('waitlist.join'));
  await app.getButton(t('waitlist.leave')).waitFor();
  await app.page.reload();
  await captureScreen('waitlist-joined');
  await app.tapButton(t('waitlist.leave'));
  await captureScreen('waitlist-leave');
});

test('late cancellation and unavailable sessions', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  await server.createRow('booking', { member, session__startsAt: addHoursToNow(2) });
  await app.openAsMember(member, '/my-sessions');
  await app.tapButton(t('bookings.cancel'));
  await captureScreen('cancel-late');

  const sessions = {
    closed: { startsAt: addHoursToNow(0.3), capacity: 16, bookedCount: 9 },
    started: { startsAt: addHoursToNow(-0.5), capacity: 30, bookedCount: 21 },
    cancelled: { status: 'cancelled' },
    overlapping: { startsAt: addHoursToNow(2.5), capacity: 7, bookedCount: 2 },
  };
  for (const [state, attributes] of Object.entries(sessions)) {
    await app.page.goto(`/sessions/${(await server.createRow('session', attributes)).id}`);
    await app.getText('Sportivnaya').waitFor();
    await captureScreen(`session-${state}`);
  }
  await app.tapButton(t('common.back'));
  await captureScreen('schedule-unavailable');
});

test('finished sessions', async ({ app, server, t, captureScreen }) => {
  // The phone's clock is set to the evening, so that the day has finished sessions whenever this runs.
  const date = addHoursToNow(48).slice(0, 10);
  for (const time of ['10:00', '12:00', '18:00', '20:00']) {
    await server.createRow('session', { startsAt: `${date}T${time}:00+03:00`, bookedCount: 8 });
  }
  await app.page.clock.install({ time: `${date}T18:30:00+03:00` });
  await app.openAsGuest();
  await app.getButton(t('schedule.showFinished', { count: 2 })).waitFor();
  await captureScreen('schedule-evening');
  await app.tapButton(t('schedule.showFinished', { count: 2 }));
  await captureScreen('schedule-finished');
  await app.tapButton(/^10:00/);
  await captureScreen('session-finished');
});
