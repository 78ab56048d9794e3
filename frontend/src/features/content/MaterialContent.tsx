import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Material } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IllustratedMessage } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { useOpenPage } from '../../components/useOpenPage';
import { t } from '../../i18n';
import { isUrlAllowed } from '../../services/environment';
import { useServices } from '../../services/ServicesContext';
import { createStylesHook, radii } from '../../theme';
import { Markdown } from './Markdown';
import { MATERIAL_ICONS } from './MaterialRow';

function VideoAttachment({ url, title }: { url: string; title: string }): ReactNode {
  const styles = useStyles();
  const { VideoPlayer, environment } = useServices();
  const openPage = useOpenPage();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <>
      {hasFailed || !isUrlAllowed(url, environment) ? (
        <Card>
          <IllustratedMessage
            illustration={<IconTile icon="video-off" tone="warning" size={64} />}
            title={t('materials.videoFailedTitle')}
            text={t('materials.videoFailedText')}
          />
        </Card>
      ) : (
        <View style={styles.player}>
          <VideoPlayer
            url={url}
            title={title}
            isUrlAllowed={(requestedUrl) => isUrlAllowed(requestedUrl, environment)}
            onError={() => setHasFailed(true)}
          />
        </View>
      )}
      {/* Always offered: a web view does not report a video that fails inside a page that has loaded. */}
      <Button
        variant={hasFailed ? 'primary' : 'secondary'}
        icon="external-link"
        label={t('materials.openInBrowser')}
        onPress={() => openPage(url)}
      />
    </>
  );
}

function DocumentAttachment({ url }: { url: string }): ReactNode {
  const openPage = useOpenPage();
  return (
    <Card>
      <IllustratedMessage
        illustration={<IconTile {...MATERIAL_ICONS.document} size={64} />}
        title={t('materials.kind.document')}
        text={t('materials.documentText')}
      />
      <Button icon="external-link" label={t('materials.openDocument')} onPress={() => openPage(url)} />
    </Card>
  );
}

export function MaterialContent({ material: { kind, url, title, body } }: { material: Material }): ReactNode {
  return (
    <>
      {kind === 'video' && url !== null && <VideoAttachment url={url} title={title} />}
      {kind === 'document' && url !== null && <DocumentAttachment url={url} />}
      {body !== null && <Markdown source={body} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  player: { aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.backdrop },
}));
