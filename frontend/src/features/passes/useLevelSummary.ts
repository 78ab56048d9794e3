import { t } from '../../i18n';
import { useLevels } from '../schedule/directory';

export function useLevelSummary(levelIds: readonly string[]): string {
  const levels = useLevels(levelIds);
  return levelIds.length === 0 ? t('passes.anyLevel') : levels.map(({ name }) => name).join(', ');
}
