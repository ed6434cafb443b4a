import { describe, expect, it } from 'vitest';
import { darkColors, lightColors, type ColorName } from './design-tokens';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'surface', 'primaryContainer', 'warningContainer', 'errorContainer', 'mapBackground'],
  textSecondary: [
    'background',
    'surface',
    'border',
    'primaryContainer',
    'warningContainer',
    'errorContainer',
    'mapBackground',
  ],
  primaryText: ['background', 'surface', 'primaryContainer'],
  warningText: ['background', 'surface', 'warningContainer'],
  errorText: ['background', 'surface', 'errorContainer'],
  background: ['errorText'],
  onPrimary: ['primary'],
  onTertiary: ['tertiary'],
  inverseText: ['inverseSurface'],
  inverseTextSecondary: ['inverseSurface'],
};

const COLOR_PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background] as [ColorName, ColorName]),
);

/** The relative luminance of WCAG 2. */
function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ light: lightColors, dark: darkColors }))(
  'the %s theme',
  (_themeName, colors) => {
    it.each(COLOR_PAIRS)('has a contrast of at least 4.5:1 for %s on %s', (text, background) => {
      expect(calculateContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
    });
  },
);
