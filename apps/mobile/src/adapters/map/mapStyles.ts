import type { MapViewProps } from '@pinfold/services';
import type { MapStyleElement } from 'react-native-maps';

type ColorScheme = MapViewProps['colorScheme'];
type MapColors = Record<
  'land' | 'outline' | 'park' | 'water' | 'road' | 'highway' | 'label',
  string
>;

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: {
    land: '#EEECE3',
    outline: '#D3D0C4',
    park: '#CDE5BE',
    water: '#B4D9EC',
    road: '#FFFFFF',
    highway: '#FBE3A8',
    label: '#5C6863',
  },
  dark: {
    land: '#1A2320',
    outline: '#3A4742',
    park: '#1D3527',
    water: '#12293A',
    road: '#2E3A35',
    highway: '#4D4830',
    label: '#9BA8A2',
  },
};

/** The base map is muted, so that the category pins carry the color. */
export function createGoogleMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const { land, outline, park, water, road, highway, label } = MAP_COLORS[colorScheme];
  const iconLightness = colorScheme === 'dark' ? -45 : 15;

  return [
    { elementType: 'geometry.fill', stylers: [{ color: land }] },
    { elementType: 'geometry.stroke', stylers: [{ color: outline }] },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: [{ saturation: -100 }, { lightness: iconLightness }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    { featureType: 'transit.line', elementType: 'geometry', stylers: [{ color: outline }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}
