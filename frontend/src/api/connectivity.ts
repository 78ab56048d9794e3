import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

/** True while the API is unreachable. Any response from it resets this. */
export const useIsOffline = create<boolean>(() => false);

// NetInfo's reachability probe requests a third party's URL, and says nothing about the API.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports a lost connection without waiting for a request to fail. Returns the function that unsubscribes. */
export function watchNetwork(onConnected: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      useIsOffline.setState(true);
    } else {
      onConnected();
    }
  });
}
