import {
  buildShareMail,
  MAX_MAIL_COVER_BYTES,
  type Location,
  type ShareMailOptions,
} from '@pinfold/domain';
import type { MailDraft, PhotoFiles } from '@pinfold/services';
import { findLiveRecord, type CatalogState } from '../catalog';

export interface ShareContext
  extends ShareMailOptions, Pick<CatalogState, 'categories' | 'photos'> {
  photoFiles: Pick<PhotoFiles, 'getUri'>;
}

/** A mail, and what the sender should know about it before it is written. */
export interface PreparedShare {
  draft: MailDraft;
  /** Of the covers that are on this device, attached or not. */
  coverByteSize: number;
  /** If true, `draft` has no attachments. */
  areCoversTooLarge: boolean;
  /** Covers that another device added and that have not been downloaded. */
  missingCoverIds: string[];
  shortenedInfoTextCount: number;
  omittedHomepageCount: number;
}

function findLocalCover(
  { coverPhotoId }: Location,
  { photos, photoFiles }: ShareContext,
): { uri: string; byteSize: number } | null {
  const photo = coverPhotoId === null ? undefined : photos.get(coverPhotoId);
  return photo?.localUri
    ? { uri: photoFiles.getUri(photo.localUri), byteSize: photo.byteSize }
    : null;
}

export function prepareShare(locations: readonly Location[], context: ShareContext): PreparedShare {
  const covers = locations.map((location) => findLocalCover(location, context));
  const coverByteSize = covers.reduce((sum, cover) => sum + (cover?.byteSize ?? 0), 0);
  const areCoversTooLarge = coverByteSize > MAX_MAIL_COVER_BYTES;

  const mailLocations = locations.map((location, index) => ({
    ...location,
    categoryName: findLiveRecord(context.categories, location.categoryId)?.name ?? null,
    coverUri: areCoversTooLarge ? null : (covers[index]?.uri ?? null),
  }));
  const { importLinks, ...draft } = buildShareMail(mailLocations, context);

  return {
    draft,
    coverByteSize,
    areCoversTooLarge,
    missingCoverIds: locations
      .filter((_location, index) => covers[index] === null)
      .flatMap(({ coverPhotoId }) => coverPhotoId ?? []),
    shortenedInfoTextCount: importLinks.filter((link) => link.isInfoTextShortened).length,
    omittedHomepageCount: importLinks.filter((link) => link.isHomepageOmitted).length,
  };
}
