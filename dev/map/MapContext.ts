import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);
