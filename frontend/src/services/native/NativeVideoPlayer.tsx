import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { VideoPlayerProps } from '../types';

// iOS asks about subframes too, and embedded players create blank ones.
const BLANK_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function NativeVideoPlayer({ url, title, isUrlAllowed, onError }: VideoPlayerProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      aria-label={title}
      style={styles.player}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      // WebView passes an origin outside this list to the system. Listing every origin leaves the decision to the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => BLANK_FRAME_URLS.includes(request.url) || isUrlAllowed(request.url)}
      setSupportMultipleWindows={false}
      onError={onError}
      onHttpError={onError}
    />
  );
}

const styles = StyleSheet.create({ player: { backgroundColor: 'transparent' } });
