import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import type { School } from '../../api/types';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SheetContent } from '../../components/SheetContent';
import { showToast } from '../../components/Toast';
import { formatPhone } from '../../format/text';
import { t } from '../../i18n';

export function hasContacts({ phone, email }: School): boolean {
  return phone !== '' || email !== '';
}

export function SchoolContacts({
  school: { name, phone, email },
  onClose,
}: {
  school: School;
  onClose: () => void;
}): ReactNode {
  function openContact(url: string): void {
    onClose();
    Linking.openURL(url).catch(() => showToast(t('errors.linkFailed'), 'failure'));
  }

  return (
    <SheetContent title={t('more.contact')} subtitle={name}>
      <ListCard>
        {phone !== '' && (
          <ListRow
            leading={<IconTile icon="phone" tone="success" />}
            title={formatPhone(phone)}
            subtitle={t('more.call')}
            onPress={() => openContact(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        )}
        {email !== '' && (
          <ListRow
            leading={<IconTile icon="mail" tone="action" />}
            title={email}
            subtitle={t('more.write')}
            onPress={() => openContact(`mailto:${email}`)}
          />
        )}
      </ListCard>
    </SheetContent>
  );
}
