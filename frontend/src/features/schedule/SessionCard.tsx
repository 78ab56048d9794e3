import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Session } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Row, SplitRow, Stack } from '../../components/layout';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatTimeRange } from '../../format/dates';
import { getTimePart } from '../../format/schoolTime';
import { joinPhrase } from '../../format/text';
import { createStylesHook, spacing } from '../../theme';
import { useSessionReferences } from './directory';
import { LevelBars } from './LevelBars';
import { describeAvailability, type SessionPhase } from './rules';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <View style={useStyles().detailIcon}>
        <Icon name={icon} size={15} />
      </View>
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

interface SessionCardProps {
  session: Session;
  phase: SessionPhase;
  /** The member's relation to the session, such as "Booked". */
  badge: PillProps | undefined;
  onPress: (session: Session) => void;
}

/** Memoized, so that a live update renders only the row that changed. */
export const SessionCard = memo(function SessionCard({ session, phase, badge, onPress }: SessionCardProps): ReactNode {
  const styles = useStyles();
  const { hall, level, coach } = useSessionReferences(session);
  const availability = describeAvailability(session, phase);
  const isDimmed = phase !== 'upcoming';
  const color = isDimmed ? 'textSecondary' : 'text';

  return (
    <TouchableCard
      aria-label={joinPhrase(
        formatTimeRange(session),
        level.name,
        hall.name,
        coach.name,
        availability.label,
        badge?.label,
      )}
      onPress={() => onPress(session)}
      style={[styles.card, isDimmed && styles.dimmed]}
    >
      <View style={styles.times}>
        <Text variant="figure" color={color} isTabular style={phase === 'cancelled' && styles.struckOut}>
          {getTimePart(session.startsAt)}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {getTimePart(session.endsAt)}
        </Text>
      </View>
      <Stack gap="none" isFlexible>
        <SplitRow style={styles.titleRow}>
          <Row gap="sm">
            <LevelBars level={level} />
            <Text variant="subheading" color={color}>
              {level.name}
            </Text>
          </Row>
          {badge && <Pill {...badge} />}
        </SplitRow>
        <DetailLine icon="map-pin" text={hall.name} />
        <SplitRow>
          <DetailLine icon="user" text={coach.name} />
          <Pill {...availability} />
        </SplitRow>
      </Stack>
    </TouchableCard>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  dimmed: { backgroundColor: colors.background },
  times: { gap: spacing.xxs, paddingRight: spacing.md, borderRightWidth: 1, borderColor: colors.border },
  titleRow: { marginBottom: 5 },
  detailIcon: { paddingTop: 1.5 },
  struckOut: { textDecorationLine: 'line-through' },
}));
