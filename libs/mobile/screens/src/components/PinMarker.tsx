import type { CategoryStyle } from '@pinfold/domain';
import { useServices, type MapMarkerProps } from '@pinfold/services';
import { getPinHeight, Pin, PIN_WIDTHS, sizes } from '@pinfold/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface PinMarkerProps extends Pick<
  MapMarkerProps,
  'accessibilityLabel' | 'coordinates' | 'onPress' | 'onDragEnd'
> {
  category: CategoryStyle;
  isSelected?: boolean;
}

export function PinMarker({ category, isSelected, ...markerProps }: PinMarkerProps): ReactElement {
  const { MapMarker } = useServices();
  const width = isSelected ? PIN_WIDTHS.selected : PIN_WIDTHS.regular;
  const frameWidth = Math.max(width, sizes.touchTarget);

  return (
    <MapMarker
      appearanceKey={`${category.iconKey} ${category.colorHex} ${width}`}
      anchor="bottom"
      width={frameWidth}
      height={getPinHeight(width)}
      zIndex={isSelected ? 2 : 1}
      {...markerProps}
    >
      <View style={{ paddingHorizontal: (frameWidth - width) / 2 }}>
        <Pin category={category} width={width} />
      </View>
    </MapMarker>
  );
}
