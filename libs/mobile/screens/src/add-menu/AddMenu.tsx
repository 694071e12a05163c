import type { SheetVisibility } from '@pinfold/ui';
import type { FC } from 'react';

export const AddMenu: FC<SheetVisibility> = () => null;
