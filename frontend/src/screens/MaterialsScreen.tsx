import type { ReactNode } from 'react';

import { StackHeader } from '../components/headers';
import { PagedListScreen } from '../components/PagedListScreen';
import { useMaterials } from '../features/content/api';
import { EmptyContent } from '../features/content/EmptyContent';
import { MaterialRow } from '../features/content/MaterialRow';
import { t } from '../i18n';

export function MaterialsScreen(): ReactNode {
  const query = useMaterials();
  return (
    <PagedListScreen
      header={<StackHeader title={t('materials.title')} />}
      query={query}
      items={query.data}
      getKey={({ id }) => id}
      renderItem={(material) => <MaterialRow material={material} />}
      emptyState={<EmptyContent section="materials" />}
    />
  );
}
