import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/routes';

/** Calls `onRemove` once the screen has left the stack, by whatever action. */
export function useScreenRemoval(onRemove: () => void): void {
  const navigation = useAppNavigation();
  const { key } = useRoute();

  useEffect(
    () => () => {
      // Strict Mode and Fast Refresh also run this clean-up, while the screen stays.
      if (!navigation.getState().routes.some((route) => route.key === key)) {
        onRemove();
      }
    },
    [navigation, key, onRemove],
  );
}
