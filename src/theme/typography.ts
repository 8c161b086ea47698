import type {Language} from '@permea/domain';
import type {TextStyle} from 'react-native';

const FONT_FAMILIES = {
  400: 'Outfit-Regular',
  500: 'Outfit-Medium',
  600: 'Outfit-SemiBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

const TYPE_SCALE = {
  display: {fontSize: 34, lineHeight: 40, weight: 600},
  title: {fontSize: 26, lineHeight: 32, weight: 600},
  subtitle: {fontSize: 20, lineHeight: 26, weight: 600},
  heading: {fontSize: 18, lineHeight: 24, weight: 600},
  strong: {fontSize: 16, lineHeight: 22, weight: 500},
  body: {fontSize: 15, lineHeight: 21, weight: 400},
  label: {fontSize: 14, lineHeight: 20, weight: 500},
  caption: {fontSize: 13, lineHeight: 18, weight: 400},
  small: {fontSize: 12, lineHeight: 16, weight: 500},
} as const;
export type TextVariant = keyof typeof TYPE_SCALE;

/** Layouts hold up to this text size; iOS would scale to 3.6. */
export const MAX_FONT_SCALE = 2;
/** The limit for text in a fixed width: headers, segments and calendar days. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

const DEVANAGARI_LINE_HEIGHT_RATIO = 1.5;

export function getTextStyle(
  variant: TextVariant,
  language: Language,
  weight: FontWeight = TYPE_SCALE[variant].weight,
): TextStyle {
  const {fontSize, lineHeight} = TYPE_SCALE[variant];
  // Outfit has no Devanagari glyphs, so Hindi uses the system font.
  return language === 'hi'
    ? {
        fontSize,
        lineHeight: Math.round(fontSize * DEVANAGARI_LINE_HEIGHT_RATIO),
        fontWeight: weight,
      }
    : {fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight]};
}
