import type { TextStyle } from 'react-native';
import { typography } from '../theme';

/** The text of an input whose frame draws the focus ring. */
export const inputTextStyle: TextStyle = {
  // No lineHeight: iOS would draw the text of a single-line input off center.
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  flex: 1,
  minWidth: 0,
  outlineStyle: 'solid',
  outlineWidth: 0,
};
