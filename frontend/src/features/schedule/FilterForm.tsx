import { useState, type ReactNode } from 'react';

import type { Session } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Stack, WrappingRow } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { SheetContent } from '../../components/SheetContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { playHaptic } from '../../services/haptics';
import { spacing } from '../../theme';
import { useDirectory } from './directory';
import { LevelBars } from './LevelBars';
import { filterSessions, NO_FILTERS, type SessionFilters } from './rules';
import { saveSessionFilters, useSessionFilters } from './useSessionFilters';

export function FilterForm({ sessions, onClose }: { sessions: Session[]; onClose: () => void }): ReactNode {
  const { levels, halls } = useDirectory();
  const [draft, setDraft] = useState(useSessionFilters());

  function toggleOption(filterName: keyof SessionFilters, optionId: string): void {
    const ids = draft[filterName];
    playHaptic('selection');
    setDraft({
      ...draft,
      [filterName]: ids.includes(optionId) ? ids.filter((id) => id !== optionId) : [...ids, optionId],
    });
  }

  function applyFilters(): void {
    saveSessionFilters(draft);
    onClose();
  }

  return (
    <SheetContent
      title={t('schedule.filters')}
      titleAction={
        <Touchable hitSlop={spacing.lg} onPress={() => setDraft(NO_FILTERS)}>
          <Text variant="bodyStrong" color="action">
            {t('schedule.clear')}
          </Text>
        </Touchable>
      }
      footer={
        <Button label={t('schedule.apply', { count: filterSessions(sessions, draft).length })} onPress={applyFilters} />
      }
    >
      <Stack gap="xl">
        <Stack gap="sm">
          <Text variant="overline" color="textSecondary" role="heading">
            {t('schedule.level')}
          </Text>
          <WrappingRow>
            {levels.map((level) => {
              const isSelected = draft.levelIds.includes(level.id);
              return (
                <Chip
                  key={level.id}
                  role="checkbox"
                  aria-checked={isSelected}
                  label={level.name}
                  isSelected={isSelected}
                  leading={
                    isSelected ? <Icon name="check" size={16} color="onSelected" /> : <LevelBars level={level} />
                  }
                  onPress={() => toggleOption('levelIds', level.id)}
                />
              );
            })}
          </WrappingRow>
        </Stack>
        <Stack gap="sm">
          <Text variant="overline" color="textSecondary" role="heading">
            {t('schedule.hall')}
          </Text>
          <ListCard>
            {halls.map((hall) => (
              <ListRow
                key={hall.id}
                role="checkbox"
                aria-checked={draft.hallIds.includes(hall.id)}
                leading={<IconTile icon="map-pin" />}
                title={hall.name}
                subtitle={hall.addressText}
                trailing={<SelectionMark shape="checkbox" isSelected={draft.hallIds.includes(hall.id)} />}
                onPress={() => toggleOption('hallIds', hall.id)}
              />
            ))}
          </ListCard>
        </Stack>
      </Stack>
    </SheetContent>
  );
}
