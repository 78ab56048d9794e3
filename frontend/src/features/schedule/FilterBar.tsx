import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { useDirectory } from './directory';
import { hasActiveFilters, NO_FILTERS } from './rules';
import { saveSessionFilters, useSessionFilters } from './useSessionFilters';

/** "Beginner" for one selected option, and "Beginner +2" for three. */
function summarizeSelection(options: { id: string; name: string }[], selectedIds: string[]): string | undefined {
  const [firstOption, ...otherOptions] = options.filter(({ id }) => selectedIds.includes(id));
  return firstOption && otherOptions.length > 0 ? `${firstOption.name} +${otherOptions.length}` : firstOption?.name;
}

export function FilterBar({ onOpenFilters }: { onOpenFilters: () => void }): ReactNode {
  const { levels, halls } = useDirectory();
  const filters = useSessionFilters();
  const levelSummary = summarizeSelection(levels, filters.levelIds);
  const hallSummary = summarizeSelection(halls, filters.hallIds);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={levelSummary ?? t('schedule.allLevels')}
        isSelected={Boolean(levelSummary)}
        trailingIcon="chevron-down"
        onPress={onOpenFilters}
      />
      <Chip
        label={hallSummary ?? t('schedule.allHalls')}
        isSelected={Boolean(hallSummary)}
        trailingIcon="chevron-down"
        onPress={onOpenFilters}
      />
      {hasActiveFilters(filters) && (
        <Chip label={t('schedule.clear')} trailingIcon="x" onPress={() => saveSessionFilters(NO_FILTERS)} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
