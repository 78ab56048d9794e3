import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { NotificationTarget } from '../../services/types';

export function getTargetAction({ targetType, targetId }: NotificationTarget): NavigationAction {
  switch (targetType) {
    case 'session':
      return CommonActions.navigate('Session', { sessionId: targetId });
    case 'pass':
      return CommonActions.navigate('Pass', { passId: targetId });
    case 'news':
      return CommonActions.navigate('NewsItem', { newsId: targetId });
    case 'order':
      return CommonActions.navigate('Transactions');
  }
}
