import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../api/account';
import type { ApiClient } from '../../api/client';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useDeviceSettings } from '../../services/deviceSettings';
import { useServices } from '../../services/ServicesContext';
import { usePushPermission } from './usePushPermission';

/** Requests can overtake each other, so one whose toggle has changed meanwhile is sent again. */
async function registerDevice(api: ApiClient, device: Omit<Schemas['DeviceRequest'], 'notifyNews'>): Promise<void> {
  let notifyNews: boolean;
  do {
    notifyNews = useDeviceSettings.getState().notifyNews;
    await api.post('/me/device', { body: { ...device, notifyNews } });
  } while (notifyNews !== useDeviceSettings.getState().notifyNews);
}

/**
 * Sends the push token and the news toggle to the server. The request is idempotent, so it runs as a query: again
 * when the toggle changes, when the API is reachable again, and on returning to the foreground, as tokens can rotate.
 */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const { api, memberId } = useAccount();
  const { permission } = usePushPermission();
  const notifyNews = useDeviceSettings((settings) => settings.notifyNews);
  useQuery({
    queryKey: [...queryKeys.deviceRegistration, notifyNews],
    async queryFn() {
      const token = await push.getToken();
      if (token !== null) {
        await registerDevice(api, { token, platform: push.platform });
      }
      return token;
    },
    enabled: memberId !== null && permission === 'granted',
    staleTime: 0,
    gcTime: 0,
  });
}
