import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Session } from '../../api/types';
import { TouchableCard } from '../../components/Card';
import { LineIcon, type IconName } from '../../components/Icon';
import { Row, SplitRow, Stack } from '../../components/layout';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../components/useIsNarrow';
import { formatTimeRange } from '../../format/dates';
import { getTimePart } from '../../format/schoolTime';
import { joinPhrase } from '../../format/text';
import { createStylesHook, spacing } from '../../theme';
import { describeAvailability } from './descriptions';
import { useSessionReferences } from './directory';
import { LevelBars } from './LevelBars';
import type { SessionPhase } from './rules';

// Fits the widest time, so that the cards line up. Onest's tabular figures leave a gap after each 1.
const TIME_WIDTH = 52;

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <LineIcon name={icon} size={15} />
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
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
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
      style={[!isNarrow && styles.horizontal, isDimmed && styles.dimmed]}
    >
      <View style={isNarrow ? styles.timeLine : styles.timeColumn}>
        <Text
          variant="figure"
          color={color}
          style={[{ minWidth: TIME_WIDTH * fontScale }, phase === 'cancelled' && styles.struckOut]}
        >
          {getTimePart(session.startsAt)}
        </Text>
        <Text variant="caption" color="textSecondary">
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
  horizontal: { flexDirection: 'row', gap: spacing.md },
  dimmed: { backgroundColor: colors.background },
  timeLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  timeColumn: { gap: spacing.xxs, paddingRight: spacing.md, borderRightWidth: 1, borderColor: colors.border },
  titleRow: { marginBottom: 5 },
  struckOut: { textDecorationLine: 'line-through' },
}));
