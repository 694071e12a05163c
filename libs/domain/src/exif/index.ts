export * from './readPhotoCoordinates';
