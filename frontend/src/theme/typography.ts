import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Onest_400Regular, Onest_500Medium, Onest_600SemiBold, Onest_700Bold };

export const fonts = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semiBold: 'Onest_600SemiBold',
  bold: 'Onest_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  figure: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 22, letterSpacing: -0.4 },
  subheading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  article: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  notice: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  overline: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 16, letterSpacing: 1.2, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Text that is fixed above or below the content grows less, so that it leaves space for what scrolls. */
export const maxFontScales = { body: 2, button: 1.6, fixed: 1.3 } as const;

export type TextVariant = keyof typeof typography;
