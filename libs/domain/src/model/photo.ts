import type { SyncState } from './syncedRecord';

/** A resized cover in the photo directory, which no location needs to name yet. */
export interface CoverFile {
  id: string;
  width: number;
  height: number;
  byteSize: number;
}

export interface Photo extends CoverFile {
  locationId: string;
  /** Relative to the photo directory, whose path changes on iOS updates; null until downloaded. */
  localUri: string | null;
  /** The server's storage key; null until uploaded. */
  remoteRecordName: string | null;
  syncState: SyncState;
}

export function getCoverFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}.thumbnail.jpg`;
}
