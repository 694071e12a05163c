import type { FeatureCollection } from 'geojson';
import { serveJson } from './jsonServer';

const REVERSE_RADIUS_DEGREES = 0.1;

interface Address {
  latitude: number;
  longitude: number;
  name?: string;
  housenumber?: string;
  street: string;
  city: string;
  state?: string;
  country: string;
}

const CHICAGO = { city: 'Chicago', state: 'Illinois', country: 'United States' };

// One address a line reads as a table.
// prettier-ignore
const ADDRESSES: Address[] = [
  { name: 'Millennium Park', housenumber: '201', street: 'East Randolph Street', latitude: 41.8826, longitude: -87.6225, ...CHICAGO },
  { name: 'Willis Tower', housenumber: '233', street: 'South Wacker Drive', latitude: 41.8789, longitude: -87.636, ...CHICAGO },
  { name: 'Navy Pier', housenumber: '600', street: 'East Grand Avenue', latitude: 41.8917, longitude: -87.6086, ...CHICAGO },
  { name: 'Field Museum', housenumber: '1400', street: 'South Lake Shore Drive', latitude: 41.8663, longitude: -87.6169, ...CHICAGO },
  { name: 'Lincoln Park Zoo', housenumber: '2001', street: 'North Clark Street', latitude: 41.9211, longitude: -87.634, ...CHICAGO },
  { name: 'Burnham Harbor', housenumber: '1559', street: 'South Lake Shore Drive', latitude: 41.8606, longitude: -87.6114, ...CHICAGO },
  { name: 'Art Institute of Chicago', housenumber: '111', street: 'South Michigan Avenue', latitude: 41.8796, longitude: -87.6237, ...CHICAGO },
  { name: 'Wrigley Building', housenumber: '400', street: 'North Michigan Avenue', latitude: 41.8897, longitude: -87.6246, ...CHICAGO },
  { housenumber: '875', street: 'North Michigan Avenue', latitude: 41.8989, longitude: -87.6231, ...CHICAGO },
  { housenumber: '111', street: 'North State Street', latitude: 41.8837, longitude: -87.6276, ...CHICAGO },
  { name: 'Praça do Comércio', street: 'Avenida Infante Dom Henrique', city: 'Lisboa', country: 'Portugal', latitude: 38.7076, longitude: -9.1365 },
  { name: 'Sydney Harbour Bridge', street: 'Bradfield Highway', city: 'Sydney', country: 'Australia', latitude: -33.8523, longitude: 151.2108 },
];

function searchAddresses(query: string): Address[] {
  const words = query.toLowerCase().split(/[\s,]+/);
  return ADDRESSES.filter(({ name, housenumber, street, city, country }) => {
    const text = [name, housenumber, street, city, country].join(' ').toLowerCase();
    return words.every((word) => text.includes(word));
  });
}

function findNearestAddresses(latitude: number, longitude: number): Address[] {
  const getDistance = (address: Address): number =>
    Math.hypot(address.latitude - latitude, address.longitude - longitude);
  return ADDRESSES.filter((address) => getDistance(address) < REVERSE_RADIUS_DEGREES).sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
}

function toFeatureCollection(addresses: Address[], parameters: URLSearchParams): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: addresses
      .slice(0, Number(parameters.get('limit') ?? addresses.length))
      .map(({ latitude, longitude, ...properties }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [longitude, latitude] },
        properties,
      })),
  };
}

/** Answers Photon's search and reverse routes from a fixed list of addresses. */
export function startGeocoder(port: number): Promise<void> {
  return serveJson(port, {
    '/api': (parameters) =>
      toFeatureCollection(searchAddresses(parameters.get('q') ?? ''), parameters),
    '/reverse': (parameters) =>
      toFeatureCollection(
        findNearestAddresses(Number(parameters.get('lat')), Number(parameters.get('lon'))),
        parameters,
      ),
  });
}
