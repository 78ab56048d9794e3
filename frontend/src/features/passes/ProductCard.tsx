import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { PassProduct, Session } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, SplitRow, Stack, WrappingRow } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatPrice } from '../../format/money';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { findProductMismatch } from './rules';
import { useLevelSummary } from './useLevelSummary';

interface ProductCardProps {
  product: PassProduct;
  /** The session that the player wants to book with the pass. */
  session: Session | undefined;
  onPress: () => void;
}

export function ProductCard({ product, session, onPress }: ProductCardProps): ReactNode {
  const { today } = useSchoolClock();
  const levelSummary = useLevelSummary(product.levelIds);
  const sessionCount = t('common.sessions', { count: product.sessionsTotal });
  const mismatch = session && findProductMismatch(product, session, today);

  return (
    <TouchableCard onPress={onPress}>
      <Stack gap="xxs">
        <SplitRow>
          <Text variant="heading">{product.name}</Text>
          <Text variant="heading">{formatPrice(product.price)}</Text>
        </SplitRow>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            sessionCount !== product.name && sessionCount,
            t('catalogue.validity', { count: product.validDays }),
            levelSummary,
          )}
        </Text>
      </Stack>
      <Row>
        <WrappingRow isFlexible>
          <Pill label={t('catalogue.pricePerSession', { price: formatPrice(product.pricePerSession) })} />
          {product.saving > 0 && (
            <Pill tone="success" label={t('catalogue.saving', { amount: formatPrice(product.saving) })} />
          )}
          {mismatch && <Pill tone="warning" icon="alert-triangle" label={t(`passes.ineligible.${mismatch}`)} />}
        </WrappingRow>
        <Icon name="chevron-right" />
      </Row>
    </TouchableCard>
  );
}
