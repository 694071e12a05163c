import type { RemoteCategory } from '@pinfold/api-client';
import { appendSuffix, isSameCategoryName, MAX_LENGTHS, type Category } from '@pinfold/domain';
import { buildEditedRecord, type Catalog } from '../../catalog';
import type { SyncContext } from '../SyncContext';
import { applyRemoteCategory } from './applyRemoteCategory';
import type { CatalogDraft } from './catalogDraft';

function findNumberedName(name: string, categories: readonly Category[]): string {
  // The server still holds the base name of a category whose rename is pending.
  const takenNames = categories.flatMap((category) => [category.name, category.baseFields.name]);
  for (let number = 2; ; number += 1) {
    const numberedName = appendSuffix(name, ` ${number}`, MAX_LENGTHS.categoryName);
    if (!takenNames.some((takenName) => isSameCategoryName(takenName, numberedName))) {
      return numberedName;
    }
  }
}

function replaceCategory(
  catalog: Catalog,
  draft: CatalogDraft,
  droppedId: string,
  replacementId: string,
): void {
  for (const location of draft.locations.getAll()) {
    if (location.categoryId === droppedId && location.deletedAt === null) {
      draft.locations.put(buildEditedRecord(catalog, location, { categoryId: replacementId }));
    }
  }
  draft.categories.purge(droppedId);
  draft.replacementCategoryIds.set(droppedId, replacementId);
}

/** The server refused `categoryId` because `currentRecord` has its name. */
export function resolveDuplicateName(
  context: SyncContext,
  draft: CatalogDraft,
  categoryId: string,
  currentRecord: RemoteCategory,
): void {
  applyRemoteCategory(context, draft, currentRecord);
  const category = draft.categories.get(categoryId);
  // The user may have deleted or renamed it while the request was in flight.
  if (category?.deletedAt !== null || !isSameCategoryName(category.name, currentRecord.name)) {
    return;
  }

  if (category.baseRevision !== null) {
    const otherCategories = draft.categories.getAll().filter(({ id }) => id !== categoryId);
    const name = findNumberedName(category.name, otherCategories);
    draft.categories.put(buildEditedRecord(context.catalog, category, { name }));
  } else if (draft.categories.get(currentRecord.id)?.syncState === 'synced') {
    replaceCategory(context.catalog, draft, categoryId, currentRecord.id);
  }
}
