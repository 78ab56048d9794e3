/** Each action resolves when the app has reacted to it. Only fake time passes, so the machine's speed has no effect. */
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { LiveEvent } from '../src/api/socket';
import { t } from '../src/i18n';
import { FakeWebSocket } from './FakeWebSocket';

// React commits when `act` exits, and each commit can start requests that cause the next.
const COMMIT_COUNT = 10;
const SHEET_ANIMATION_MS = 250;

export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
  for (let index = 0; index < COMMIT_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await runAction(() => undefined);
}

export function finishSheetAnimation(): Promise<void> {
  return advanceTime(SHEET_ANIMATION_MS);
}

export function querySheet() {
  return screen.queryByTestId('sheet');
}

/** Returns the queries of what the player can touch: the open sheet, or else the screen. */
export function getTopLayer() {
  const sheet = querySheet();
  return sheet ? within(sheet) : screen;
}

export function getButton(name: string | RegExp) {
  return getTopLayer().getByRole('button', { name });
}

export function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = getTopLayer().getByRole(role, { name });
  return runAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** A tab's role differs between the platforms, and its label does not. */
export function openTab(label: string): Promise<void> {
  const tab = screen.getByLabelText(label);
  return runAction(() => fireEvent.press(tab));
}

export function fillField(label: string, text: string): Promise<void> {
  const field = screen.getByLabelText(label);
  return runAction(() => fireEvent.changeText(field, text));
}

export function emitLiveEvent(event: LiveEvent): Promise<void> {
  return runAction(() => FakeWebSocket.getLatest().emitMessage(event));
}

/** Starts on Sign-in. */
export async function submitLogin(email = 'anna@example.test'): Promise<void> {
  await fillField(t('fields.email'), email);
  await fillField(t('fields.password'), 'long-password');
  await pressButton(t('auth.signIn'));
}

/** Starts on Profile. */
export async function confirmSignOut(): Promise<void> {
  await pressButton(t('profile.signOut.confirm'));
  await pressButton(t('profile.signOut.confirm'));
}

/** Starts on Session Detail. */
export async function confirmBooking(): Promise<void> {
  await pressButton('Book');
  await pressButton(t('booking.confirm'));
}

/** Starts on Session Detail. */
export async function confirmCancellation(): Promise<void> {
  await pressButton('Cancel booking');
  await pressButton('Cancel booking');
}
