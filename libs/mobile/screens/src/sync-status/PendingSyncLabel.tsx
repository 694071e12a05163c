import type { Location } from '@pinfold/domain';
import type { FC } from 'react';

export const PendingSyncLabel: FC<{ location: Location }> = () => null;
