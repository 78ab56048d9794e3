import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, RefreshControl } from 'react-native';

import { getButton, pressButton, pressControl, runAction } from '../../jest/actions';
import { buildBooking, buildSession } from '../../jest/builders';
import { MockApi } from '../../jest/MockApi';
import { closeApp, renderApp, renderSignedInApp } from '../../jest/renderApp';
import { t } from '../i18n';
import { updateDeviceSettings } from '../services/deviceSettings';

const DAY_ROLE = Platform.select({ ios: 'button', default: 'tab' });

test('a row is read as one phrase, in school time', async () => {
  new MockApi({ bookings: [buildBooking()] });

  await renderSignedInApp();

  expect(getButton('19:00 – 20:30, Beginner, Sokolniki, Irina Volkova, 3 of 12 free, Booked')).toBeEnabled();
});

test("the header names the school's time zone when the phone is in another", async () => {
  new MockApi();

  await renderApp();

  expect(screen.getByText(/UTC\+3/)).toBeVisible();
});

test('the date strip has 14 days', async () => {
  new MockApi();

  await renderApp();

  expect(screen.getAllByRole(DAY_ROLE, { name: /January/ })).toHaveLength(14);
});

test('the first day with a session is selected', async () => {
  new MockApi();

  await renderApp();

  expect(screen.getByRole(DAY_ROLE, { name: /12 January/ })).toBeSelected();
});

test('a day without sessions is disabled', async () => {
  new MockApi();

  await renderApp();

  expect(screen.getByRole(DAY_ROLE, { name: /24 January/ })).toBeDisabled();
});

test('a filter outlives a restart', async () => {
  new MockApi({ sessions: [buildSession(), buildSession({ id: 'session-2', hallId: 'hall-2', bookedCount: 5 })] });
  await renderApp();
  await pressButton(t('schedule.allHalls'));
  await pressControl('checkbox', 'Luzhniki');
  await pressButton(t('schedule.apply', { count: 1 }));

  await closeApp();
  await renderApp();

  expect(screen.getByText('7 of 12 free')).toBeVisible();
  expect(screen.queryByText('3 of 12 free')).toBeNull();
});

test('filters that match nothing can be cleared', async () => {
  new MockApi();
  updateDeviceSettings({ filterHallIds: ['hall-2'] });
  await renderApp();
  expect(screen.getByText('No sessions match these filters')).toBeVisible();

  await pressButton(t('schedule.clearFilters'));

  expect(screen.getByText('3 of 12 free')).toBeVisible();
});

test('a filter on a hall that no longer exists is ignored', async () => {
  new MockApi();
  updateDeviceSettings({ filterHallIds: ['removed-hall'] });

  await renderApp();

  expect(screen.getByText('3 of 12 free')).toBeVisible();
});

test('pulling down refetches', async () => {
  const api = new MockApi();
  await renderApp();
  api.data.sessions = [buildSession({ status: 'cancelled', version: 2 })];

  await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

  expect(screen.getByText('Cancelled by school')).toBeVisible();
});
