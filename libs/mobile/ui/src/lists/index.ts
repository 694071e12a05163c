export * from './Card';
export * from './ListRow';
export * from './SectionHeader';
