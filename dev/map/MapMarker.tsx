import type { MapMarkerProps } from '@pinfold/services';
import { Marker } from 'maplibre-gl';
import { useContext, useLayoutEffect, useRef, type ReactElement } from 'react';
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
  const element = useRef<HTMLDivElement>(null);
  const marker = useRef<Marker>(null);

  useLayoutEffect(() => {
    marker.current ??= new Marker({ element: element.current as HTMLElement, anchor });
    marker.current.setLngLat([longitude, latitude]);
  }, [anchor, latitude, longitude]);

  useLayoutEffect(() => {
    if (map) {
      marker.current?.addTo(map);
      // MapLibre labels its element, but the content carries the role and the label.
      element.current?.removeAttribute('role');
      element.current?.removeAttribute('aria-label');
    }
    return () => void marker.current?.remove();
  }, [map]);

  useLayoutEffect(() => {
    const subscription = marker.current
      ?.setDraggable(onDragEnd !== undefined)
      .on('dragend', ({ target }) => onDragEnd?.(toCoordinates(target.getLngLat())));
    return () => subscription?.unsubscribe();
  }, [onDragEnd]);

  const contentProps = {
    'aria-label': accessibilityLabel,
    className: 'map-marker',
    style: { width, height },
    children,
  };

  // MapLibre moves the inner element into the map, so React unmounts the outer one. A portal would
  // attach all of React's event listeners to each marker.
  return (
    <div hidden>
      <div ref={element} style={{ zIndex }}>
        {onPress ? (
          <button {...contentProps} onClick={() => onPress()} />
        ) : (
          <div {...contentProps} role="img" />
        )}
      </div>
    </div>
  );
}
