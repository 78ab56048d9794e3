import type { Session } from '../../api/types';
import type { PillProps } from '../../components/Pill';
import { t } from '../../i18n';
import { getRemainingCapacity, type SessionPhase } from './rules';

const LOW_CAPACITY_THRESHOLD = 3;

export function describeAvailability(session: Session, phase: SessionPhase): PillProps {
  if (phase !== 'upcoming') {
    return { label: t(`session.${phase}`), tone: phase === 'cancelled' ? 'danger' : 'neutral' };
  }
  const remainingCapacity = getRemainingCapacity(session);
  if (remainingCapacity === 0) {
    return { label: t('session.full'), tone: 'danger' };
  }
  return {
    label: t('session.availability', { remainingCapacity, capacity: session.capacity }),
    tone: remainingCapacity <= LOW_CAPACITY_THRESHOLD ? 'warning' : 'neutral',
  };
}
