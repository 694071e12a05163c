import { formatCoordinates, type CoordinateFormat } from '../geometry';
import { buildRouteUrl } from '../urls';
import { buildImportLink, type ImportLink } from './importLink';
import { buildSubject, createFileNameGenerator } from './mailHeaders';
import type { SharedLocation } from './sharePayload';

export const MAX_MAIL_LOCATION_COUNT = 50;
/** Base64 turns this into just under the 25 MB that most mail providers accept. */
export const MAX_MAIL_COVER_BYTES = 18_000_000;

const SECTION_SEPARATOR = `\n\n${'-'.repeat(24)}\n\n`;
const SIGNATURE = 'Sent with Pinfold, a private album of places.';

export interface MailLocation extends SharedLocation {
  /** The cover file to attach. */
  coverUri: string | null;
}

export interface ShareMailOptions {
  linkOrigin: string;
  coordinateFormat: CoordinateFormat;
}

interface Attachment {
  uri: string;
  fileName: string;
}

export interface ShareMail {
  subject: string;
  body: string;
  attachments: Attachment[];
  importLinks: ImportLink[];
}

interface Section {
  location: SharedLocation;
  importLink: ImportLink;
  attachment: Attachment | null;
}

function joinNonEmptyParts(parts: (string | null)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

function formatSection(
  { location, importLink, attachment }: Section,
  coordinateFormat: CoordinateFormat,
): string {
  const { name, address, infoText, homepage, phone, email } = location;
  const paragraphs = [
    [name, address === name ? null : address, formatCoordinates(location, coordinateFormat)],
    [infoText],
    [
      homepage && `Website: ${homepage}`,
      phone && `Phone: ${phone}`,
      email && `E-mail: ${email}`,
      attachment && `Photo: ${attachment.fileName}`,
    ],
    // On its own line, a link is not joined to other text by the recipient's mail program.
    ['Get directions:', buildRouteUrl(location)],
    ['Save it in Pinfold:', importLink.url],
  ];
  return joinNonEmptyParts(
    paragraphs.map((lines) => joinNonEmptyParts(lines, '\n')),
    '\n\n',
  );
}

export function buildShareMail(
  locations: readonly MailLocation[],
  { linkOrigin, coordinateFormat }: ShareMailOptions,
): ShareMail {
  const generateFileName = createFileNameGenerator();
  const sections = locations.map(({ coverUri, ...location }) => ({
    location,
    importLink: buildImportLink(linkOrigin, location),
    attachment: coverUri ? { uri: coverUri, fileName: generateFileName(location.name) } : null,
  }));
  const sectionTexts = sections.map((section) => formatSection(section, coordinateFormat));

  return {
    subject: buildSubject(locations.map(({ name }) => name)),
    body: [...sectionTexts, SIGNATURE].join(SECTION_SEPARATOR),
    attachments: sections.flatMap(({ attachment }) => attachment ?? []),
    importLinks: sections.map(({ importLink }) => importLink),
  };
}
