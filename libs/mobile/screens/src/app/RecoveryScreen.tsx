import { NewerFormatError } from '@pinfold/features/storage';
import { EmptyState, Screen, ScreenScrollView } from '@pinfold/ui';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';

const UNEXPECTED_ERROR_MESSAGE = {
  title: 'Something went wrong',
  description: 'Your saved places are safe on this device. Reopen Pinfold to carry on.',
};

const NEWER_FORMAT_MESSAGE = {
  title: 'Update Pinfold',
  description:
    'Your places were saved by a newer version. They are safe, and open once you update.',
};

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps): ReactElement {
  const message =
    error instanceof NewerFormatError ? NEWER_FORMAT_MESSAGE : UNEXPECTED_ERROR_MESSAGE;

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          glyph={LifeBuoy}
          tone="warning"
          action={{ label: 'Reopen Pinfold', onPress: onRetry }}
          {...message}
        />
      </ScreenScrollView>
    </Screen>
  );
}
