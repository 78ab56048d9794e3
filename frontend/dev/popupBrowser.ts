import type { BrowserService } from '../src/services/types';

const CLOSE_POLL_INTERVAL_MS = 200;

function openPopup(url: string): Promise<Window> {
  const popup = window.open(url, '_blank', 'width=390,height=760');
  return popup ? Promise.resolve(popup) : Promise.reject(new Error(`The browser blocked the pop-up for url=${url}`));
}

/** A pop-up window stands in for the in-app browser. */
export const popupBrowser: BrowserService = {
  async openPage(url) {
    await openPopup(url);
  },

  async openPaymentPage(url) {
    const popup = await openPopup(url);
    while (!popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
  },
};
