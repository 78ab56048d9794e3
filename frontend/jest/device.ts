/** Plays the operating system behind the mocks of AppState, Linking and NetInfo. */
import { EventEmitter } from 'node:events';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, type AppStateStatus } from 'react-native';

const systemEvents = new EventEmitter().setMaxListeners(0);

function addEventListener(eventName: string, listener: () => void) {
  systemEvents.on(eventName, listener);
  return { remove: () => void systemEvents.off(eventName, listener) };
}

export function resetDevice(launchUrl: string | null = null): void {
  systemEvents.removeAllListeners();
  Object.assign(AppState, { currentState: 'active', addEventListener });
  Object.assign(Linking, { getInitialURL: () => Promise.resolve(launchUrl), addEventListener });
  Object.assign(NetInfo, { addEventListener: (listener: () => void) => addEventListener('network', listener).remove });
}

export function emitAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  systemEvents.emit('change', state);
}

export function emitUrl(url: string): void {
  systemEvents.emit('url', { url });
}

export function emitNetworkState(state: { isConnected: boolean }): void {
  systemEvents.emit('network', state);
}
