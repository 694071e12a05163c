import type { CategoryStyle } from '@pinfold/domain';
import { useServices, type MapMarkerProps } from '@pinfold/services';
import { getPinHeight, Pin, PIN_WIDTHS } from '@pinfold/ui';
import type { ReactElement } from 'react';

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

  return (
    <MapMarker
      appearanceKey={`${category.iconKey} ${category.colorHex} ${width}`}
      anchor="bottom"
      width={width}
      height={getPinHeight(width)}
      zIndex={isSelected ? 2 : 1}
      {...markerProps}
    >
      <Pin category={category} width={width} />
    </MapMarker>
  );
}
