import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SwitchMark } from '../../components/SwitchMark';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { updateDeviceSettings, useDeviceSettings } from '../../services/deviceSettings';
import { playHaptic } from '../../services/haptics';
import { useServices } from '../../services/ServicesContext';
import { usePushPermission } from './usePushPermission';

const TOGGLES = [
  { name: 'notifyReminders', icon: 'clock' },
  { name: 'notifyNews', icon: 'rss' },
  { name: 'notifyExpiry', icon: 'credit-card' },
] as const;

export function NotificationSettings(): ReactNode {
  const { push } = useServices();
  const settings = useDeviceSettings();
  const { permission, requestPermission } = usePushPermission();

  function renderToggle({ name, icon }: (typeof TOGGLES)[number]): ReactNode {
    const title = t(`notifications.toggles.${name}.title`);
    if (permission === 'denied') {
      return (
        <ListRow
          key={name}
          leading={<IconTile icon="bell-off" />}
          title={title}
          onPress={() => void push.openSettings()}
        >
          <Text variant="label" color="action">
            {t('notifications.enableInSettings')}
          </Text>
        </ListRow>
      );
    }

    function saveToggle(isEnabled: boolean): void {
      playHaptic('selection');
      updateDeviceSettings({ [name]: isEnabled });
      if (isEnabled) {
        requestPermission();
      }
    }

    return (
      <ListRow
        key={name}
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={t(`notifications.toggles.${name}.text`)}
        role="switch"
        aria-checked={settings[name]}
        aria-label={title}
        trailing={<SwitchMark isOn={settings[name]} />}
        onPress={() => saveToggle(!settings[name])}
      />
    );
  }

  return (
    <ListCard>
      {permission === 'undetermined' && (
        <ListRow
          leading={<IconTile icon="bell" tone="action" />}
          title={t('notifications.allow')}
          subtitle={t('notifications.allowText')}
          onPress={requestPermission}
        />
      )}
      {TOGGLES.map(renderToggle)}
    </ListCard>
  );
}
