import type { FC } from 'react';

export const RecommendRow: FC = () => null;
