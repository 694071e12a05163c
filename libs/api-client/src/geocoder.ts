import type { Coordinates } from '@pinfold/domain';
import type { AxiosInstance } from 'axios';
import type { AddressResult, GeocodeResponse } from './apiTypes';

/** Each method rejects with `ApiError`, also when `signal` aborts. */
export interface Geocoder {
  searchAddresses: (query: string, signal?: AbortSignal) => Promise<AddressResult[]>;
  /** Nearest first. */
  findAddresses: (coordinates: Coordinates, signal?: AbortSignal) => Promise<AddressResult[]>;
}

export function createGeocoder(http: AxiosInstance): Geocoder {
  async function getResults(
    path: string,
    params: object,
    signal?: AbortSignal,
  ): Promise<AddressResult[]> {
    const response = await http.get<GeocodeResponse>(path, { params, signal });
    return response.data.results;
  }

  return {
    searchAddresses: (query, signal) => getResults('/geocode', { q: query }, signal),
    findAddresses: ({ latitude, longitude }, signal) =>
      getResults('/geocode/reverse', { latitude, longitude }, signal),
  };
}
