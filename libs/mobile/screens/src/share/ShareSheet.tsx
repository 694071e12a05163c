import type { Location } from '@pinfold/domain';
import type { SheetVisibility } from '@pinfold/ui';
import type { FC } from 'react';

export const ShareSheet: FC<
  SheetVisibility & { locations: readonly Location[]; onShared?: () => void }
> = () => null;
