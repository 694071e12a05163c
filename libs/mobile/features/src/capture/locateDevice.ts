import { normalizeCoordinates } from '@pinfold/domain';
import type { AppServices, PositionResult } from '@pinfold/services';

const POSITION_TIMEOUT_MS = 15_000;

export type PositionServices = Pick<AppServices, 'permissions' | 'positionProvider'>;

/** Requests the location permission if necessary, then one position fix. */
export async function locateDevice({
  permissions,
  positionProvider,
}: PositionServices): Promise<PositionResult> {
  if ((await permissions.requestPermission('location')) !== 'granted') {
    return { ok: false, errorCode: 'denied' };
  }
  const result = await positionProvider.getCurrentPosition({ timeoutMs: POSITION_TIMEOUT_MS });
  return result.ok ? { ok: true, coordinates: normalizeCoordinates(result.coordinates) } : result;
}
