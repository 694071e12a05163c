import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { PhotoFiles } from '@pinfold/services';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { convertPathToUri, convertUriToPath } from './fileUris';

const PHOTO_DIRECTORY = `${fileSystem.DocumentDirectoryPath}/photos`;
/** Base64 is decoded on the JavaScript thread, which handles input between chunks. */
const READ_CHUNK_BYTE_SIZE = 128 * 1024;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

async function deletePath(path: string): Promise<void> {
  try {
    await fileSystem.unlink(path);
  } catch (error) {
    // Android reports a missing file without an error code.
    if (await fileSystem.exists(path)) {
      throw error;
    }
  }
}

/** iOS refuses to move or copy onto an existing file. */
async function prepareTargetPath(fileName: string): Promise<string> {
  await fileSystem.mkdir(PHOTO_DIRECTORY);
  await deletePath(getPath(fileName));
  return getPath(fileName);
}

async function listFileNames(): Promise<string[]> {
  await fileSystem.mkdir(PHOTO_DIRECTORY);
  return fileSystem.readdir(PHOTO_DIRECTORY);
}

async function readBytes(uri: string): Promise<Uint8Array> {
  const path = convertUriToPath(uri);
  const { size } = await fileSystem.stat(path);
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += READ_CHUNK_BYTE_SIZE) {
    const chunk = await fileSystem.read(path, READ_CHUNK_BYTE_SIZE, offset, 'base64');
    bytes.set(toUint8Array(chunk), offset);
  }
  return bytes;
}

async function writeBytes(fileName: string, bytes: Uint8Array): Promise<void> {
  // The move is atomic, so an interrupted write leaves no truncated photo.
  const partialPath = `${fileSystem.CachesDirectoryPath}/${fileName}.partial`;
  await fileSystem.writeFile(partialPath, fromUint8Array(bytes), 'base64');
  await fileSystem.moveFile(partialPath, await prepareTargetPath(fileName));
}

async function moveTemporaryFile(temporaryUri: string, fileName: string): Promise<void> {
  await fileSystem.moveFile(convertUriToPath(temporaryUri), await prepareTargetPath(fileName));
}

async function copyFile(sourceFileName: string, targetFileName: string): Promise<void> {
  await fileSystem.copyFile(getPath(sourceFileName), await prepareTargetPath(targetFileName));
}

export const photoFiles: PhotoFiles = {
  getUri: (fileName) => convertPathToUri(getPath(fileName)),
  listFileNames,
  readBytes,
  writeBytes,
  moveTemporaryFile,
  copyFile,
  deleteFile: (fileName) => deletePath(getPath(fileName)),
  deleteTemporaryFile: (temporaryUri) => deletePath(convertUriToPath(temporaryUri)),
};
