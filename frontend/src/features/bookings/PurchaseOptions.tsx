import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errors';
import type { Pass, Session } from '../../api/types';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SheetContent } from '../../components/SheetContent';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { IneligiblePasses } from '../passes/PassOption';
import { getRemainingCapacity } from '../schedule/rules';

interface PurchaseOptionsProps {
  session: Session;
  passes: Pass[];
  /** The refusal that revealed that no pass fits. */
  error: Error | null;
  onClose: () => void;
}

/** What a member with no pass that fits can do. A single visit needs remaining capacity. */
export function PurchaseOptions({ session, passes, error, onClose }: PurchaseOptionsProps): ReactNode {
  const navigation = useAppNavigation();
  const isFull = getRemainingCapacity(session) === 0;

  function openCatalogue(): void {
    onClose();
    navigation.navigate('Catalogue', { returnSessionId: session.id });
  }

  function openSingleVisitCheckout(): void {
    onClose();
    navigation.navigate('SingleVisitCheckout', { sessionId: session.id });
  }

  return (
    <SheetContent
      icon="credit-card"
      tone="action"
      title={isFull ? t('waitlist.passRequiredTitle') : t('booking.noPassTitle')}
      subtitle={
        isFull ? t('waitlist.passRequiredText') : t('booking.noPassText', { price: formatPrice(session.singlePrice) })
      }
      footer={
        <>
          <Button label={t('passes.buy')} onPress={openCatalogue} />
          {!isFull && (
            <Button variant="secondary" label={t('booking.paySingleVisit')} onPress={openSingleVisitCheckout} />
          )}
        </>
      }
    >
      {error && <Notice tone="danger" text={getErrorMessage(error)} />}
      <IneligiblePasses passes={passes} session={session} />
    </SheetContent>
  );
}
