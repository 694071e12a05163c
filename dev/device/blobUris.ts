import type { TemporaryImage } from '@pinfold/services';

const blobByUri = new Map<string, Blob>();

export function registerBlob(blob: Blob): TemporaryImage {
  const uri = URL.createObjectURL(blob);
  blobByUri.set(uri, blob);
  return { uri, byteSize: blob.size };
}

export function getBlob(uri: string): Blob {
  const blob = blobByUri.get(uri);
  if (blob === undefined) {
    throw new Error(`no file at uri "${uri}"`);
  }
  return blob;
}

export function releaseBlob(uri: string): void {
  blobByUri.delete(uri);
  URL.revokeObjectURL(uri);
}
