import { fireEvent, screen } from '@testing-library/react-native';

import { FakePushService } from '../../../dev/FakePushService';
import {
  advanceTime,
  confirmSignOut,
  emitLiveEvent,
  fillField,
  finishSheetAnimation,
  getButton,
  openTab,
  pressButton,
  pressControl,
  runAction,
  submitLogin,
} from '../../../jest/actions';
import { buildBooking, buildMember, buildPass, buildSession, CREDENTIALS } from '../../../jest/builders';
import { FakeWebSocket } from '../../../jest/FakeWebSocket';
import { ALL_ROUTES, buildErrorResponse, failAfterTimeout, failInTransport, MockApi } from '../../../jest/MockApi';
import { renderApp, renderSignedInApp, waitForCacheWrite } from '../../../jest/renderApp';
import { buildServerData } from '../../../jest/serverData';
import { dumpStorage } from '../../../jest/storage';
import { t } from '../../i18n';

async function openSignIn() {
  const services = await renderApp({ path: 'passes' });
  await pressButton(t('auth.signIn'));
  return services;
}

describe('signing in', () => {
  test('a guest who taps Book returns to that session', async () => {
    new MockApi({ passes: [buildPass()] });
    await renderApp({ path: 'sessions/session-1' });

    await pressButton('Book');
    await submitLogin();

    expect(screen.getByText('Serve and receive.')).toBeVisible();
    expect(screen.getByText(t('passes.named', { name: 'Regular' }))).toBeVisible();
  });

  test('a wrong password shows the message and keeps what was typed', async () => {
    new MockApi().setWrite('POST /auth/login', buildErrorResponse(401, 'invalid_credentials', 'Wrong password.'));
    await openSignIn();

    await submitLogin('anna@example.test');

    expect(screen.getByText('Wrong password.')).toBeVisible();
    expect(screen.getByLabelText(t('fields.email'))).toHaveDisplayValue('anna@example.test');
  });

  test('a double tap on a form sends one request', async () => {
    const api = new MockApi();
    api.delayResponses('POST /auth/login');
    await openSignIn();
    await fillField(t('fields.email'), 'anna@example.test');
    await fillField(t('fields.password'), 'long-password');
    const button = getButton(t('auth.signIn'));

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(api.listRequests('POST /auth/login')).toHaveLength(1);
  });

  test('a member whom the school knows registers with the e-mailed code', async () => {
    const api = new MockApi();
    api.setHandler('POST /auth/register', ({ body }) =>
      body.code === '123456' ? [201, CREDENTIALS] : buildErrorResponse(409, 'verification_required'),
    );
    const { tokenStore } = await openSignIn();
    await pressControl('tab', t('auth.register'));
    await fillField(t('fields.name'), 'Anna Petrova');
    await fillField(t('fields.phone'), '8 (916) 123-45-67');
    await fillField(t('fields.email'), 'anna@example.test');
    await fillField(t('fields.password'), 'long-password');
    await pressControl('checkbox', t('auth.consent'));

    await pressButton(t('auth.createAccount'));
    await fillField(t('fields.code'), '123456');
    await pressButton(t('auth.confirmCode'));

    expect(await tokenStore.load()).toEqual(CREDENTIALS);
  });

  test('a password reset ends signed in', async () => {
    const api = new MockApi();
    api.setWrite('POST /auth/reset', [204]);
    api.setWrite('POST /auth/reset/confirm', [200, CREDENTIALS]);
    const { tokenStore } = await openSignIn();
    await fillField(t('fields.email'), 'anna@example.test');

    await pressButton(t('auth.forgotPassword'));
    await pressButton(t('auth.sendCode'));
    await fillField(t('fields.code'), '123456');
    await fillField(t('fields.newPassword'), 'new-password');
    await pressButton(t('auth.savePassword'));

    expect(api.listRequests('POST /auth/reset/confirm')).toMatchObject([
      { body: { email: 'anna@example.test', code: '123456', password: 'new-password' } },
    ]);
    expect(await tokenStore.load()).toEqual(CREDENTIALS);
  });
});

describe('an expired access token', () => {
  test('whose refresh times out signs nobody out', async () => {
    const api = new MockApi({ passes: [buildPass()] });
    const { tokenStore } = await renderSignedInApp({ path: 'passes' });
    api.expireAccessToken();
    api.setHandler('POST /auth/refresh', failAfterTimeout);

    await emitLiveEvent({ type: 'member_changed' });
    await advanceTime(15_000);

    expect(screen.getByText('Regular')).toBeVisible();
    expect(getButton(t('common.retry'))).toBeEnabled();
    expect(await tokenStore.load()).toEqual(CREDENTIALS);
  });

  test('whose refresh is rejected leads to Sign-in, with the filters kept', async () => {
    const api = new MockApi({
      sessions: [buildSession(), buildSession({ id: 'session-2', levelId: 'level-2', bookedCount: 5 })],
    });
    const { tokenStore } = await renderSignedInApp();
    await pressButton(t('schedule.allLevels'));
    await pressControl('checkbox', 'Advanced');
    await pressButton(t('schedule.apply', { count: 1 }));
    await finishSheetAnimation();
    api.expireAccessToken();
    api.setWrite('POST /auth/refresh', buildErrorResponse(401, 'not_authenticated'));

    await emitLiveEvent({ type: 'member_changed' });

    expect(screen.getByText(t('auth.expired'))).toBeVisible();
    expect(await tokenStore.load()).toBeNull();
    await pressButton(t('common.close'));
    expect(screen.getByText('7 of 12 free')).toBeVisible();
    expect(screen.queryByText('3 of 12 free')).toBeNull();
  });

  test('that the socket reports leads a deleted member to Sign-in', async () => {
    new MockApi().setWrite('POST /auth/refresh', buildErrorResponse(401, 'not_authenticated'));
    await renderSignedInApp();

    await runAction(() => FakeWebSocket.getLatest().emitClose(4401));

    expect(screen.getByText(t('auth.expired'))).toBeVisible();
  });
});

describe('signing out', () => {
  const FIRST_MEMBER_DATA = /member-1|access-1|refresh-1|anna|pass-1|Regular|booking-1/i;

  test('revokes the refresh token', async () => {
    const api = new MockApi();
    await renderSignedInApp({ path: 'profile' });

    await confirmSignOut();

    expect(api.listRequests('POST /auth/logout')).toMatchObject([{ body: { refreshToken: 'refresh-1' } }]);
  });

  test('closes the socket', async () => {
    new MockApi();
    await renderSignedInApp({ path: 'profile' });
    const socket = FakeWebSocket.getLatest();

    await confirmSignOut();

    expect(socket.isClosed).toBe(true);
  });

  test("offline, removes the member's data and keeps the schedule", async () => {
    const api = new MockApi({ passes: [buildPass()], bookings: [buildBooking()] });
    await renderSignedInApp({ path: 'profile' });
    await waitForCacheWrite();
    api.setHandler(ALL_ROUTES, failInTransport);

    await confirmSignOut();
    await waitForCacheWrite();

    expect(await dumpStorage()).not.toMatch(FIRST_MEMBER_DATA);
    expect(screen.getByText('3 of 12 free')).toBeVisible();
  });

  test('with a request in flight leaves the next member nothing on screen, in storage or among the reminders', async () => {
    const api = new MockApi({ passes: [buildPass({ sessionsRemaining: 1 })], bookings: [buildBooking()] });
    const { push } = await renderSignedInApp({ path: 'profile', push: new FakePushService('granted') });
    await waitForCacheWrite();
    expect(await dumpStorage()).toContain('Regular');
    expect(push.reminders.size).toBe(3);
    const deliverResponses = api.delayResponses(ALL_ROUTES);
    await emitLiveEvent({ type: 'member_changed' });
    api.stopDelaying(ALL_ROUTES);

    await confirmSignOut();
    api.credentials = { memberId: 'member-2', accessToken: 'access-2', refreshToken: 'refresh-2' };
    api.data = buildServerData({
      member: buildMember({ id: 'member-2', name: 'Boris Orlov', email: 'boris@example.test' }),
      passes: [buildPass({ id: 'pass-2', memberId: 'member-2', name: 'Season' })],
    });
    await openTab(t('passes.title'));
    await pressButton(t('auth.signIn'));
    await submitLogin('boris@example.test');
    await runAction(deliverResponses);
    await waitForCacheWrite();

    expect(screen.queryByText(t('bookings.status.booked'))).toBeNull();
    await openTab(t('passes.title'));
    expect(screen.getByText('Season')).toBeVisible();
    expect(screen.queryByText(FIRST_MEMBER_DATA, { includeHiddenElements: true })).toBeNull();
    expect(await dumpStorage()).not.toMatch(FIRST_MEMBER_DATA);
    expect([...push.reminders.keys()]).toEqual(['pass-expiry:pass-2']);
  });
});
