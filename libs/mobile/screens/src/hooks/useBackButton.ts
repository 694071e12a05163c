import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
