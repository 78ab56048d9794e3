import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Session } from '../../api/types';
import { Icon } from '../../components/Icon';
import { createStylesHook, radii, spacing } from '../../theme';
import { arrangeCourt, getMarkerState, MAX_MARKER_COUNT, type CourtHalf, type MarkerState } from './courtLayout';

function PlayerMarker({ state }: { state: MarkerState }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.marker, styles[state]]}>
      {state !== 'free' && <Icon name="user" size={15} color={state === 'own' ? 'onAccent' : 'onHeader'} />}
    </View>
  );
}

/** Hidden from screen readers, because the line below it gives the same figures. */
export function CourtDiagram({
  session: { capacity, bookedCount },
  isBooked,
}: {
  session: Session;
  isBooked: boolean;
}): ReactNode {
  const styles = useStyles();
  if (capacity > MAX_MARKER_COUNT) {
    return (
      <View aria-hidden style={styles.bar}>
        <View style={[styles.barFill, { width: `${(100 * bookedCount) / capacity}%` }]} />
      </View>
    );
  }

  function renderHalf(columns: CourtHalf): ReactNode {
    return columns.map((column, columnIndex) => (
      <View key={columnIndex} style={styles.column}>
        {column.map((index) => (
          <PlayerMarker key={index} state={getMarkerState(index, bookedCount, isBooked)} />
        ))}
      </View>
    ));
  }

  const [leftHalf, rightHalf] = arrangeCourt(capacity);
  // The attack lines run between the columns of markers.
  const frontZoneWidth = leftHalf.length % 2 === 0 ? '50%' : '33%';
  return (
    <View aria-hidden style={styles.court}>
      <View style={[styles.frontZone, { width: frontZoneWidth }]} />
      <View style={[styles.half, styles.leftHalf]}>{renderHalf(leftHalf)}</View>
      <View style={styles.net} />
      <View style={styles.half}>{renderHalf(rightHalf)}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  court: {
    flexDirection: 'row',
    justifyContent: 'center',
    height: 126,
    marginTop: spacing.xs,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.onHeaderMuted,
    backgroundColor: colors.court,
  },
  frontZone: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    opacity: 0.6,
    borderColor: colors.onHeaderMuted,
    backgroundColor: colors.headerTintFaint,
  },
  half: { flex: 1, flexDirection: 'row' },
  leftHalf: { flexDirection: 'row-reverse' },
  net: { width: 3, marginVertical: -6, borderRadius: radii.round, backgroundColor: colors.onHeader },
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  marker: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 14 },
  occupied: { backgroundColor: colors.headerTint },
  own: { backgroundColor: colors.accent },
  free: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.accentTint },
  bar: {
    height: 12,
    overflow: 'hidden',
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.headerTint,
  },
  barFill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.onHeaderSecondary },
}));
