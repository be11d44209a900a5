const DARK_COLORS = {
  background: '#14171E',
  surface: '#1E232D',
  surfaceElevated: '#282F3B',
  border: '#323A49',
  textPrimary: '#F4F6FA',
  textSecondary: '#B0BACB',
  textTertiary: '#929DB1',
  primary: '#1B76C4',
  onPrimary: '#FFFFFF',
  accent: '#69BDF7',
  accentTint: '#202E3C',
  chordText: '#FFC25C',
  chordTint: '#353027',
  error: '#FF8085',
  errorTint: '#35262C',
  success: '#62DCA8',
  successTint: '#1E312F',
  sectionBridge: '#B9A7FF',
  stageBackground: '#000000',
};

const LIGHT_COLORS = {
  background: '#F3F5F9',
  surface: '#FFFFFF',
  surfaceElevated: '#E7EBF2',
  border: '#D8DEE8',
  textPrimary: '#141A24',
  textSecondary: '#434F63',
  textTertiary: '#59657A',
  primary: '#1B76C4',
  onPrimary: '#FFFFFF',
  accent: '#1263A8',
  accentTint: '#DFEAF5',
  chordText: '#9A4A00',
  chordTint: '#F7EADA',
  error: '#BE2337',
  errorTint: '#F9E5E8',
  success: '#0A7048',
  successTint: '#DDF0E7',
  sectionBridge: '#5F45C4',
  stageBackground: '#FFFFFF',
};

export const THEMES = {
  dark: { isDark: true, colors: DARK_COLORS },
  light: { isDark: false, colors: LIGHT_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { badge: 8, input: 12, button: 14, card: 16, sheet: 24, round: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const TABLET_MIN_WIDTH = 768;
export const READABLE_WIDTH = 640;

/** One family per font file, because Android does not select a bundled file by fontWeight. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  mono: 'JetBrainsMono_400Regular',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.extrabold, fontSize: 30, lineHeight: 37, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: FONTS.extrabold, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.extrabold, fontSize: 11, lineHeight: 16, letterSpacing: 1.3 },
};

/** The largest system text size that interface text follows. Charts follow every size. */
export const MAX_FONT_SCALE = 1.6;
