import { cleanSingleLineText, formatCount, truncateText } from '../text';

// At 4 bytes a code point, a file name stays under the 255 bytes that file systems allow.
const MAX_NAME_LENGTH = 56;
// eslint-disable-next-line no-control-regex -- control characters are what the pattern removes
const CONTROL_CHARACTERS = /[\0-\x1F\x7F-\x9F\u202A-\u202E\u2066-\u2069]/g;
// # and % are valid in a file name, but not in the file URI that the composer receives.
const ILLEGAL_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%]/g;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$)/i;

function cleanHeaderText(text: string): string {
  return truncateText(cleanSingleLineText(text.replace(CONTROL_CHARACTERS, ' ')), MAX_NAME_LENGTH);
}

export function buildSubject(locationNames: readonly string[]): string {
  const names = locationNames.map(cleanHeaderText);
  return names.length <= 2
    ? names.join(' and ')
    : `${names[0]} and ${formatCount(names.length - 1, 'more place')}`;
}

function buildBaseName(locationName: string): string {
  const legalName = cleanHeaderText(locationName.replace(ILLEGAL_FILE_NAME_CHARACTERS, ' '));
  const baseName = legalName.replace(/^[. ]+|[. ]+$/g, '').normalize('NFC');
  return baseName === '' || WINDOWS_DEVICE_NAME.test(baseName)
    ? `Photo ${baseName}`.trim()
    : baseName;
}

/** Returns a function that names a location's cover, never the same way twice in any case. */
export function createFileNameGenerator(): (locationName: string) => string {
  const usedNames = new Set<string>();

  return (locationName) => {
    const baseName = buildBaseName(locationName);
    let fileName = `${baseName}.jpg`;
    for (let suffix = 2; usedNames.has(fileName.toUpperCase()); suffix += 1) {
      fileName = `${baseName} ${suffix}.jpg`;
    }
    usedNames.add(fileName.toUpperCase());
    return fileName;
  };
}
