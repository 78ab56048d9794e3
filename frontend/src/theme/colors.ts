const brandColors = { navy: '#12294F', yellow: '#FFC93C' } as const;

const sharedColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#B9CBE8',
  headerTint: '#FFFFFF1F',
  headerTintFaint: '#FFFFFF12',
  accent: brandColors.yellow,
  accentTint: '#FFC93C1F',
  onAccent: brandColors.navy,
  court: '#00A8E82E',
  onHeaderMuted: '#FFFFFF73',
  shadow: '#0F172A24',
  backdrop: '#050A14',
};

export const lightColors = {
  ...sharedColors,
  background: '#F4F6FA',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF1F7',
  surfaceRaised: '#FFFFFF',
  track: '#E4EAF3',
  border: '#E2E8F0',
  inputBorder: '#8391A7',
  text: '#0F172A',
  textSecondary: '#526077',
  action: '#006FB0',
  onAction: '#FFFFFF',
  actionTint: '#E1F3FC',
  selected: '#1B3B6F',
  onSelected: '#FFFFFF',
  success: '#047857',
  successTint: '#DCF7EC',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  onDanger: '#FFFFFF',
  dangerTint: '#FEE7E7',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#0A1220',
  surface: '#141F33',
  surfaceMuted: '#1D2B44',
  surfaceRaised: '#2B3D5E',
  track: '#141F33',
  border: '#25344F',
  inputBorder: '#8391A7',
  text: '#F1F5F9',
  textSecondary: '#A3B1C6',
  action: '#4CC3F5',
  onAction: '#06233A',
  actionTint: '#10344D',
  selected: '#DCE8FA',
  onSelected: '#12294F',
  success: '#5EE0B0',
  successTint: '#0E3A30',
  warning: '#FCD34D',
  warningTint: '#3D2F0C',
  danger: '#FCA5A5',
  onDanger: '#3B0A0E',
  dangerTint: '#451A1E',
};

/** Foreground and background pairs for pills, icon tiles and notices. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  action: { foreground: 'action', background: 'actionTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  header: { foreground: 'onHeader', background: 'headerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
