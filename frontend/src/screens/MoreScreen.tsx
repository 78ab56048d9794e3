import { useState, type ReactNode } from 'react';

import { useIsSignedIn } from '../api/account';
import { combineQueries } from '../api/queryState';
import { useSchool } from '../api/school';
import { ListCard } from '../components/Card';
import { TabHeader } from '../components/headers';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Sheet } from '../components/Sheet';
import { useOpenPage } from '../components/useOpenPage';
import { useNews } from '../features/content/api';
import { ContentTiles } from '../features/content/ContentTiles';
import { NewsCard } from '../features/content/NewsCard';
import { hasContacts, SchoolContacts } from '../features/content/SchoolContacts';
import { AccountCard } from '../features/profile/AccountCard';
import { DeletionRow } from '../features/profile/DeletionRow';
import { t } from '../i18n';
import { useAppNavigation } from '../routes';

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isSignedIn = useIsSignedIn();
  const schoolQuery = useSchool();
  const newsQuery = useNews();
  const openPage = useOpenPage();
  const [isContactsOpen, setIsContactsOpen] = useState(false);
  const school = schoolQuery.data;
  const latestNewsItem = newsQuery.data?.[0];

  return (
    <>
      <Screen
        header={<TabHeader overline={school?.name ?? t('common.appName')} title={t('more.title')} />}
        query={combineQueries({ school: schoolQuery, news: newsQuery })}
      >
        <AccountCard />
        <ContentTiles />
        {latestNewsItem && <NewsCard newsItem={latestNewsItem} isTeaser />}
        <ListCard>
          <ListRow
            leading={<IconTile icon="list" />}
            title={t('transactions.title')}
            onPress={() => navigation.navigate('Transactions')}
          />
          {school && hasContacts(school) && (
            <ListRow
              leading={<IconTile icon="phone" />}
              title={t('more.contact')}
              onPress={() => setIsContactsOpen(true)}
            />
          )}
          {school && school.privacyPolicyUrl !== '' && (
            <ListRow
              role="link"
              leading={<IconTile icon="shield" />}
              title={t('more.privacyPolicy')}
              trailing={<Icon name="external-link" size={18} />}
              onPress={() => openPage(school.privacyPolicyUrl)}
            />
          )}
          {isSignedIn && <DeletionRow />}
        </ListCard>
      </Screen>
      <Sheet value={isContactsOpen} onClose={() => setIsContactsOpen(false)}>
        {() => school && <SchoolContacts school={school} onClose={() => setIsContactsOpen(false)} />}
      </Sheet>
    </>
  );
}
