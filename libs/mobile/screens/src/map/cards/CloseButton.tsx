import { Icon, Touchable } from '@pinfold/ui';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { cardStyles } from './cardStyles';

export function CloseButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label="Close" onPress={onPress} style={cardStyles.cornerButton}>
      <Icon glyph={X} color="textSecondary" />
    </Touchable>
  );
}
