import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Connect, Plugin } from 'vite';
import { readTileLayers } from './mapFeatures.mts';

function addTileRoute({ middlewares }: { middlewares: Connect.Server }): void {
  const layers = Object.entries(readTileLayers()).map(([name, { minZoom, features }]) => ({
    name,
    minZoom,
    index: new GeoJSONVT({ type: 'FeatureCollection', features }, { indexMaxZoom: 0 }),
  }));

  middlewares.use('/tiles', (request, response) => {
    const [zoom = 0, x = 0, y = 0] = request.url?.match(/\d+/g)?.map(Number) ?? [];
    const tileLayers = layers.flatMap(({ name, minZoom, index }) => {
      const tile = zoom >= minZoom && index.getTile(zoom, x, y);
      return tile ? [[name, tile]] : [];
    });
    response.setHeader('Cache-Control', 'max-age=3600');
    response.end(fromGeojsonVt(Object.fromEntries(tileLayers), { version: 2, extent: 4096 }));
  });
}

/** Serves `/tiles/{z}/{x}/{y}`. The Chicago tiles exist only at zoom 13, so they are cut anew. */
export function serveMapTiles(): Plugin {
  return { name: 'map-tiles', configureServer: addTileRoute, configurePreviewServer: addTileRoute };
}
