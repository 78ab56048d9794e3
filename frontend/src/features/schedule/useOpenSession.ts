import { useCallback } from 'react';

import type { Session } from '../../api/types';
import { useAppNavigation } from '../../routes';

export function useOpenSession(): (session: Session) => void {
  const navigation = useAppNavigation();
  return useCallback((session) => navigation.navigate('Session', { sessionId: session.id }), [navigation]);
}
