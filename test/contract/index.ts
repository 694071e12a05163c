import { defineAccountContract } from './accountContract';
import type { ContractTarget } from './contractTarget';
import { definePhotoContract } from './photoContract';
import { defineRecordContract } from './recordContract';

/** What the app assumes of the API. It runs against the in-memory fake and the real server. */
export function defineApiContract(target: ContractTarget) {
  defineAccountContract(target);
  defineRecordContract(target);
  definePhotoContract(target);
}
