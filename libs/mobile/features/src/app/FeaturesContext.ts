import { createContext, useContext } from 'react';
import type { Features } from './openFeatures';

export const FeaturesContext = createContext<Features | null>(null);

export function useFeatures(): Features {
  const features = useContext(FeaturesContext);
  if (features === null) {
    throw new Error('useFeatures requires a FeaturesContext provider');
  }
  return features;
}
