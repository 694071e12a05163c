import { getCoverFileName, getThumbnailFileName } from '@pinfold/domain';
import { openCatalog, type CatalogChange } from '@pinfold/features/catalog';
import { createFakeServices, type FakeServices } from '../fakes';

/** Stores `records` on a device, with a file and a thumbnail for each photo that has a `localUri`. */
export function storeRecords({ keyValueStore, photoFiles }: FakeServices, records: CatalogChange) {
  openCatalog(keyValueStore).commit(records);
  for (const { id } of records.photos?.filter(({ localUri }) => localUri !== null) ?? []) {
    for (const fileName of [getCoverFileName(id), getThumbnailFileName(id)]) {
      void photoFiles.moveTemporaryFile(photoFiles.createTemporaryImage().uri, fileName);
    }
  }
}

export function openTestCatalog(records: CatalogChange = {}) {
  const services = createFakeServices();
  storeRecords(services, records);
  const storage = services.keyValueStore;
  return {
    services,
    storage,
    catalog: openCatalog(storage),
    getStateAfterRestart: () => openCatalog(storage).store.getState(),
  };
}
