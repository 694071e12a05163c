import { EMPTY_JPEG } from '../images';

const DIRECTORY_URI = 'memory://photos/';

export type MemoryPhotoFiles = ReturnType<typeof createMemoryPhotoFiles>;

export function createMemoryPhotoFiles() {
  const bytesByUri = new Map<string, Uint8Array>();
  let temporaryFileCount = 0;

  const getUri = (fileName: string) => DIRECTORY_URI + fileName;

  function getBytes(uri: string) {
    const bytes = bytesByUri.get(uri);
    if (bytes === undefined) {
      throw new Error(`no file at uri "${uri}"`);
    }
    return bytes;
  }

  return {
    bytesByUri,
    getUri,
    listFileNames: async () =>
      [...bytesByUri.keys()]
        .filter((uri) => uri.startsWith(DIRECTORY_URI))
        .map((uri) => uri.slice(DIRECTORY_URI.length)),
    readBytes: async (uri: string) => getBytes(uri),
    writeBytes: async (fileName: string, bytes: Uint8Array) => {
      bytesByUri.set(getUri(fileName), bytes);
    },
    moveTemporaryFile: async (temporaryUri: string, fileName: string) => {
      bytesByUri.set(getUri(fileName), getBytes(temporaryUri));
      bytesByUri.delete(temporaryUri);
    },
    copyFile: async (sourceFileName: string, targetFileName: string) => {
      bytesByUri.set(getUri(targetFileName), getBytes(getUri(sourceFileName)));
    },
    deleteFile: async (fileName: string) => void bytesByUri.delete(getUri(fileName)),
    deleteTemporaryFile: async (temporaryUri: string) => void bytesByUri.delete(temporaryUri),
    createTemporaryImage: (bytes = EMPTY_JPEG) => {
      temporaryFileCount += 1;
      const uri = `memory://cache/${temporaryFileCount}`;
      bytesByUri.set(uri, bytes);
      return { uri, byteSize: bytes.length };
    },
  };
}
