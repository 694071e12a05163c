import type { Coordinates } from '@pinfold/domain';
import type { FC } from 'react';

export const SimilarLocationNotice: FC<{ coordinates: Coordinates }> = () => null;
