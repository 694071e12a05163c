import { locationFormSchema, type Location, type LocationFormValues } from '@pinfold/domain';
import { buildLocationWithCover } from '@pinfold/test/builders';
import {
  createCaptureDependencies,
  getCoverFileNames,
  listAllFileNames,
} from '@pinfold/test/capture';
import { selectLocations } from '../catalog';
import { StorageWriteError } from '../storage';
import { buildFormValues } from './formValues';
import { saveLocationEdit, type LocationEdit } from './saveLocationEdit';

function openEditor(overrides: Partial<Location> = {}) {
  const { location, photo } = buildLocationWithCover({ syncState: 'synced', ...overrides });
  const dependencies = createCaptureDependencies({ locations: [location], photos: [photo] });
  const { catalog, coverFiles, services } = dependencies;
  return {
    ...dependencies,
    location,
    photo,
    createCover: () => coverFiles.createCover(services.photoFiles.createTemporaryImage()),
    applyRemoteEdit: (fields: Partial<Location>) =>
      catalog.commit({ locations: [{ ...location, ...fields }] }),
    saveEdit: (values: Partial<LocationFormValues>, cover?: LocationEdit['cover']) => {
      const fields = locationFormSchema.parse({ ...buildFormValues(location), ...values });
      return saveLocationEdit(dependencies, location, { ...fields, cover });
    },
    listLocations: () => selectLocations(catalog.store.getState()),
  };
}

describe('without a conflict', () => {
  it('stores the edited field and keeps the cover', async () => {
    const { saveEdit, listLocations, photo } = openEditor();

    await saveEdit({ phone: '5550100' });

    expect(listLocations()).toMatchObject([{ phone: '5550100', coverPhotoId: photo.id }]);
  });

  it('writes nothing when nothing was edited', async () => {
    const { saveEdit, listLocations, location } = openEditor();

    await saveEdit({});

    expect(listLocations()).toEqual([location]);
  });

  it('keeps a remote edit of another field', async () => {
    const { saveEdit, applyRemoteEdit, listLocations } = openEditor();
    applyRemoteEdit({ name: 'Renamed' });

    await saveEdit({ phone: '5550100' });

    expect(listLocations()).toMatchObject([{ name: 'Renamed', phone: '5550100' }]);
  });

  it('accepts the same edit on both sides', async () => {
    const { saveEdit, applyRemoteEdit, listLocations } = openEditor();
    applyRemoteEdit({ isFavorite: true });

    await saveEdit({ isFavorite: true });

    expect(listLocations()).toHaveLength(1);
  });

  it('does not count the cleaning of stored text as an edit', async () => {
    const { saveEdit, applyRemoteEdit, listLocations } = openEditor({ name: 'Two  spaces' });
    applyRemoteEdit({ name: 'Renamed' });

    await saveEdit({ phone: '5550100' });

    expect(listLocations()).toMatchObject([{ name: 'Renamed' }]);
  });

  it('leaves a remotely deleted location deleted when nothing was edited', async () => {
    const { saveEdit, catalog, location, listLocations } = openEditor();
    catalog.commit({ purgedLocationIds: [location.id] });

    await saveEdit({});

    expect(listLocations()).toEqual([]);
  });

  it('keeps a remote cover when the user added a cover and removed it again', async () => {
    const { saveEdit, applyRemoteEdit, listLocations } = openEditor({ coverPhotoId: null });
    applyRemoteEdit({ coverPhotoId: 'remote-photo' });

    await saveEdit({ phone: '5550100' }, null);

    expect(listLocations()).toMatchObject([{ coverPhotoId: 'remote-photo' }]);
  });
});

describe('a conflict copy', () => {
  it('is made when both sides edited the same field', async () => {
    const { saveEdit, applyRemoteEdit, listLocations } = openEditor();
    applyRemoteEdit({ phone: '5550199' });

    await saveEdit({ phone: '5550100' });

    expect(listLocations()).toMatchObject([
      { name: 'Harbour Café', phone: '5550199', syncState: 'synced' },
      { name: 'Harbour Café (conflict copy)', phone: '5550100' },
    ]);
  });

  it('is made when the location was deleted remotely', async () => {
    const { saveEdit, catalog, location, listLocations } = openEditor();
    catalog.commit({ purgedLocationIds: [location.id] });

    await saveEdit({ phone: '5550100' });

    expect(listLocations()).toMatchObject([
      { name: 'Harbour Café (conflict copy)', phone: '5550100' },
    ]);
  });

  it('is made when one side changed latitude and the other longitude', async () => {
    const { saveEdit, applyRemoteEdit, location } = openEditor();
    applyRemoteEdit({ longitude: 10 });

    const { conflictCopy } = await saveEdit({ latitude: 45.5 });

    expect(conflictCopy).toMatchObject({ latitude: 45.5, longitude: location.longitude });
  });

  it('takes the new cover when both sides replaced the cover', async () => {
    const { saveEdit, applyRemoteEdit, createCover } = openEditor();
    applyRemoteEdit({ coverPhotoId: 'remote-photo' });
    const cover = await createCover();

    const { conflictCopy } = await saveEdit({}, cover);

    expect(conflictCopy?.coverPhotoId).toBe(cover.id);
  });

  it('has its own files of an unchanged cover', async () => {
    const { saveEdit, applyRemoteEdit, services, photo } = openEditor();
    applyRemoteEdit({ phone: '5550199' });

    const { conflictCopy } = await saveEdit({ phone: '5550100' });

    expect(listAllFileNames(services)).toEqual(
      [photo.id, conflictCopy?.coverPhotoId].flatMap(getCoverFileNames).sort(),
    );
  });

  it('has no cover when the file is not on this device', async () => {
    const { saveEdit, applyRemoteEdit, catalog, photo } = openEditor();
    catalog.commit({ photos: [{ ...photo, localUri: null }] });
    applyRemoteEdit({ phone: '5550199' });

    const { conflictCopy } = await saveEdit({ phone: '5550100' });

    expect(conflictCopy?.coverPhotoId).toBeNull();
  });

  it('leaves no copied file when its write fails', async () => {
    const { saveEdit, applyRemoteEdit, services, photo } = openEditor();
    applyRemoteEdit({ phone: '5550199' });
    services.keyValueStore.failWritesAfter(0);

    await expect(saveEdit({ phone: '5550100' })).rejects.toThrow(StorageWriteError);

    expect(listAllFileNames(services)).toEqual(getCoverFileNames(photo.id));
  });
});

describe('after sync replaced a duplicate category', () => {
  const replacementCategoryIds = new Map([['duplicate-id', 'replacement-id']]);

  it('stores the replacement when the edit names the duplicate', async () => {
    const { catalog, saveEdit, listLocations } = openEditor();
    catalog.commit({ replacementCategoryIds });

    await saveEdit({ categoryId: 'duplicate-id' });

    expect(listLocations()).toMatchObject([{ categoryId: 'replacement-id' }]);
  });

  it('moves the location to another category without a conflict copy', async () => {
    const { catalog, applyRemoteEdit, saveEdit, listLocations } = openEditor({
      categoryId: 'duplicate-id',
    });
    applyRemoteEdit({ categoryId: 'replacement-id' });
    catalog.commit({ replacementCategoryIds });

    await saveEdit({ categoryId: 'other-id' });

    expect(listLocations()).toMatchObject([{ categoryId: 'other-id' }]);
  });
});
