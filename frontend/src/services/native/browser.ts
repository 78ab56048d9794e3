import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import type { BrowserService } from '../types';

const PAYMENT_RETURN_URL = 'setka://payment-return';

export const nativeBrowser: BrowserService = {
  async openPage(url) {
    await openBrowserAsync(url);
  },

  // openBrowserAsync resolves immediately on Android. An auth session resolves on the redirect or on closing, on both
  // platforms, and an ephemeral one skips the iOS "wants to sign in" prompt.
  async openPaymentPage(url) {
    await openAuthSessionAsync(url, PAYMENT_RETURN_URL, {
      preferEphemeralSession: true,
      // Without it, Android closes the page when the player switches to their bank's app to confirm.
      showInRecents: true,
    });
  },
};
