import type { Coordinates } from '@pinfold/domain';
import type { SheetVisibility } from '@pinfold/ui';
import type { FC } from 'react';

export const CoordinateSheet: FC<
  SheetVisibility & { coordinates: Coordinates; onSubmit: (coordinates: Coordinates) => void }
> = () => null;
