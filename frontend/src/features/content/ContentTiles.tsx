import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { WrappingRow } from '../../components/layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useAppNavigation } from '../../routes';
import { spacing } from '../../theme';

const MIN_TILE_WIDTH = 88;

const TILES = [
  { route: 'News', titleKey: 'news.title', icon: 'rss', tone: 'action' },
  { route: 'Materials', titleKey: 'materials.title', icon: 'play-circle', tone: 'warning' },
  { route: 'Coaches', titleKey: 'coaches.title', icon: 'users', tone: 'success' },
] as const;

export function ContentTiles(): ReactNode {
  const navigation = useAppNavigation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <WrappingRow align="stretch">
      {TILES.map(({ route, titleKey, icon, tone }) => (
        <TouchableCard
          key={route}
          aria-label={t(titleKey)}
          onPress={() => navigation.navigate(route)}
          style={[styles.tile, { flexBasis }]}
        >
          <IconTile icon={icon} tone={tone} size={44} />
          <Text variant="control">{t(titleKey)}</Text>
        </TouchableCard>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.xs } });
