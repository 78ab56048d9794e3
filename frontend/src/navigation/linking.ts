import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '../routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['setka://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Schedule: '', MySessions: 'my-sessions', Passes: 'passes', More: 'more' } },
      Session: 'sessions/:sessionId',
      Pass: 'passes/:passId',
      Catalogue: 'catalogue',
      Transactions: 'transactions',
      Notifications: 'notifications',
      News: 'news',
      NewsItem: 'news/:newsId',
      Materials: 'materials',
      Material: 'materials/:materialId',
      Coaches: 'coaches',
      Coach: 'coaches/:coachId',
      Profile: 'profile',
    },
  },
};
