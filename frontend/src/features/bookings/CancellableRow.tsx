import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import type { Session } from '../../api/types';
import { Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../components/useIsNarrow';
import { formatDateTime } from '../../format/dates';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { createStylesHook, sizes, spacing } from '../../theme';
import { useSessionReferences } from '../schedule/directory';
import { SessionRow } from '../schedule/SessionRow';
import { useOpenSession } from '../schedule/useOpenSession';

// On a narrower screen, Cancel moves below the session.
const MIN_WIDTH = 350;

export function CancellableRow({ session, onCancel }: { session: Session; onCancel: () => void }): ReactNode {
  const styles = useStyles();
  const { coach } = useSessionReferences(session);
  const openSession = useOpenSession();
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrow(MIN_WIDTH);
  return (
    <View style={!isNarrow && styles.horizontal}>
      <Stack isFlexible={!isNarrow}>
        <SessionRow session={session} detail={coach.name} trailing={false} onPress={openSession} />
      </Stack>
      <Touchable
        aria-label={joinPhrase(t('bookings.cancel'), formatDateTime(session.startsAt))}
        disabled={isOffline}
        hitSlop={{ left: spacing.sm, right: spacing.sm }}
        onPress={onCancel}
        style={[styles.button, isNarrow && styles.buttonBelow]}
      >
        <Text variant="label" color={isOffline ? 'textSecondary' : 'danger'}>
          {t('bookings.cancel')}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  buttonBelow: { borderTopWidth: 1, borderColor: colors.border },
}));
