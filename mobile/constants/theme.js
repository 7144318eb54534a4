export const colors = {
  brand: '#127536',
  brandDark: '#0A5C2B',
  brandTint: '#E7F6EB',
  brandSoft: '#BFDCC8',
  accent: '#30B53E',
  onBrand: '#FFFFFF',
  onBrandOverlay: 'rgba(255, 255, 255, 0.16)',
  onBrandTrack: 'rgba(0, 0, 0, 0.18)',
  text: '#17211C',
  textMuted: '#5C6B63',
  textDisabled: '#8A958F',
  background: '#F5F7F6',
  surface: '#FFFFFF',
  surfaceMuted: '#EEF1EF',
  surfaceTranslucent: 'rgba(255, 255, 255, 0.94)',
  inputBackground: '#FAFBFA',
  divider: '#E3E8E5',
  inputBorder: '#C9D2CD',
  warning: '#8A5300',
  warningTint: '#FFF3DC',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  info: '#1F5AA6',
  infoTint: '#E8F0FB',
  rating: '#E3A008',
  backdrop: 'rgba(12, 24, 17, 0.5)',
  transparent: 'transparent',
};

export const brandGradient = {
  colors: [colors.brandDark, '#14803A'],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0.6 },
};

/** Pairs of color names for badges, notices and icon circles. */
export const tones = {
  brand: { foreground: 'brand', background: 'brandTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { field: 12, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 52, field: 56, headerOverlap: 32 };

export const shadows = {
  card: '0 2px 8px rgba(23, 33, 28, 0.06)',
  footer: '0 -4px 16px rgba(23, 33, 28, 0.08)',
  raised: '0 8px 24px rgba(23, 33, 28, 0.24)',
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: fonts.bold, letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fonts.bold, letterSpacing: -0.4 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  subtitle: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  input: { fontSize: 16, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.semibold },
  body: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.medium },
};

export const MAX_FONT_SCALE = 2;

export const durations = { entrance: 220 };
