import { toTimestamp } from '@pinfold/domain';
import { hasRecordChanges, hasUnsyncedRecords } from '../selectors';
import type { SyncContext } from '../SyncContext';
import { runAfterUndo } from '../transfers/runAfterUndo';
import { pullRecords } from './pullRecords';
import { pushCategories } from './pushCategories';
import { pushLocations } from './pushLocations';

export async function syncRecords(context: SyncContext): Promise<void> {
  const { catalog, settings, activity } = context;
  activity.setState({ recordProgress: null });
  await pullRecords(context);
  const stateBeforePush = catalog.store.getState();
  await pushCategories(context);
  await pushLocations(context);
  await runAfterUndo(context, () =>
    settings.updateValues({ lastSyncAt: toTimestamp(catalog.getTime()) }),
  );

  // A merge, a conflict copy or an edit in flight leaves more to push.
  const state = catalog.store.getState();
  if (hasRecordChanges(state, stateBeforePush) && hasUnsyncedRecords(state)) {
    await syncRecords(context);
  }
}
