import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';
import type { AccountState } from './openAccount';

export function useAccountState(): AccountState {
  return useStore(useFeatures().account.store);
}
