import type { PhotoFiles } from '@pinfold/services';
import { getBlob, registerBlob, releaseBlob } from './blobUris';

const MISSING_FILE_URI = 'data:,';

/** Keeps each file in the cache called `name`, and addresses it by an object URL. */
export async function openPhotoFiles(name: string): Promise<PhotoFiles> {
  const cache = await caches.open(name);
  const uriByFileName = new Map<string, string>();

  async function loadFile(request: Request): Promise<void> {
    const blob = await (await cache.match(request))?.blob();
    if (blob) {
      uriByFileName.set(new URL(request.url).pathname.slice(1), registerBlob(blob).uri);
    }
  }

  function getUri(fileName: string): string {
    return uriByFileName.get(fileName) ?? MISSING_FILE_URI;
  }

  async function writeFile(fileName: string, blob: Blob): Promise<void> {
    await cache.put(`/${fileName}`, new Response(blob));
    uriByFileName.set(fileName, registerBlob(blob).uri);
  }

  await Promise.all((await cache.keys()).map(loadFile));

  return {
    getUri,
    listFileNames: async () => [...uriByFileName.keys()],
    readBytes: async (uri) => new Uint8Array(await getBlob(uri).arrayBuffer()),
    writeBytes: (fileName, bytes) =>
      writeFile(fileName, new Blob([bytes.slice()], { type: 'image/jpeg' })),
    moveTemporaryFile: async (temporaryUri, fileName) => {
      await writeFile(fileName, getBlob(temporaryUri));
      releaseBlob(temporaryUri);
    },
    copyFile: async (sourceFileName, targetFileName) =>
      writeFile(targetFileName, getBlob(getUri(sourceFileName))),
    deleteFile: async (fileName) => {
      await cache.delete(`/${fileName}`);
      releaseBlob(getUri(fileName));
      uriByFileName.delete(fileName);
    },
    deleteTemporaryFile: async (temporaryUri) => releaseBlob(temporaryUri),
  };
}
