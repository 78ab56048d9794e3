import type { ReactNode } from 'react';

import type { Session } from '../../api/types';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { getTimePart } from '../../format/schoolTime';
import { joinDetails, joinPhrase } from '../../format/text';
import { useSessionReferences } from './directory';

interface SessionRowProps {
  session: Session;
  /** Follows the hall's name. */
  detail?: string;
  /** A line of its own below the hall's name. */
  note?: string;
  badge?: PillProps;
  isStruckOut?: boolean;
  trailing?: ReactNode;
  onPress?: (session: Session) => void;
}

/** A session with its date, for lists that are not grouped by day. */
export function SessionRow({
  session,
  detail,
  note,
  badge,
  isStruckOut,
  trailing,
  onPress,
}: SessionRowProps): ReactNode {
  const { hall, level } = useSessionReferences(session);
  const time = getTimePart(session.startsAt);
  return (
    <ListRow
      aria-label={joinPhrase(
        formatDate(session.startsAt, 'longWithWeekday'),
        time,
        level.name,
        hall.name,
        detail,
        note,
        badge?.label,
      )}
      role={onPress ? 'button' : 'group'}
      leading={<DateTile date={session.startsAt} />}
      title={joinDetails(time, level.name)}
      isStruckOut={isStruckOut}
      subtitle={joinDetails(hall.name, detail)}
      accessory={badge && <Pill {...badge} />}
      trailing={trailing}
      onPress={onPress && (() => onPress(session))}
    >
      {note !== undefined && (
        <Text variant="notice" color="textSecondary">
          {note}
        </Text>
      )}
    </ListRow>
  );
}
