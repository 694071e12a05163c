import { getImportFragment, MAX_MAIL_COVER_BYTES, parseImportFragment } from '@pinfold/domain';
import {
  buildCategory,
  buildLocation,
  buildLocationWithCover,
  openTestCatalog,
} from '@pinfold/test/builders';
import type { CatalogChange } from '../catalog';
import { prepareShare } from './prepareShare';

function shareRecords(records: CatalogChange) {
  const { catalog, services } = openTestCatalog(records);
  return prepareShare(records.locations ?? [], {
    ...catalog.store.getState(),
    photoFiles: services.photoFiles,
    linkOrigin: services.config.linkOrigin,
    coordinateFormat: 'decimal',
  });
}

function shareCover(photoOverrides: object) {
  const { location, photo } = buildLocationWithCover();
  return shareRecords({ locations: [location], photos: [{ ...photo, ...photoOverrides }] });
}

it.each([
  ['a live', null, 'Cafés'],
  ['a deleted', '2025-06-02T12:00:00.000Z', null],
])('links a location in %s category', (_name, deletedAt, categoryName) => {
  const category = buildCategory({ name: 'Cafés', deletedAt, syncState: 'pending' });
  const location = buildLocation({ categoryId: category.id });

  const { draft } = shareRecords({ locations: [location], categories: [category] });

  const [fragment] = draft.body.split('\n').flatMap((line) => getImportFragment(line) ?? []);
  expect(parseImportFragment(fragment)).toMatchObject({ location: { categoryName } });
});

it('attaches covers that total exactly the limit', () => {
  expect(shareCover({ byteSize: MAX_MAIL_COVER_BYTES }).draft.attachments).toHaveLength(1);
});

it('attaches no cover past the limit', () => {
  expect(shareCover({ byteSize: MAX_MAIL_COVER_BYTES + 1 })).toMatchObject({
    areCoversTooLarge: true,
    draft: { attachments: [] },
  });
});

it('neither attaches nor counts a cover that is not downloaded', () => {
  expect(shareCover({ localUri: null })).toMatchObject({
    missingCoverIds: [expect.any(String)],
    coverByteSize: 0,
    draft: { attachments: [] },
  });
});

it('reports a cover whose photo record has not synced', () => {
  const { location, photo } = buildLocationWithCover();

  expect(shareRecords({ locations: [location] }).missingCoverIds).toEqual([photo.id]);
});
