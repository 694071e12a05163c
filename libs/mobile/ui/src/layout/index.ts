export * from './BottomBar';
export * from './EditorBar';
export * from './KeyboardPadding';
export * from './LargeTitle';
export * from './Screen';
export * from './ScreenScrollView';
export * from './TopBar';
export * from './useScreenLayout';
