import { t } from '../i18n';
import { isUrlAllowed } from '../services/environment';
import { useServices } from '../services/ServicesContext';
import { showToast } from './Toast';

/** Returns a function that opens an HTTPS address in the in-app browser, and refuses any other. */
export function useOpenPage(): (url: string) => void {
  const { browser, environment } = useServices();
  return (url) => {
    if (isUrlAllowed(url, environment)) {
      browser.openPage(url).catch(() => showToast(t('errors.linkFailed'), 'failure'));
    } else {
      showToast(t('errors.insecureLink'), 'failure');
    }
  };
}
