import pLimit from 'p-limit';
import type { DraftUpdate } from '../rules/catalogDraft';
import type { SyncContext } from '../SyncContext';
import { commitUpdate } from './commitUpdate';
import { runAfterUndo } from './runAfterUndo';

export interface BatchOptions {
  batchSize: number;
  concurrency: number;
}

/** Makes the request for one record, and resolves with the effect of the response, if any. */
type Transfer = (id: string) => Promise<DraftUpdate | null>;

/**
 * Commits once for each batch, because a commit copies a record map and renders the screen. After
 * a failure it starts no further transfer, commits the responses that it has, and rejects.
 */
export async function transferInBatches(
  context: SyncContext,
  ids: readonly string[],
  { batchSize, concurrency }: BatchOptions,
  transfer: Transfer,
): Promise<void> {
  const errors: unknown[] = [];

  async function tryTransfer(id: string): Promise<DraftUpdate | null> {
    try {
      return errors.length > 0 ? null : await runAfterUndo(context, () => transfer(id));
    } catch (error) {
      errors.push(error);
      return null;
    }
  }

  for (let offset = 0; offset < ids.length; offset += batchSize) {
    const batchIds = ids.slice(offset, offset + batchSize);
    const updates = await pLimit(concurrency).map(batchIds, tryTransfer);
    await commitUpdate(context, (draft) => updates.forEach((update) => update?.(draft)));
    if (errors.length > 0) {
      throw errors[0];
    }
  }
}
