import type { ExpressionSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { TileLayerName } from './mapFeatures.mts';

export const POINT_OF_INTEREST_LAYER_ID = 'pointsOfInterest';

const COLORS_BY_SCHEME = {
  light: {
    land: '#EEECE3',
    water: '#B4D9EC',
    park: '#CDE6BF',
    border: '#CFCBBE',
    street: '#FFFFFF',
    motorway: '#FBE3A8',
    label: '#55625C',
    districtLabel: '#8D958F',
  },
  dark: {
    land: '#28332F',
    water: '#163647',
    park: '#274533',
    border: '#4A5852',
    street: '#37443F',
    motorway: '#5A5438',
    label: '#B0BCB6',
    districtLabel: '#8A9892',
  },
};

function selectSource(name: TileLayerName): { id: string; source: string; 'source-layer': string } {
  return { id: name, source: 'tiles', 'source-layer': name };
}

function createFillLayer(name: TileLayerName, color: string): LayerSpecification {
  return { ...selectSource(name), type: 'fill', paint: { 'fill-color': color } };
}

/** `width` applies at zoom 14. */
function createRoadLayer(name: TileLayerName, color: string, width: number): LayerSpecification {
  const stops = [10, width / 6, 14, width, 18, width * 6];
  const widthByZoom: ExpressionSpecification = [
    'interpolate',
    ['exponential', 1.5],
    ['zoom'],
    ...stops,
  ];
  return {
    ...selectSource(name),
    type: 'line',
    paint: { 'line-color': color, 'line-width': widthByZoom },
  };
}

/** Without a `glyphs` URL, MapLibre draws labels with the page's fonts. */
export function createMapStyle(colorScheme: 'light' | 'dark'): StyleSpecification {
  const colors = COLORS_BY_SCHEME[colorScheme];
  const halo = { 'text-halo-color': colors.land, 'text-halo-width': 1.2 };

  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      tiles: { type: 'vector', tiles: [`${location.origin}/tiles/{z}/{x}/{y}`], maxzoom: 13 },
    },
    layers: [
      { id: 'ocean', type: 'background', paint: { 'background-color': colors.water } },
      createFillLayer('land', colors.land),
      createFillLayer('lakes', colors.water),
      { ...selectSource('borders'), type: 'line', paint: { 'line-color': colors.border } },
      createFillLayer('cityLand', colors.land),
      createFillLayer('parks', colors.park),
      createFillLayer('cityWater', colors.water),
      createRoadLayer('streets', colors.street, 2.5),
      createRoadLayer('mainRoads', colors.street, 5),
      createRoadLayer('motorways', colors.motorway, 7),
      {
        ...selectSource('districts'),
        type: 'symbol',
        maxzoom: 13,
        layout: {
          'text-field': ['upcase', ['get', 'name']],
          'text-font': ['Inter-Regular'],
          'text-size': 10,
          'text-letter-spacing': 0.1,
          'text-max-width': 7,
          'text-padding': 36,
        },
        paint: { 'text-color': colors.districtLabel, ...halo },
      },
      {
        ...selectSource(POINT_OF_INTEREST_LAYER_ID),
        filter: ['<', ['length', ['get', 'name']], 26],
        type: 'symbol',
        layout: {
          'text-field': ['concat', '●\n', ['get', 'name']],
          'text-font': ['Inter-Regular'],
          'text-size': 11,
          'text-anchor': 'top',
          'text-offset': [0, -0.6],
          'text-max-width': 8,
          'text-padding': 10,
          'symbol-sort-key': ['get', 'localrank'],
        },
        paint: { 'text-color': colors.label, ...halo },
      },
    ],
  };
}
