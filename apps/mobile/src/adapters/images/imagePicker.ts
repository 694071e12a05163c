import type { ImagePicker, TemporaryImage } from '@pinfold/services';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { pickImageDocument } from './documentPicker';

function convertResponse(response: ImagePickerResponse): TemporaryImage | null {
  if (response.didCancel) {
    return null;
  }
  const asset = response.assets?.[0];
  // iOS reports a photo that failed to download from iCloud as an asset without a size.
  if (asset?.uri === undefined || asset.fileSize === undefined) {
    throw new Error(
      `The image picker returned no file: errorCode ${response.errorCode}, errorMessage ${response.errorMessage}`,
    );
  }
  return { uri: asset.uri, byteSize: asset.fileSize };
}

async function pickImage(): Promise<TemporaryImage | null> {
  return convertResponse(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      // A lower quality or a maximum size would re-encode the image without its GPS metadata.
      quality: 1,
      assetRepresentationMode: 'current',
    }),
  );
}

async function takePhoto(): Promise<TemporaryImage | null> {
  return convertResponse(
    await launchCamera({
      mediaType: 'photo',
      saveToPhotos: false,
      presentationStyle: 'fullScreen',
    }),
  );
}

export const imagePicker: ImagePicker = {
  pickImage,
  // Android's photo picker always removes GPS metadata.
  pickOriginalImage: Platform.OS === 'android' ? pickImageDocument : pickImage,
  takePhoto,
};
