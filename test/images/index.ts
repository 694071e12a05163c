export * from './exif';
export * from './imageFiles';
