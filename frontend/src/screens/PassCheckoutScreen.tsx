import type { ReactNode } from 'react';

import { combineQueries } from '../api/queryState';
import { useSchool } from '../api/school';
import { StackHeader } from '../components/headers';
import { NotFoundState, QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useProducts } from '../features/passes/api';
import { PassSummary } from '../features/payments/PassSummary';
import { PayButton } from '../features/payments/PayButton';
import { useScheduledSession } from '../features/schedule/api';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function PassCheckoutScreen({ route }: ScreenProps<'PassCheckout'>): ReactNode {
  const { productId, returnSessionId } = route.params;
  const query = combineQueries({ products: useProducts(), school: useSchool() });
  const session = useScheduledSession(returnSessionId);
  const product = query.data?.products.find(({ id }) => id === productId);

  return (
    <Screen
      header={<StackHeader title={t('payment.title')} />}
      query={query}
      footer={
        product && (
          <PayButton
            item={{ kind: 'pass', refId: productId }}
            displayedAmount={product.price}
            returnSessionId={returnSessionId}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" />}>
        {({ school }) =>
          product ? <PassSummary product={product} school={school} session={session} /> : <NotFoundState />
        }
      </QueryBoundary>
    </Screen>
  );
}
