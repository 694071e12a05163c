import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The height covered by a keyboard that was open at mounting, until the next keyboard event. Android
 * sends none when the focus moves to the next screen's field, so `KeyboardAvoidingView` misses it.
 */
export function useInitialKeyboardInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [metrics, setMetrics] = useState(() =>
    Platform.OS === 'android' ? Keyboard.metrics() : undefined,
  );

  useEffect(() => {
    const subscriptions = (['keyboardDidShow', 'keyboardDidHide'] as const).map((eventName) =>
      Keyboard.addListener(eventName, () => setMetrics(undefined)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android's `height` excludes the navigation bar.
  return metrics ? metrics.height + bottom : 0;
}
