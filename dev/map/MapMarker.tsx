import type { MapMarkerProps } from '@pinfold/services';
import { Marker } from 'maplibre-gl';
import { useContext, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { toCoordinates } from './conversions';
import { MapContext } from './MapContext';

export function MapMarker({
  accessibilityLabel,
  coordinates: { latitude, longitude },
  width,
  height,
  anchor,
  zIndex = 0,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = useContext(MapContext);
  const marker = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor }),
    [anchor],
  );

  useLayoutEffect(() => {
    marker.setLngLat([longitude, latitude]);
    marker.getElement().style.zIndex = String(zIndex);
  }, [marker, latitude, longitude, zIndex]);

  useLayoutEffect(() => {
    if (map) {
      marker.addTo(map);
      // MapLibre labels its wrapper, but the content carries the role and the label.
      marker.getElement().removeAttribute('role');
      marker.getElement().removeAttribute('aria-label');
    }
    return () => void marker.remove();
  }, [map, marker]);

  useLayoutEffect(() => {
    const reportDragEnd = (): void => onDragEnd?.(toCoordinates(marker.getLngLat()));
    marker.setDraggable(onDragEnd !== undefined).on('dragend', reportDragEnd);
    return () => void marker.off('dragend', reportDragEnd);
  }, [marker, onDragEnd]);

  const contentProps = {
    'aria-label': accessibilityLabel,
    className: 'map-marker',
    style: { width, height },
    children,
  };

  return createPortal(
    onPress ? (
      <button {...contentProps} onClick={() => onPress()} />
    ) : (
      <div {...contentProps} role="img" />
    ),
    marker.getElement(),
  );
}
