import { hasStatus } from '@pinfold/api-client';

/** A 404 means that the cover was replaced or is not uploaded yet. The change feed will tell. */
export function ignoreNotFound(error: unknown): null {
  if (!hasStatus(error, 404)) {
    throw error;
  }
  return null;
}
