import type { ApiClient } from '@pinfold/api-client';
import { openFeatures, type Features } from '@pinfold/features/app';
import { useServices } from '@pinfold/services';
import { useEffect, useState } from 'react';

/** Null while the features open. A failure is thrown to the error boundary. */
export function useOpenFeatures(apiClient: ApiClient): Features | null {
  const services = useServices();
  const [features, setFeatures] = useState<Features | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const featuresPromise = openFeatures(services, apiClient);
    featuresPromise.then(setFeatures, setError);
    return () => {
      featuresPromise.then(({ close }) => close(), setError);
    };
  }, [services, apiClient]);

  if (error) {
    throw error;
  }
  return features;
}
