import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Ball } from '../../components/Ball';
import { useTheme } from '../../theme';

const MESH = Array.from({ length: 20 }, (_, index) => `M${index * 22 - 20} 0v140M-20 ${index * 20}h420`).join('');

/** The image covers a drawing of the net, which therefore shows while it loads and when it is missing or broken. */
export function CoverImage({ url, aspectRatio }: { url: string | null; aspectRatio: number }): ReactNode {
  const { colors, passGradient } = useTheme();
  return (
    <LinearGradient aria-hidden colors={passGradient} style={[styles.cover, { aspectRatio }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G transform="translate(0 122) rotate(-7)" stroke={colors.onHeader}>
          <Path d={MESH} strokeOpacity={0.25} />
          <Path d="M-20 0h420" strokeWidth={5} />
        </G>
      </Svg>
      <View style={styles.ball}>
        <Ball size={52} />
      </View>
      {url !== null && (
        <Image source={url} recyclingKey={url} alt="" transition={150} style={StyleSheet.absoluteFill} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', overflow: 'hidden' },
  ball: { position: 'absolute', top: '12%', left: '20%' },
});
