import type { AxiosInstance } from 'axios';
import type {
  CategoryConflict,
  CategoryWrite,
  CategoryWriteConflict,
  DeletionWrite,
  LocationConflict,
  LocationWrite,
  RemoteCategory,
  RemoteLocation,
  RemotePhoto,
  SyncPage,
} from './apiTypes';

const PHOTO_TIMEOUT_MS = 120_000;

/** The routes that need a token. A write of a record resolves with the body of a 409. */
export interface AccountApi {
  getSyncPage: (since: number) => Promise<SyncPage>;
  putLocation: (id: string, write: LocationWrite) => Promise<RemoteLocation | LocationConflict>;
  putCategory: (
    id: string,
    write: CategoryWrite,
  ) => Promise<RemoteCategory | CategoryWriteConflict>;
  deleteLocation: (id: string, write: DeletionWrite) => Promise<LocationConflict | null>;
  deleteCategory: (id: string, write: DeletionWrite) => Promise<CategoryConflict | null>;
  uploadPhoto: (id: string, jpegBytes: Uint8Array) => Promise<RemotePhoto>;
  downloadPhoto: (id: string) => Promise<Uint8Array>;
  revokeToken: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export function createAccountApi(http: AxiosInstance): AccountApi {
  async function putRecord<Body>(path: string, write: object): Promise<Body> {
    const response = await http.put<Body>(path, write, {
      validateStatus: (status) => status === 200 || status === 409,
    });
    return response.data;
  }

  async function deleteRecord<Conflict>(
    path: string,
    params: DeletionWrite,
  ): Promise<Conflict | null> {
    const response = await http.delete<Conflict>(path, {
      params,
      validateStatus: (status) => status === 204 || status === 409,
    });
    return response.status === 409 ? response.data : null;
  }

  async function uploadPhoto(id: string, jpegBytes: Uint8Array): Promise<RemotePhoto> {
    // axios sends the whole buffer behind a typed array, even if the array views only part of it.
    const { buffer } = new Uint8Array(jpegBytes);
    const response = await http.put<RemotePhoto>(`/photos/${id}`, buffer, {
      headers: { 'Content-Type': 'image/jpeg' },
      timeout: PHOTO_TIMEOUT_MS,
    });
    return response.data;
  }

  async function downloadPhoto(id: string): Promise<Uint8Array> {
    const response = await http.get<ArrayBuffer>(`/photos/${id}`, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT_MS,
    });
    return new Uint8Array(response.data);
  }

  return {
    getSyncPage: async (since) => (await http.get<SyncPage>('/sync', { params: { since } })).data,
    putLocation: (id, write) => putRecord(`/locations/${id}`, write),
    putCategory: (id, write) => putRecord(`/categories/${id}`, write),
    deleteLocation: (id, write) => deleteRecord(`/locations/${id}`, write),
    deleteCategory: (id, write) => deleteRecord(`/categories/${id}`, write),
    uploadPhoto,
    downloadPhoto,
    revokeToken: () => http.delete('/auth/token'),
    deleteAccount: () => http.delete('/account'),
  };
}
