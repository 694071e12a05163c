import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Holds `value` while the screen is covered, so that a hidden list is not rebuilt on every edit. */
export function useValueWhileFocused<Value extends object>(value: Value): Value {
  const isFocused = useIsFocused();
  const [lastFocusedValue, setLastFocusedValue] = useState(value);

  if (isFocused && value !== lastFocusedValue) {
    setLastFocusedValue(value);
  }
  return isFocused ? value : lastFocusedValue;
}
