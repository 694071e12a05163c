import type { CategoryWriteConflict, RemoteCategory } from '@pinfold/api-client';
import { isSameCategoryName, type Category } from '@pinfold/domain';
import { applyRemoteCategory } from '../rules/applyRemoteCategory';
import type { DraftUpdate } from '../rules/catalogDraft';
import { resolveDuplicateName } from '../rules/resolveDuplicateName';
import { listUnsyncedCategories } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { catchRejection, omitRejected } from '../transfers/rejections';
import { transferInBatches, type BatchOptions } from '../transfers/transferInBatches';
import { buildCategoryWrite, buildDeletionWrite } from './requestBodies';

// One at a time, because a write can release the name that the next one takes.
const BATCH_OPTIONS: BatchOptions = { batchSize: 50, concurrency: 1 };

/** Puts the edit that releases a name before the edit that takes it, unless they form a cycle. */
function sortEdits(edits: readonly Category[]): Category[] {
  const remainingEdits = [...edits];
  const sortedEdits: Category[] = [];
  const hasFreeName = ({ id, name }: Category): boolean =>
    !remainingEdits.some(
      (other) => other.id !== id && isSameCategoryName(other.baseFields.name, name),
    );
  while (remainingEdits.length > 0) {
    const nextIndex = Math.max(remainingEdits.findIndex(hasFreeName), 0);
    sortedEdits.push(...remainingEdits.splice(nextIndex, 1));
  }
  return sortedEdits;
}

function sortForPush(categories: readonly Category[]): Category[] {
  const liveCategories = categories.filter(({ deletedAt }) => deletedAt === null);
  return [
    ...categories.filter(({ deletedAt }) => deletedAt !== null),
    ...sortEdits(liveCategories.filter(({ baseRevision }) => baseRevision !== null)),
    ...liveCategories.filter(({ baseRevision }) => baseRevision === null),
  ];
}

function sendCategory(
  { api, deviceId }: SyncContext,
  category: Category,
): Promise<RemoteCategory | CategoryWriteConflict | null> {
  return category.deletedAt === null
    ? api.putCategory(category.id, buildCategoryWrite(category, deviceId))
    : api.deleteCategory(category.id, buildDeletionWrite(category, deviceId));
}

async function pushCategory(context: SyncContext, id: string): Promise<DraftUpdate | null> {
  const category = context.catalog.store.getState().categories.get(id);
  if (!category || category.syncState === 'synced') {
    return null;
  }
  const body = await catchRejection(context, category, sendCategory(context, category));
  if (body === 'rejected') {
    return null;
  }
  if (body === null) {
    return (draft) => draft.categories.purge(id);
  }
  if ('code' in body && body.code === 'duplicate_name') {
    return (draft) => resolveDuplicateName(context, draft, id, body.currentRecord);
  }
  return (draft) => applyRemoteCategory(context, draft, 'code' in body ? body.currentRecord : body);
}

export function pushCategories(context: SyncContext): Promise<void> {
  const categories = listUnsyncedCategories(context.catalog.store.getState().categories);
  const ids = sortForPush(omitRejected(context, categories)).map(({ id }) => id);
  return transferInBatches(context, ids, BATCH_OPTIONS, (id) => pushCategory(context, id));
}
