import { screen } from '@testing-library/react-native';

import { advanceTime, emitLiveEvent, getButton, runAction } from '../../../jest/actions';
import { buildBooking, buildOrder, buildPass, buildSession, DIRECTORY } from '../../../jest/builders';
import { emitAppState } from '../../../jest/device';
import { FakeWebSocket } from '../../../jest/FakeWebSocket';
import { buildErrorResponse, MockApi } from '../../../jest/MockApi';
import { renderApp, renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';
import { LevelBars } from '../schedule/LevelBars';

// Each row renders one LevelBars, so its calls count the renders of rows.
jest.mock('../schedule/LevelBars', () => ({ LevelBars: jest.fn(() => null) }));

const changedSession = buildSession({ bookedCount: 11, version: 3 });

async function returnToForeground() {
  await runAction(() => emitAppState('background'));
  await runAction(() => emitAppState('active'));
}

describe('a session event', () => {
  test('renders only that row again, without a request', async () => {
    const otherSession = buildSession({ id: 'session-2', levelId: 'level-2', startsInHours: 33 });
    const api = new MockApi({
      sessions: [buildSession(), otherSession],
      bookings: [buildBooking({ session: otherSession })],
    });
    await renderSignedInApp();
    jest.mocked(LevelBars).mockClear();

    await emitLiveEvent({ type: 'session_changed', session: changedSession });

    expect(getButton(/Beginner.*1 of 12 free/)).toBeVisible();
    expect(getButton(/Advanced.*3 of 12 free/)).toBeVisible();
    expect(jest.mocked(LevelBars).mock.calls.map(([{ level }]) => level.name)).toEqual(['Beginner']);
    expect(api.listRequests('GET /sessions')).toHaveLength(1);
  });

  test('that arrives late does not overwrite a newer version', async () => {
    new MockApi({ sessions: [changedSession] });
    await renderApp();

    await emitLiveEvent({ type: 'session_changed', session: buildSession({ bookedCount: 10, version: 2 }) });

    expect(screen.getByText('1 of 12 free')).toBeVisible();
  });

  test('is not lost during the first fetch', async () => {
    const deliverResponses = new MockApi().delayResponses('GET /sessions');
    await renderApp();

    await emitLiveEvent({ type: 'session_changed', session: changedSession });
    await runAction(deliverResponses);

    expect(screen.getByText('1 of 12 free')).toBeVisible();
  });

  test.each(['session-1', 'new-session'])('about %s is not undone by an older response', async (id) => {
    const api = new MockApi();
    await renderApp();
    const deliverResponses = api.delayResponses('GET /sessions');
    await returnToForeground();

    await emitLiveEvent({ type: 'session_changed', session: { ...changedSession, id } });
    await runAction(deliverResponses);

    expect(screen.getByText('1 of 12 free')).toBeVisible();
    expect(api.listRequests('GET /sessions')).toHaveLength(2);
  });

  test('does not hide that the rest of the schedule failed to refresh', async () => {
    const api = new MockApi();
    await renderApp();
    api.setHandler('GET /sessions', () => buildErrorResponse(500, 'server_error'));
    await returnToForeground();

    await emitLiveEvent({ type: 'session_changed', session: changedSession });

    expect(getButton(t('common.retry'))).toBeEnabled();
  });

  test('with an unknown coach refetches the directory', async () => {
    const api = new MockApi();
    await renderApp();
    api.data.coaches = [{ ...DIRECTORY.coaches[0], id: 'coach-2', name: 'Oleg Sidorov' }];

    await emitLiveEvent({ type: 'session_changed', session: { ...changedSession, coachId: 'coach-2' } });

    expect(screen.getByText('Oleg Sidorov')).toBeVisible();
  });
});

describe('a member event', () => {
  test('shows a cancellation by the school', async () => {
    const api = new MockApi({ bookings: [buildBooking()] });
    await renderSignedInApp({ path: 'my-sessions' });
    api.data.bookings = [buildBooking({ status: 'cancelled_by_school', isCharged: false })];

    await emitLiveEvent({ type: 'member_changed' });

    expect(screen.getByText('Cancelled by school')).toBeVisible();
  });

  test('is not lost during the first fetch', async () => {
    const api = new MockApi();
    const deliverResponses = api.delayResponses('GET /passes');
    await renderSignedInApp({ path: 'passes' });
    api.data.passes = [buildPass()];

    await emitLiveEvent({ type: 'member_changed' });
    await runAction(deliverResponses);

    expect(screen.getByText('Regular')).toBeVisible();
  });
});

describe('the socket', () => {
  test('refetches what it missed after reconnecting', async () => {
    const api = new MockApi();
    await renderApp();
    await runAction(() => FakeWebSocket.getLatest().emitClose());
    api.data.sessions = [changedSession];

    await advanceTime(1_000);
    await runAction(() => FakeWebSocket.getLatest().emitHandshake());

    expect(screen.getByText('1 of 12 free')).toBeVisible();
  });

  test('stays closed in the background', async () => {
    new MockApi();
    await renderApp();

    await runAction(() => emitAppState('background'));
    await advanceTime(120_000);

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  test('stays open under a system dialog', async () => {
    new MockApi();
    await renderApp();

    await runAction(() => emitAppState('inactive'));

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: false }]);
  });

  test('opens again in the foreground, with a refetch', async () => {
    const api = new MockApi();
    await renderApp();
    api.data.sessions = [changedSession];

    await returnToForeground();

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }, { isClosed: false }]);
    expect(screen.getByText('1 of 12 free')).toBeVisible();
  });
});

describe('the clock', () => {
  test("rolls the schedule over at the school's midnight", async () => {
    jest.setSystemTime(Date.parse('2027-01-11T23:59:30+03:00'));
    const api = new MockApi();
    await renderApp();

    await advanceTime(30_000);

    expect(api.listRequests('GET /sessions')).toMatchObject([
      { query: { from: '2027-01-11', to: '2027-01-24' } },
      { query: { from: '2027-01-12', to: '2027-01-25' } },
    ]);
    expect(screen.getByText('Today, 12 January')).toBeVisible();
  });

  test('removes the badge of a reservation that has expired', async () => {
    new MockApi({ orders: [buildOrder({ kind: 'single_visit', refId: 'session-1' })] });
    await renderSignedInApp();
    expect(screen.getByText(t('payment.unpaid'))).toBeVisible();

    await advanceTime(15 * 60_000);

    expect(screen.queryByText(t('payment.unpaid'))).toBeNull();
  });
});
