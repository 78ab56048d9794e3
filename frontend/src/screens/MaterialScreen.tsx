import type { ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { QueryBoundary } from '../components/QueryBoundary';
import { Screen } from '../components/Screen';
import { Skeleton } from '../components/Skeleton';
import { useMaterial } from '../features/content/api';
import { MaterialContent } from '../features/content/MaterialContent';
import { PublicationTitle } from '../features/content/PublicationTitle';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function MaterialScreen({ route }: ScreenProps<'Material'>): ReactNode {
  const query = useMaterial(route.params.materialId);
  return (
    <Screen header={<StackHeader title={t('materials.title')} />} query={query}>
      <QueryBoundary query={query} skeleton={<Skeleton shape="cards" count={1} />}>
        {(material) => (
          <>
            <PublicationTitle publication={material} category={t(`materials.kind.${material.kind}`)} />
            <MaterialContent material={material} />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
