export * from './imageLimits';
export * from './readPhotoCoordinates';
