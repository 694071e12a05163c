import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { pickImageDocument } from './documentPicker';
import { imagePicker } from './imagePicker';

jest.mock('./documentPicker', () => ({ pickImageDocument: jest.fn() }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
}));

it('opens the library without options that re-encode the image or need a permission', async () => {
  await imagePicker.pickImage();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 1,
    quality: 1,
    assetRepresentationMode: 'current',
  });
});

it('opens the camera without saving to the library', async () => {
  await imagePicker.takePhoto();

  expect(launchCamera).toHaveBeenCalledWith({
    mediaType: 'photo',
    saveToPhotos: false,
    presentationStyle: 'fullScreen',
  });
});

it('picks an original with the picker that keeps GPS metadata on this platform', async () => {
  const expectedPicker = Platform.select({ ios: launchImageLibrary, android: pickImageDocument });

  await imagePicker.pickOriginalImage();

  expect(expectedPicker).toHaveBeenCalled();
});

it('returns the picked file', async () => {
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg', fileSize: 900 }] });

  expect(await imagePicker.pickImage()).toEqual({ uri: 'file:///a.jpg', byteSize: 900 });
});

it('resolves with null on cancel', async () => {
  expect(await imagePicker.pickImage()).toBeNull();
});

it('rejects on an error response', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

  await expect(imagePicker.takePhoto()).rejects.toThrow('camera_unavailable');
});

it('rejects an asset whose file was not written', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg' }] });

  await expect(imagePicker.pickImage()).rejects.toThrow('no file');
});
