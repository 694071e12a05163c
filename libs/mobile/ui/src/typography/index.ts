export * from './Icon';
export * from './IconTile';
export * from './Text';
