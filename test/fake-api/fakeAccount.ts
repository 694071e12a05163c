import type {
  CategoryWrite,
  DeletionWrite,
  LocationWrite,
  RemoteCategory,
  RemoteLocation,
  RemotePhoto,
  SyncPage,
  Tombstone,
} from '@pinfold/api-client';
import { isSameCategoryName } from '@pinfold/domain';
import { v4 as createUuid } from 'uuid';
import { createEmitter } from '../fakes/emitter';
import { validateLocation } from './fakeValidation';
import { buildErrorResponse, NO_CONTENT, type FakeResponse } from './messages';

const PAGE_SIZE = 1000;

export type FakeAccount = ReturnType<typeof createFakeAccount>;
type Write = Pick<LocationWrite, 'updatedAt' | 'deviceId' | 'baseRevision'>;

/** The records of one account, under the server's write rule. */
export function createFakeAccount(email: string) {
  const locations = new Map<string, RemoteLocation>();
  const categories = new Map<string, RemoteCategory>();
  const tombstones = new Map<string, Tombstone>();
  const photos = new Map<string, RemotePhoto>();
  const photoBytes = new Map<string, Uint8Array>();
  const revisions = createEmitter<number>();
  let latestRevision = 0;

  const findRecord = (id: string) => locations.get(id) ?? categories.get(id) ?? tombstones.get(id);

  function allocateRevision() {
    latestRevision += 1;
    revisions.emit(latestRevision);
    return latestRevision;
  }

  function findConflict(id: string, { baseRevision, updatedAt }: Write) {
    const currentRecord = findRecord(id);
    const isAccepted =
      !currentRecord ||
      (currentRecord.revision === baseRevision && updatedAt > currentRecord.updatedAt);
    return isAccepted ? null : buildErrorResponse(409, 'conflict', { currentRecord });
  }

  function findDuplicateName(id: string, { name }: CategoryWrite) {
    const currentRecord = [...categories.values()].find(
      (category) => category.id !== id && isSameCategoryName(category.name, name),
    );
    return currentRecord && buildErrorResponse(409, 'duplicate_name', { currentRecord });
  }

  function storeRecord<Stored>(records: Map<string, Stored>, id: string, write: Write) {
    const fields = { ...write };
    delete fields.baseRevision;
    const updatedAtByDevice = {
      ...findRecord(id)?.updatedAtByDevice,
      [write.deviceId]: write.updatedAt,
    };
    const previousCoverId = locations.get(id)?.coverPhotoId;
    [locations, categories, tombstones].forEach((table) => table.delete(id));
    const record = { id, deletedAt: null, ...fields, revision: allocateRevision() };
    records.set(id, { ...record, updatedAtByDevice } as Stored);
    if (previousCoverId && previousCoverId !== locations.get(id)?.coverPhotoId) {
      photos.delete(previousCoverId);
      photoBytes.delete(previousCoverId);
    }
    return { status: 200, body: records.get(id) };
  }

  function storeTombstone(recordType: Tombstone['recordType'], id: string, write: DeletionWrite) {
    const tombstone = { ...write, recordType, deletedAt: write.updatedAt };
    storeRecord(tombstones, id, tombstone);
    return NO_CONTENT;
  }

  function putPhoto(id: string, bytes: Uint8Array): FakeResponse {
    const location = [...locations.values()].find(({ coverPhotoId }) => coverPhotoId === id);
    if (!location) {
      return buildErrorResponse(404, 'not_found');
    }
    if (!photos.has(id)) {
      const file = { width: 2048, height: 1536, byteSize: bytes.length, remoteRecordName: id };
      photos.set(id, { id, locationId: location.id, ...file, revision: allocateRevision() });
      photoBytes.set(id, bytes);
    }
    return String(photoBytes.get(id)) === String(bytes)
      ? { status: 200, body: photos.get(id) }
      : buildErrorResponse(409, 'conflict', { currentRecord: photos.get(id) });
  }

  function readSyncPage(since: number): SyncPage {
    const newRevisions = [categories, locations, photos, tombstones]
      .flatMap((table) => [...table.values()].map(({ revision }) => revision))
      .filter((revision) => revision > since)
      .sort((first, second) => first - second);
    const hasMore = newRevisions.length > PAGE_SIZE;
    const cursor = hasMore ? newRevisions[PAGE_SIZE - 1]! : latestRevision;
    const selectPage = <Stored extends { revision: number }>(table: Map<string, Stored>) =>
      [...table.values()].filter(({ revision }) => revision > since && revision <= cursor);
    return {
      categories: selectPage(categories),
      locations: selectPage(locations),
      photos: selectPage(photos),
      deletions: selectPage(tombstones),
      cursor,
      hasMore,
    };
  }

  return {
    accountId: createUuid(),
    email,
    token: createUuid(),
    locations,
    categories,
    tombstones,
    photoBytes,
    revisions,
    revocations: createEmitter(),
    getLatestRevision: () => latestRevision,
    findRecord,
    readSyncPage,
    putPhoto,
    putLocation: (id: string, write: LocationWrite): FakeResponse =>
      validateLocation(write) ?? findConflict(id, write) ?? storeRecord(locations, id, write),
    putCategory: (id: string, write: CategoryWrite): FakeResponse =>
      findConflict(id, write) ?? findDuplicateName(id, write) ?? storeRecord(categories, id, write),
    deleteRecord: (recordType: Tombstone['recordType'], id: string, write: DeletionWrite) =>
      findConflict(id, write) ?? storeTombstone(recordType, id, write),
  };
}
