import type {
  ImagePicker,
  ImageResizer,
  ResizedImage,
  ResizeOptions,
  TemporaryImage,
} from '@pinfold/services';
import { toUint8Array } from 'js-base64';
import { getBlob, registerBlob } from './blobUris';

function chooseImageFile(): Promise<TemporaryImage | null> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic', hidden: true });
  document.body.append(input);

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? registerBlob(file) : null);
    };
    input.click();
  });
}

export function drawJpeg(
  { width, height, jpegQuality }: { width: number; height: number; jpegQuality: number },
  drawContent: (context: CanvasRenderingContext2D) => void,
): ResizedImage {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  // `willReadFrequently` keeps the canvas off the GPU, which is slow where it is emulated.
  drawContent(canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D);
  // `toBlob` waits for an idle period, which takes seconds on a busy machine.
  const [, base64 = ''] = canvas.toDataURL('image/jpeg', jpegQuality).split(',');
  const blob = new Blob([toUint8Array(base64).slice()], { type: 'image/jpeg' });
  return { ...registerBlob(blob), width, height };
}

async function resizeImage(
  uri: string,
  { maxEdgePixels, jpegQuality }: ResizeOptions,
): Promise<ResizedImage> {
  const bitmap = await createImageBitmap(getBlob(uri));
  const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  return drawJpeg({ width, height, jpegQuality }, (context) => {
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
  });
}

export const imagePicker: ImagePicker = {
  pickImage: chooseImageFile,
  pickOriginalImage: chooseImageFile,
  takePhoto: chooseImageFile,
};

export const imageResizer: ImageResizer = { resizeImage };
