export * from './CategoryBadge';
export * from './CategoryGlyph';
export * from './CategoryTile';
export * from './icons';
