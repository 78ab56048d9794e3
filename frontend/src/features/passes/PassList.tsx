import type { ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import type { Pass } from '../../api/types';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState, IllustratedMessage } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { SectionHeading } from '../../components/SectionHeading';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { formatPassStatus, formatValidity } from './descriptions';
import { PassCard } from './PassCard';
import { partitionPasses } from './rules';

export function PassList({ passes, bookedPassIds }: { passes: Pass[]; bookedPassIds: string[] }): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useSchoolClock();
  const { current, earlier } = partitionPasses(passes, bookedPassIds, today);
  const buyAction = {
    label: t('passes.buy'),
    icon: 'plus',
    variant: 'primary',
    onPress: () => navigation.navigate('Catalogue'),
  } as const;

  if (passes.length === 0) {
    return <EmptyState title={t('passes.emptyTitle')} text={t('passes.emptyText')} action={buyAction} />;
  }
  return (
    <>
      {current.length === 0 && <IllustratedMessage title={t('passes.noActiveTitle')} text={t('passes.emptyText')} />}
      {current.map((pass) => (
        <PassCard key={pass.id} pass={pass} onPress={() => navigation.navigate('Pass', { passId: pass.id })} />
      ))}
      <Button {...buyAction} />
      {earlier.length > 0 && (
        <>
          <SectionHeading title={t('passes.earlier')} />
          <ListCard>
            {earlier.map((pass) => (
              <ListRow
                key={pass.id}
                leading={<IconTile icon="credit-card" />}
                title={pass.name}
                subtitle={joinDetails(
                  t('passes.balanceOfTotal', { remaining: pass.sessionsRemaining, total: pass.sessionsTotal }),
                  formatValidity(pass),
                )}
                accessory={<Pill label={formatPassStatus(pass, today)} />}
                onPress={() => navigation.navigate('Pass', { passId: pass.id })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
