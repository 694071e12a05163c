import type { FC } from 'react';

export const SyncCard: FC = () => null;
