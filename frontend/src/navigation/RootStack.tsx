import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '../api/account';
import { StackHeader } from '../components/headers';
import { SignInInvitation } from '../features/auth/SignInInvitation';
import { t } from '../i18n';
import type { StackParams } from '../routes';
import { CatalogueScreen } from '../screens/CatalogueScreen';
import { CoachesScreen } from '../screens/CoachesScreen';
import { CoachScreen } from '../screens/CoachScreen';
import { DeletionScreen } from '../screens/DeletionScreen';
import { MaterialScreen } from '../screens/MaterialScreen';
import { MaterialsScreen } from '../screens/MaterialsScreen';
import { NewsItemScreen } from '../screens/NewsItemScreen';
import { NewsScreen } from '../screens/NewsScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OrderScreen } from '../screens/OrderScreen';
import { PassCheckoutScreen } from '../screens/PassCheckoutScreen';
import { PassScreen } from '../screens/PassScreen';
import { PasswordResetScreen } from '../screens/PasswordResetScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { RescheduleScreen } from '../screens/RescheduleScreen';
import { SessionScreen } from '../screens/SessionScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SingleVisitCheckoutScreen } from '../screens/SingleVisitCheckoutScreen';
import { TransactionsScreen } from '../screens/TransactionsScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

function MemberGuard({ children }: { children: ReactNode }): ReactNode {
  return useIsSignedIn() ? (
    children
  ) : (
    <SignInInvitation
      header={<StackHeader title={t('common.appName')} />}
      title={t('auth.guestTitle')}
      text={t('auth.guestText')}
    />
  );
}

export function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {/* The key drops an open sheet when a notification replaces the session on screen. */}
      <Stack.Screen name="Session">
        {(props) => <SessionScreen key={props.route.params.sessionId} {...props} />}
      </Stack.Screen>
      <Stack.Screen name="Catalogue" component={CatalogueScreen} />
      <Stack.Screen name="News" component={NewsScreen} />
      <Stack.Screen name="NewsItem" component={NewsItemScreen} />
      <Stack.Screen name="Materials" component={MaterialsScreen} />
      <Stack.Screen name="Material" component={MaterialScreen} />
      <Stack.Screen name="Coaches" component={CoachesScreen} />
      <Stack.Screen name="Coach" component={CoachScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />

      <Stack.Group screenLayout={({ children }) => <MemberGuard>{children}</MemberGuard>}>
        <Stack.Screen name="Reschedule" component={RescheduleScreen} />
        <Stack.Screen name="Pass">{(props) => <PassScreen key={props.route.params.passId} {...props} />}</Stack.Screen>
        <Stack.Screen name="PassCheckout" component={PassCheckoutScreen} />
        <Stack.Screen name="SingleVisitCheckout" component={SingleVisitCheckoutScreen} />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Transactions" component={TransactionsScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Deletion" component={DeletionScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
