import { tryWrite } from '../../storage';
import {
  buildChange,
  createDraft,
  type CatalogDraft,
  type DraftUpdate,
} from '../rules/catalogDraft';
import type { SyncContext } from '../SyncContext';
import {
  addConflictCopies,
  copyCoverIfPresent,
  findUncopiedCovers,
  type CoverCopies,
} from './conflictCopies';
import { runAfterUndo } from './runAfterUndo';

function updateDefaultCategory({ settings }: SyncContext, draft: CatalogDraft): void {
  const { defaultCategoryId } = settings.store.getState();
  const replacementId = defaultCategoryId && draft.replacementCategoryIds.get(defaultCategoryId);
  if (replacementId) {
    tryWrite(() => settings.updateValues({ defaultCategoryId: replacementId }));
  }
}

function commitDraft(context: SyncContext, draft: CatalogDraft, coverCopies: CoverCopies): void {
  const copyIds = addConflictCopies(context.catalog, draft, coverCopies);
  context.catalog.commit(buildChange(draft));
  updateDefaultCategory(context, draft);
  if (copyIds.length > 0) {
    context.activity.setState(({ conflictCopyIds }) => ({
      conflictCopyIds: [...conflictCopyIds, ...copyIds],
    }));
  }
}

/**
 * Commits `update` together with its conflict copies. The user can edit while their covers are
 * copied, so `update` then runs again on the latest state.
 */
export function commitUpdate(
  context: SyncContext,
  update: DraftUpdate,
  coverCopies: CoverCopies = new Map(),
): Promise<CatalogDraft> {
  return runAfterUndo(context, async () => {
    const draft = createDraft(context.catalog.store.getState());
    update(draft);
    const uncopiedCovers = findUncopiedCovers(draft, coverCopies);
    if (uncopiedCovers.length === 0) {
      commitDraft(context, draft, coverCopies);
      return draft;
    }
    for (const cover of uncopiedCovers) {
      coverCopies.set(cover.id, await copyCoverIfPresent(context, cover));
    }
    return commitUpdate(context, update, coverCopies);
  });
}
