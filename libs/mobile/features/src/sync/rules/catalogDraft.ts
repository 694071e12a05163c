import type { Category, Location, Photo } from '@pinfold/domain';
import type { CatalogChange, CatalogState } from '../../catalog';

/** Uncommitted changes over a record map, which they never copy. */
class RecordDraft<Stored extends { id: string }> {
  readonly changedRecords = new Map<string, Stored>();
  readonly purgedIds = new Set<string>();
  private readonly storedRecords: ReadonlyMap<string, Stored>;

  constructor(storedRecords: ReadonlyMap<string, Stored>) {
    this.storedRecords = storedRecords;
  }

  get(id: string): Stored | undefined {
    return this.purgedIds.has(id)
      ? undefined
      : (this.changedRecords.get(id) ?? this.storedRecords.get(id));
  }

  getAll(): Stored[] {
    const unchangedRecords = [...this.storedRecords.values()].filter(
      ({ id }) => !this.changedRecords.has(id) && !this.purgedIds.has(id),
    );
    return [...unchangedRecords, ...this.changedRecords.values()];
  }

  put(record: Stored): void {
    this.purgedIds.delete(record.id);
    this.changedRecords.set(record.id, record);
  }

  purge(id: string): void {
    this.changedRecords.delete(id);
    if (this.storedRecords.has(id)) {
      this.purgedIds.add(id);
    }
  }
}

/** Collects the effects of many responses, so that they take one commit. */
export interface CatalogDraft {
  locations: RecordDraft<Location>;
  categories: RecordDraft<Category>;
  photos: RecordDraft<Photo>;
  checkpoint?: CatalogState['checkpoint'];
  /** Local versions that lost to a remote one. The commit saves each as a conflict copy. */
  conflictingLocations: Location[];
  /** For each dropped duplicate category, the id of the one that took its locations. */
  replacementCategoryIds: Map<string, string>;
}

export type DraftUpdate = (draft: CatalogDraft) => void;

export function createDraft(state: CatalogState): CatalogDraft {
  return {
    locations: new RecordDraft(state.locations),
    categories: new RecordDraft(state.categories),
    photos: new RecordDraft(state.photos),
    conflictingLocations: [],
    replacementCategoryIds: new Map(),
  };
}

export function buildChange({
  locations,
  categories,
  photos,
  checkpoint,
  replacementCategoryIds,
}: CatalogDraft): CatalogChange {
  return {
    locations: [...locations.changedRecords.values()],
    categories: [...categories.changedRecords.values()],
    photos: [...photos.changedRecords.values()],
    purgedLocationIds: [...locations.purgedIds],
    purgedCategoryIds: [...categories.purgedIds],
    purgedPhotoIds: [...photos.purgedIds],
    checkpoint,
    replacementCategoryIds,
  };
}
