import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Pass, Session } from '../../api/types';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SelectionMark } from '../../components/SelectionMark';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { createStylesHook } from '../../theme';
import { listIneligiblePasses } from './rules';

interface PassOptionProps {
  pass: Pass;
  isSelected: boolean;
  expiresFirst: boolean;
  onSelect: () => void;
}

export function PassOption({ pass, isSelected, expiresFirst, onSelect }: PassOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={[styles.option, isSelected && styles.selected]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<IconTile icon="credit-card" tone={isSelected ? 'action' : 'neutral'} />}
        title={pass.name}
        subtitle={joinDetails(
          t('passes.balance', { remaining: pass.sessionsRemaining }),
          t('passes.until', { date: formatDate(pass.validUntil, 'short') }),
          expiresFirst && t('passes.expiresFirst'),
        )}
        trailing={<SelectionMark shape="radio" isSelected={isSelected} />}
        onPress={onSelect}
      />
    </Card>
  );
}

export function IneligiblePasses({ passes, session }: { passes: Pass[]; session: Session }): ReactNode {
  const styles = useStyles();
  const { today } = useSchoolClock();
  return listIneligiblePasses(passes, session, today).map(({ pass, reason }) => (
    <Card key={pass.id} style={[styles.option, styles.ineligible]}>
      <ListRow leading={<IconTile icon="slash" />} title={pass.name} subtitle={t(`passes.ineligible.${reason}`)} />
    </Card>
  ));
}

const useStyles = createStylesHook((colors) => ({
  option: { paddingVertical: 2 },
  selected: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  ineligible: { backgroundColor: colors.background },
}));
