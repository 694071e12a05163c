import type { SyncPage } from '@pinfold/api-client';
import { applyRemoteCategory } from '../rules/applyRemoteCategory';
import { applyRemoteLocation } from '../rules/applyRemoteLocation';
import { applyRemotePhoto, purgeUnusedPhotos } from '../rules/applyRemotePhoto';
import type { CatalogDraft } from '../rules/catalogDraft';
import type { SyncContext } from '../SyncContext';
import { commitUpdate } from '../transfers/commitUpdate';
import { runAfterUndo } from '../transfers/runAfterUndo';

function applyPage(context: SyncContext, draft: CatalogDraft, page: SyncPage): void {
  page.categories.forEach((category) => applyRemoteCategory(context, draft, category));
  page.locations.forEach((location) => applyRemoteLocation(context, draft, location));
  page.photos.forEach((photo) => applyRemotePhoto(draft, photo));
  for (const tombstone of page.deletions) {
    if (tombstone.recordType === 'location') {
      applyRemoteLocation(context, draft, tombstone);
    } else {
      applyRemoteCategory(context, draft, tombstone);
    }
  }
  if (!page.hasMore) {
    purgeUnusedPhotos(draft);
  }
}

/** Reads the change feed to its end. Each page is committed together with its cursor. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { api, catalog, activity } = context;
  let completedCount = 0;
  let hasMore = true;

  while (hasMore) {
    const { checkpoint } = catalog.store.getState();
    const page = await runAfterUndo(context, () => api.getSyncPage(checkpoint.cursor));
    if (page.cursor === checkpoint.cursor) {
      return;
    }
    const { locations } = await commitUpdate(context, (draft) => {
      applyPage(context, draft, page);
      draft.checkpoint = { ...checkpoint, cursor: page.cursor };
    });
    completedCount += locations.changedRecords.size;
    if (completedCount > 0) {
      activity.setState({ recordProgress: { phase: 'pull', completedCount } });
    }
    hasMore = page.hasMore;
  }
}
