import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { useAuth } from '../features/auth/AuthProvider';
import type { AccountChange } from '../features/auth/authStore';
import { getTargetAction } from '../features/notifications/targets';
import type { StackParams } from '../routes';
import { useServices } from '../services/ServicesContext';
import { useTheme } from '../theme';
import { linking } from './linking';
import { RootStack } from './RootStack';

/** At launch there is none, so that a deep link can decide. */
function getInitialState(change: AccountChange): InitialState | undefined {
  const tabs = { name: 'Tabs' };
  if (change.reason === 'expiry') {
    return { routes: [tabs, { name: 'SignIn', params: { isExpired: true } }] };
  }
  if (change.reason === 'signIn' && change.returnSessionId !== undefined) {
    return { routes: [tabs, { name: 'Session', params: { sessionId: change.returnSessionId } }] };
  }
  return change.reason === 'launch' ? undefined : { routes: [tabs] };
}

export function Navigation(): ReactNode {
  const { push } = useServices();
  const { change } = useAuth();
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(
    () => (isReady ? push.subscribeToTaps((target) => navigationRef.dispatch(getTargetAction(target))) : undefined),
    [isReady, navigationRef, push],
  );

  const { action: primary, surface: card, background, text, border } = colors;
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={getInitialState(change)}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, primary, card, background, text, border },
      }}
      onReady={() => setIsReady(true)}
    >
      <RootStack />
    </NavigationContainer>
  );
}
