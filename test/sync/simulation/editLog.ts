import type { Location } from '@pinfold/domain';
import type { CatalogState } from '@pinfold/features/catalog';
import type { FakeServer } from '../../fake-api';

export type EditLog = ReturnType<typeof createEditLog>;

const getEditIds = (location: Pick<Location, 'infoText'>) => location.infoText!.split(' ');
const isSubset = (part: string[], whole: string[]) => part.every((id) => whole.includes(id));

/**
 * The oracle. Each edit appends a unique id to `infoText`, so a version lists the edits that it
 * descends from, independently of the revisions and timestamps that sync relies on.
 */
export function createEditLog(server: FakeServer) {
  const savedEditIds: string[] = [];
  const deletedVersions = new Set<Location>();
  const copiedTexts: string[] = [];
  const falseCopyTexts: string[] = [];

  function appendEditId(infoText: string | null) {
    const editId = `edit${savedEditIds.length}`;
    savedEditIds.push(editId);
    return infoText === null ? editId : `${infoText} ${editId}`;
  }

  function isConcurrent(local: Location, remote: Location | undefined) {
    const localIds = getEditIds(local);
    if (remote) {
      return !isSubset(localIds, getEditIds(remote)) && !isSubset(getEditIds(remote), localIds);
    }
    const deletedAt = server.getAccount().tombstones.get(local.id)?.deletedAt;
    return [...deletedVersions]
      .filter((version) => version.id === local.id && version.deletedAt === deletedAt)
      .some((version) => !isSubset(localIds, getEditIds(version)));
  }

  function recordConflictCopies({ locations }: CatalogState, previousState: CatalogState) {
    for (const { id, syncState, infoText } of locations.values()) {
      if (syncState === 'conflict' && !previousState.locations.has(id)) {
        const local = [...previousState.locations.values()].find(
          (location) => location.infoText === infoText,
        )!;
        copiedTexts.push(infoText!);
        if (!isConcurrent(local, locations.get(local.id))) {
          falseCopyTexts.push(infoText!);
        }
      }
    }
  }

  /** An edit may disappear only if a user deleted a version that showed it. */
  function findLostEditIds(finalLocations: readonly Location[]) {
    const accountedIds = [...finalLocations, ...deletedVersions].flatMap(getEditIds);
    return savedEditIds.filter((editId) => !accountedIds.includes(editId));
  }

  return {
    deletedVersions,
    copiedTexts,
    falseCopyTexts,
    appendEditId,
    recordConflictCopies,
    findLostEditIds,
  };
}
