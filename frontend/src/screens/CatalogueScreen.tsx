import type { ReactNode } from 'react';

import { combineQueries } from '../api/queryState';
import { useSchool } from '../api/school';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/headers';
import { Notice } from '../components/Notice';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { useProducts } from '../features/passes/api';
import { ProductCard } from '../features/passes/ProductCard';
import { useScheduledSession } from '../features/schedule/api';
import { formatPrice } from '../format/money';
import { t } from '../i18n';
import { useOpenTab, type ScreenProps } from '../routes';

export function CatalogueScreen({ navigation, route }: ScreenProps<'Catalogue'>): ReactNode {
  const returnSessionId = route.params?.returnSessionId;
  const query = combineQueries({ products: useProducts(), school: useSchool() });
  const session = useScheduledSession(returnSessionId);
  const openSchedule = useOpenTab('Schedule');

  return (
    <Screen header={<StackHeader title={t('passes.buy')} />} query={query}>
      <QueryBoundary query={query}>
        {({ products, school }) =>
          products.length === 0 ? (
            <EmptyState
              title={t('catalogue.emptyTitle')}
              text={t('catalogue.emptyText')}
              action={{ label: t('common.openSchedule'), onPress: openSchedule }}
            />
          ) : (
            <>
              {products.map((product) => (
                <ProductCard
                  key={product.id}
                  product={product}
                  session={session}
                  onPress={() => navigation.navigate('PassCheckout', { productId: product.id, returnSessionId })}
                />
              ))}
              <Notice text={t('catalogue.note', { price: formatPrice(school.refundSessionPrice) })} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
