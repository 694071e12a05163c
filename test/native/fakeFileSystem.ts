/** The files of `fakeFileSystem`, by absolute path. */
export const fakeFiles = new Map<string, Buffer>();

function findPathsBelow(path: string) {
  return [...fakeFiles.keys()].filter((key) => key === path || key.startsWith(`${path}/`));
}

function readFile(path: string) {
  const content = fakeFiles.get(path);
  if (!content) {
    throw new Error(`no file at path ${path}`);
  }
  return content;
}

function copyFile(sourcePath: string, targetPath: string) {
  if (fakeFiles.has(targetPath)) {
    throw new Error(`targetPath ${targetPath} exists`);
  }
  fakeFiles.set(targetPath, readFile(sourcePath));
}

/** Replaces react-native-fs. Like iOS, it rejects an existing target and a missing source. */
export const fakeFileSystem = {
  CachesDirectoryPath: '/app data/cache',
  DocumentDirectoryPath: '/app data/documents',
  mkdir: jest.fn(async () => {}),
  exists: async (path: string) => findPathsBelow(path).length > 0,
  stat: async (path: string) => ({ size: readFile(path).length }),
  readdir: async (path: string) => [
    ...new Set(findPathsBelow(path).map((key) => key.slice(path.length + 1).split('/')[0])),
  ],
  read: jest.fn(async (path: string, length: number, offset: number, encoding: BufferEncoding) =>
    readFile(path).toString(encoding, offset, offset + length),
  ),
  writeFile: jest.fn(async (path: string, content: string, encoding: BufferEncoding) => {
    fakeFiles.set(path, Buffer.from(content, encoding));
  }),
  copyFile: async (sourcePath: string, targetPath: string) => copyFile(sourcePath, targetPath),
  moveFile: async (sourcePath: string, targetPath: string) => {
    copyFile(sourcePath, targetPath);
    fakeFiles.delete(sourcePath);
  },
  unlink: jest.fn(async (path: string) => {
    const paths = findPathsBelow(path);
    if (paths.length === 0) {
      throw new Error(`no file at path ${path}`);
    }
    paths.forEach((key) => fakeFiles.delete(key));
  }),
};
