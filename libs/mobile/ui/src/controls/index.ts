export * from './Button';
export * from './CheckMark';
export * from './Chip';
export * from './IconButton';
export * from './SegmentedControl';
export * from './Switch';
export * from './TextButton';
export * from './Touchable';
