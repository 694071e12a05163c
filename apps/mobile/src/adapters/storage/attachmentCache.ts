import { CachesDirectoryPath, copyFile, mkdir, readdir, unlink } from '@dr.pogodin/react-native-fs';
import type { MailAttachment } from '@pinfold/services';
import { convertPathToUri, convertUriToPath } from './fileUris';

/** Holds one directory per mail, named by its timestamp. */
const ATTACHMENT_ROOT = `${CachesDirectoryPath}/mail-attachments`;
/** A mail app may read an attachment for as long as its draft is open. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

async function deleteExpiredDirectories(): Promise<void> {
  const names = await readdir(ATTACHMENT_ROOT);
  const expiredNames = names.filter((name) => Date.now() - Number(name) > RETENTION_MS);
  await Promise.allSettled(expiredNames.map((name) => unlink(`${ATTACHMENT_ROOT}/${name}`)));
}

/** react-native-share can share only cached files, under their own names. Returns their URIs. */
export async function copyAttachmentsToCache(attachments: MailAttachment[]): Promise<string[]> {
  const directory = `${ATTACHMENT_ROOT}/${Date.now()}`;
  await mkdir(directory);
  await deleteExpiredDirectories();

  return Promise.all(
    attachments.map(async ({ uri, fileName }) => {
      const path = `${directory}/${fileName}`;
      await copyFile(convertUriToPath(uri), path);
      return convertPathToUri(path);
    }),
  );
}
