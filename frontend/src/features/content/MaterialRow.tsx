import type { ReactNode } from 'react';

import type { Material } from '../../api/types';
import { ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../format/text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import type { Tone } from '../../theme';
import { usePublicationDate } from './usePublicationDate';

export const MATERIAL_ICONS: Record<Material['kind'], { icon: IconName; tone: Tone }> = {
  article: { icon: 'book-open', tone: 'action' },
  video: { icon: 'play-circle', tone: 'warning' },
  document: { icon: 'file-text', tone: 'success' },
};

export function MaterialRow({ material }: { material: Material }): ReactNode {
  const navigation = useAppNavigation();
  const date = usePublicationDate(material);
  return (
    <ListCard>
      <ListRow
        leading={<IconTile {...MATERIAL_ICONS[material.kind]} size={52} />}
        title={material.title}
        subtitle={joinDetails(t(`materials.kind.${material.kind}`), date)}
        onPress={() => navigation.navigate('Material', { materialId: material.id })}
      />
    </ListCard>
  );
}
