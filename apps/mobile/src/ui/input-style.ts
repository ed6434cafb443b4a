import { sizes } from '@garbi/shared';
import type { TextStyle } from 'react-native';
import { FONT_FAMILIES } from './theme/fonts';

/** A text input that fills a row, which draws its background and border. */
export const INPUT_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.button,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};
