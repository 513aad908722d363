import type { TextStyle } from 'react-native';

// Each weight is its own family: `fontWeight` does not select a runtime-loaded font on Android.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semibold, bold } = FONT_FAMILY;

export const TEXT_STYLES = {
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  cardTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  detailStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // No lineHeight: iOS misplaces the text of a single-line TextInput that has one.
  fieldValue: { fontFamily: bold, fontSize: 21, fontVariant: ['tabular-nums'] },
  figure: {
    fontFamily: bold,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
