import type { MapFrame, MapSize } from '@pinfold/domain';
import { sizes, spacing, useScreenLayout } from '@pinfold/ui';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

export const SIDE_PANEL_WIDTH = 384;

const CONTROLS_SIZE = { width: 58, height: 118 };
const ESTIMATED_CARD_HEIGHT = 168;

type LayoutHandler = (event: LayoutChangeEvent) => void;

export interface MapLayout {
  frame: MapFrame;
  frameWithCard: MapFrame;
  canFitControlsWithCard: boolean;
  onMapLayout: LayoutHandler;
  onHeaderLayout: LayoutHandler;
  onCardLayout: LayoutHandler;
}

function useMeasuredSize(): [MapSize | undefined, LayoutHandler] {
  const [size, setSize] = useState<MapSize>();

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A covered screen can be laid out with no size.
    if (height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return [size, handleLayout];
}

/** The sizes of the map and its overlays: estimates for the first render, then measurements. */
export function useMapLayout(): MapLayout {
  const screen = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { isTablet } = useScreenLayout();
  const [mapSize, onMapLayout] = useMeasuredSize();
  const [headerSize, onHeaderLayout] = useMeasuredSize();
  const [cardSize, onCardLayout] = useMeasuredSize();

  const frame = {
    width: mapSize?.width ?? screen.width - (isTablet ? SIDE_PANEL_WIDTH : 0),
    height: mapSize?.height ?? screen.height - insets.bottom - sizes.tabBar,
    topInset: headerSize?.height ?? insets.top + spacing.lg + sizes.field + sizes.touchTarget,
    bottomInset: 0,
    controlsSize: CONTROLS_SIZE,
  };
  const cardInset = isTablet ? 0 : (cardSize?.height ?? ESTIMATED_CARD_HEIGHT) + spacing.md;

  return {
    frame,
    frameWithCard: { ...frame, bottomInset: cardInset },
    canFitControlsWithCard:
      frame.height - frame.topInset - cardInset >= CONTROLS_SIZE.height + spacing.xxl,
    onMapLayout,
    onHeaderLayout,
    onCardLayout,
  };
}
