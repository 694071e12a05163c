import { spacing } from '@pinfold/ui';
import { StyleSheet } from 'react-native';

/** For `useIsCompactWidth`: below it, a card omits its picture so that the name's words fit. */
export const MIN_PICTURE_CARD_WIDTH = 260;

export const cardStyles = StyleSheet.create({
  content: { gap: 14, padding: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  /** A 44 pt target whose icon lines up with the card's padding. */
  cornerButton: { alignSelf: 'flex-start', alignItems: 'center', margin: -10 },
});
