import { CachesDirectoryPath, stat } from '@dr.pogodin/react-native-fs';
import { MAX_IMAGE_BYTE_SIZE } from '@pinfold/domain';
import type { TemporaryImage } from '@pinfold/services';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { convertPathToUri, convertUriToPath } from '../storage/fileUris';

const COPY_FILE_NAME = 'picked-image';

async function copyDocument({ uri, size }: DocumentPickerResponse): Promise<TemporaryImage> {
  // The receiver refuses an oversized image by its size, so the copy is never written.
  if (size !== null && size > MAX_IMAGE_BYTE_SIZE) {
    return { uri: convertPathToUri(`${CachesDirectoryPath}/${COPY_FILE_NAME}`), byteSize: size };
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed with copyError "${copy.copyError}"`);
  }
  // A document provider need not know the size.
  const copyMetadata = await stat(convertUriToPath(copy.localUri));
  return { uri: copy.localUri, byteSize: copyMetadata.size };
}

export async function pickImageDocument(): Promise<TemporaryImage | null> {
  try {
    // Android redirects the default mode, `import`, to the photo picker.
    const [document] = await pick({ mode: 'open', type: ['image/*'] });
    return await copyDocument(document);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
