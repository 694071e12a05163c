import { useStore } from 'zustand';
import { useFeatures } from '../app/FeaturesContext';
import type { SettingsValues } from './openSettings';

export function useSetting<Name extends keyof SettingsValues>(name: Name): SettingsValues[Name] {
  return useStore(useFeatures().settings.store, (values) => values[name]);
}
