import type { ReactNode } from 'react';

import { combineQueries } from '../api/queryState';
import { useSchool, useSchoolClock } from '../api/school';
import { Card } from '../components/Card';
import { GradientCard } from '../components/GradientCard';
import { StackHeader } from '../components/headers';
import { Divider } from '../components/layout';
import { Notice } from '../components/Notice';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { TotalRow, ValueRow } from '../components/ValueRow';
import { describeCancellationTerms } from '../features/bookings/descriptions';
import { PayButton } from '../features/payments/PayButton';
import { useSession } from '../features/schedule/api';
import { SessionTitle } from '../features/schedule/SessionTitle';
import { formatDate, formatTimeRange } from '../format/dates';
import { formatPrice } from '../format/money';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function SingleVisitCheckoutScreen({ route }: ScreenProps<'SingleVisitCheckout'>): ReactNode {
  const { sessionId } = route.params;
  const clock = useSchoolClock();
  const query = combineQueries({ session: useSession(sessionId), school: useSchool() });

  return (
    <Screen
      header={<StackHeader title={t('payment.title')} />}
      query={query}
      footer={
        query.data && (
          <PayButton
            item={{ kind: 'single_visit', refId: sessionId }}
            displayedAmount={query.data.session.singlePrice}
          />
        )
      }
    >
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" />}>
        {({ session, school }) => (
          <>
            <GradientCard>
              <SessionTitle overline={t('payment.singleVisit')} session={session} />
            </GradientCard>
            <Card overline={t('payment.summary')}>
              <ValueRow label={t('payment.date')} value={formatDate(session.startsAt, 'long')} />
              <ValueRow label={t('payment.time')} value={formatTimeRange(session)} />
              <Divider />
              <TotalRow label={t('payment.total')} value={formatPrice(session.singlePrice)} />
            </Card>
            <Notice {...describeCancellationTerms(session, 'singleVisit', clock)} />
            <Notice icon="clock" text={t('payment.reservation', { minutes: school.reservationMinutes })} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
