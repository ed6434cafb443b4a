import { styled, Text as BaseText } from '@tamagui/core';
import type { FontVariant } from 'react-native';

const TABULAR_FIGURES: FontVariant[] = ['tabular-nums'];

/** iOS offers up to 3.6, at which a pinned footer alone would fill the screen. */
const MAX_FONT_SCALE = 2;

export const Text = styled(BaseText, {
  color: '$text',
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  variants: {
    variant: {
      timer: { fontFamily: '$bold', fontSize: 48, lineHeight: 52, letterSpacing: -1.5 },
      timerCompact: { fontFamily: '$bold', fontSize: 38, lineHeight: 44, letterSpacing: -1.2 },
      title: { fontFamily: '$bold', fontSize: 28, lineHeight: 32, letterSpacing: -0.7 },
      titleCompact: { fontFamily: '$bold', fontSize: 24, lineHeight: 28, letterSpacing: -0.6 },
      heading: { fontFamily: '$bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
      button: { fontFamily: '$semibold', fontSize: 16, lineHeight: 22 },
      body: { fontFamily: '$body', fontSize: 15, lineHeight: 21 },
      bodyStrong: { fontFamily: '$semibold', fontSize: 15, lineHeight: 21 },
      callout: { fontFamily: '$body', fontSize: 14, lineHeight: 20 },
      calloutStrong: { fontFamily: '$semibold', fontSize: 14, lineHeight: 20 },
      caption: { fontFamily: '$body', fontSize: 13, lineHeight: 18 },
      captionStrong: { fontFamily: '$semibold', fontSize: 13, lineHeight: 18 },
      label: { fontFamily: '$semibold', fontSize: 12, lineHeight: 16 },
      overline: {
        fontFamily: '$semibold',
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 0.4,
        textTransform: 'uppercase',
      },
    },
    /** Gives digits equal widths, so that a changing number does not shift. */
    isTabular: { true: { fontVariant: TABULAR_FIGURES } },
  } as const,
  defaultVariants: { variant: 'body' },
});
