import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/queryKeys';
import { updateDeviceSettings, useDeviceSettings } from '../../services/deviceSettings';
import { logFailure } from '../../services/logging';
import { useServices } from '../../services/ServicesContext';
import type { PushPermission } from '../../services/types';

interface PushPermissionState {
  permission: PushPermission | undefined;
  /** Shows the system's prompt, unless it has been shown before. */
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const hasRequested = useDeviceSettings((settings) => settings.hasRequestedPushPermission);
  // As a query it is read again on returning to the foreground, for example from the system's settings.
  const { data } = useQuery({ queryKey: queryKeys.pushPermission, queryFn: push.getPermission, gcTime: 0 });
  // Android would allow a second prompt after a refusal. The app asks once.
  const permission = data === 'undetermined' && hasRequested ? 'denied' : data;

  async function showPrompt(): Promise<void> {
    queryClient.setQueryData(queryKeys.pushPermission, await push.requestPermission());
    updateDeviceSettings({ hasRequestedPushPermission: true });
  }

  return {
    permission,
    requestPermission() {
      if (permission === 'undetermined') {
        showPrompt().catch((error: unknown) => logFailure('push.requestPermission', error));
      }
    },
  };
}
