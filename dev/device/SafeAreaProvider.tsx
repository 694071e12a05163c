import { sizes } from '@pinfold/ui';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const PHONE_INSETS = { top: 50, bottom: 26, left: 0, right: 0 };
const TABLET_INSETS = { top: 24, bottom: 20, left: 0, right: 0 };

function getInsets(windowWidth: number): EdgeInsets {
  if (windowWidth >= sizes.tabletMinWidth) {
    return TABLET_INSETS;
  }
  return windowWidth > 375 ? PHONE_INSETS : SMALL_PHONE_INSETS;
}

/** Supplies the insets of a device that has the window's size; a browser reports none. */
export function SafeAreaProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);

  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={getInsets(width)}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
