import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSchoolClock } from '../../api/school';
import type { Pass } from '../../api/types';
import { GradientCard } from '../../components/GradientCard';
import { Row, SplitRow } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { createStylesHook, radii } from '../../theme';
import { formatPassStatus, formatValidity } from './descriptions';
import { countRemainingDays, EXPIRY_WARNING_DAYS, getPassStatus } from './rules';

const MAX_SEGMENT_COUNT = 16;

function BalanceBar({
  pass: { sessionsRemaining, sessionsTotal },
  isActive,
}: {
  pass: Pass;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles();
  const fillStyle = isActive ? styles.activeFill : styles.inactiveFill;
  if (sessionsTotal > MAX_SEGMENT_COUNT) {
    return (
      <View style={styles.track}>
        <View style={[styles.track, fillStyle, { width: `${(100 * sessionsRemaining) / sessionsTotal}%` }]} />
      </View>
    );
  }
  return (
    <Row gap="xs">
      {Array.from({ length: sessionsTotal }, (_, index) => (
        <View key={index} style={[styles.track, styles.segment, index < sessionsRemaining && fillStyle]} />
      ))}
    </Row>
  );
}

export function PassCard({ pass, onPress }: { pass: Pass; onPress?: () => void }): ReactNode {
  const styles = useStyles();
  const { today } = useSchoolClock();
  const isActive = getPassStatus(pass, today) === 'active';
  const isUnpaid = pass.status === 'pending_payment';
  const status = formatPassStatus(pass, today);
  const remainingDays = countRemainingDays(pass, today);
  const balanceSuffix = t('passes.balanceSuffix', { count: pass.sessionsTotal });
  const validity = isUnpaid ? t('passes.startsOnPayment') : formatValidity(pass);
  const label = joinPhrase(pass.name, `${pass.sessionsRemaining} ${balanceSuffix}`, validity, status);

  const card = (
    <GradientCard isInactive={!isActive}>
      <SplitRow>
        <Text variant="subheading" color="onHeader">
          {pass.name}
        </Text>
        <Pill label={status} tone={isUnpaid ? 'warning' : 'header'} />
      </SplitRow>
      <Row gap="sm" align="baseline">
        <Text variant="display" color="onHeader" style={styles.balance}>
          {pass.sessionsRemaining}
        </Text>
        <Text color="onHeaderSecondary">{balanceSuffix}</Text>
      </Row>
      <BalanceBar pass={pass} isActive={isActive} />
      <SplitRow>
        <Text variant="caption" color="onHeaderSecondary">
          {validity}
        </Text>
        {isActive && (
          <Text variant="label" color={remainingDays <= EXPIRY_WARNING_DAYS ? 'accent' : 'onHeader'}>
            {remainingDays === 1 ? t('passes.lastDay') : t('passes.daysLeft', { count: remainingDays })}
          </Text>
        )}
      </SplitRow>
    </GradientCard>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {card}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  balance: { flexShrink: 0 },
  track: { height: 8, borderRadius: radii.round, backgroundColor: colors.headerTint },
  segment: { flex: 1 },
  activeFill: { backgroundColor: colors.accent },
  inactiveFill: { backgroundColor: colors.onHeaderMuted },
}));
