import type { NavigatorScreenParams } from '@react-navigation/native';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Schedule: undefined;
  MySessions: undefined;
  Passes: undefined;
  More: undefined;
};

/** `returnSessionId` is the session that the player was booking when they left to sign in or to pay. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Session: { sessionId: string; opensBooking?: boolean };
  Reschedule: { bookingId: string };
  Pass: { passId: string };
  Catalogue: { returnSessionId?: string } | undefined;
  PassCheckout: { productId: string; returnSessionId?: string };
  SingleVisitCheckout: { sessionId: string };
  Order: { orderId: string; returnSessionId?: string; opensPaymentPage?: boolean };
  Transactions: undefined;
  Notifications: undefined;
  News: undefined;
  NewsItem: { newsId: string };
  Materials: undefined;
  Material: { materialId: string };
  Coaches: undefined;
  Coach: { coachId: string };
  Profile: undefined;
  Deletion: undefined;
  SignIn: { returnSessionId?: string; isExpired?: boolean } | undefined;
  PasswordReset: { email: string; returnSessionId?: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

type AppNavigation = NativeStackNavigationProp<StackParams>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** Returns a function that closes every stacked screen and shows `tab`. */
export function useOpenTab(tab: keyof TabParams): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
