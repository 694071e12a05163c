import type { Scene } from '../support';

export const scenes: Scene[] = [];
