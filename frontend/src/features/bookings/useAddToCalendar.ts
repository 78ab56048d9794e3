import type { Session } from '../../api/types';
import { showToast } from '../../components/Toast';
import { joinPhrase } from '../../format/text';
import { t } from '../../i18n';
import { logFailure } from '../../services/logging';
import { useServices } from '../../services/ServicesContext';
import { useSessionReferences } from '../schedule/directory';

/** Returns a function that resolves when the system's add-event dialog has closed. */
export function useAddToCalendar(session: Session): () => Promise<void> {
  const { calendar } = useServices();
  const { hall, level, coach } = useSessionReferences(session);
  return async () => {
    try {
      const result = await calendar.addEvent({
        title: t('calendar.eventTitle', { level: level.name }),
        location: joinPhrase(hall.name, hall.addressText),
        notes: t('calendar.eventNotes', { coach: coach.name }),
        startsAt: session.startsAt,
        endsAt: session.endsAt,
      });
      if (result !== 'closed') {
        showToast(t(`calendar.${result}`), result === 'saved' ? 'success' : 'failure');
      }
    } catch (error) {
      logFailure('calendar.addEvent', error);
      showToast(t('calendar.failed'), 'failure');
    }
  };
}
