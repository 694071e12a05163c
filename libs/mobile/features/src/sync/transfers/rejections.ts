import { hasStatus } from '@pinfold/api-client';
import type { CatalogRecord } from '../syncActivity';
import type { SyncContext } from '../SyncContext';

export function markRejected({ activity }: SyncContext, record: CatalogRecord): void {
  activity.setState(({ rejectedRecords }) => ({
    rejectedRecords: new Set(rejectedRecords).add(record),
  }));
}

export function omitRejected<Stored extends CatalogRecord>(
  { activity }: SyncContext,
  records: readonly Stored[],
): Stored[] {
  const { rejectedRecords } = activity.getState();
  return records.filter((record) => !rejectedRecords.has(record));
}

/** Turns a refusal of `record` itself, which no retry would change, into `'rejected'`. */
export async function catchRejection<Body>(
  context: SyncContext,
  record: CatalogRecord,
  request: Promise<Body>,
): Promise<Body | 'rejected'> {
  try {
    return await request;
  } catch (error) {
    if (!hasStatus(error, 400, 409, 413)) {
      throw error;
    }
    markRejected(context, record);
    return 'rejected';
  }
}
