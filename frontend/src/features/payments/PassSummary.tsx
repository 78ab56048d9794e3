import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { PassProduct, School, Session } from '../../api/types';
import { Card } from '../../components/Card';
import { GradientCard, GradientCardTitle } from '../../components/GradientCard';
import { Divider } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { TotalRow, ValueRow } from '../../components/ValueRow';
import { formatDate } from '../../format/dates';
import { formatPrice } from '../../format/money';
import { t } from '../../i18n';
import { findProductMismatch, getProductEndDate } from '../passes/rules';
import { useLevelSummary } from '../passes/useLevelSummary';

interface PassSummaryProps {
  product: PassProduct;
  school: School;
  session: Session | undefined;
}

export function PassSummary({ product, school, session }: PassSummaryProps): ReactNode {
  const { today } = useSchoolClock();
  const levelSummary = useLevelSummary(product.levelIds);
  const mismatch = session && findProductMismatch(product, session, today);
  return (
    <>
      <GradientCard>
        <GradientCardTitle
          overline={t('passes.pass')}
          title={product.name}
          subtitle={t('catalogue.pricePerSession', { price: formatPrice(product.pricePerSession) })}
          caption={t('payment.validity', { date: formatDate(getProductEndDate(product, today), 'long') })}
        />
      </GradientCard>
      {mismatch && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          text={t('payment.mismatch', { reason: t(`passes.ineligible.${mismatch}`) })}
        />
      )}
      <Card overline={t('payment.summary')}>
        <ValueRow label={t('payment.sessions')} value={String(product.sessionsTotal)} />
        <ValueRow label={t('payment.validFor')} value={t('time.days', { count: product.validDays })} />
        <ValueRow label={t('passes.levels')} value={levelSummary} />
        <Divider />
        <TotalRow label={t('payment.total')} value={formatPrice(product.price)} />
      </Card>
      <Notice
        tone="action"
        icon="rotate-ccw"
        text={t('refund.rule', { price: formatPrice(school.refundSessionPrice) })}
      />
    </>
  );
}
