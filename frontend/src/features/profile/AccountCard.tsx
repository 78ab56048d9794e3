import type { ReactNode } from 'react';

import { useIsSignedIn } from '../../api/account';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { useProfile } from './api';

export function AccountCard(): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const member = useProfile().data;
  const picture = member ? (
    <Avatar name={member.name} size={52} />
  ) : (
    <IconTile icon="user" tone="action" size={52} isRound />
  );
  return (
    <ListCard>
      {isSignedIn ? (
        <ListRow
          leading={picture}
          title={member?.name ?? t('profile.title')}
          subtitle={t('more.profileHint')}
          onPress={() => navigation.navigate('Profile')}
        />
      ) : (
        <ListRow
          leading={picture}
          title={t('more.signIn')}
          subtitle={t('more.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ListCard>
  );
}
