import { buildLocationWithCover, openTestCatalog } from '@pinfold/test/builders';
import { deleteLocations, openCatalog, updateLocation } from '../catalog';
import { deleteOrphanFiles, watchPurgedPhotos } from './coverCleanup';
import { createCoverFiles } from './coverFiles';

jest.useFakeTimers();

function openCatalogWithCover() {
  const { location, photo } = buildLocationWithCover();
  const { catalog, services, storage } = openTestCatalog({
    locations: [location],
    photos: [photo],
  });
  watchPurgedPhotos(catalog, createCoverFiles(services, catalog.createId));
  return { catalog, storage, location, photo, photoFiles: services.photoFiles };
}

it('deletes only the files that no location names', async () => {
  const { catalog, photoFiles, photo } = openCatalogWithCover();
  await photoFiles.writeBytes('orphan.jpg', new Uint8Array());

  await deleteOrphanFiles(catalog, photoFiles);

  expect(await photoFiles.listFileNames()).toEqual([
    `${photo.id}.jpg`,
    `${photo.id}.thumbnail.jpg`,
  ]);
});

it('deletes no file while a record is unreadable', async () => {
  const { storage, photoFiles, location } = openCatalogWithCover();
  storage.setString(`location/${location.id}`, '{');

  await deleteOrphanFiles(openCatalog(storage), photoFiles);

  expect(await photoFiles.listFileNames()).toHaveLength(2);
});

it('deletes the files of a removed cover', async () => {
  const { catalog, photoFiles, location } = openCatalogWithCover();

  updateLocation(catalog, location.id, { cover: null });

  expect(await photoFiles.listFileNames()).toEqual([]);
});

it.each([
  [2, 4999],
  [0, 5000],
])('leaves %d cover files %d ms after a location is deleted', async (expectedCount, elapsedMs) => {
  const { catalog, photoFiles, location } = openCatalogWithCover();

  deleteLocations(catalog, [location.id]);
  jest.advanceTimersByTime(elapsedMs);

  expect(await photoFiles.listFileNames()).toHaveLength(expectedCount);
});
