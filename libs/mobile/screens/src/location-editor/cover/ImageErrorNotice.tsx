import { MAX_IMAGE_MEGABYTES } from '@pinfold/domain';
import type { ImageErrorCode } from '@pinfold/features/capture';
import { Notice } from '@pinfold/ui';
import type { ReactElement } from 'react';

const TEXTS_BY_ERROR_CODE: Record<ImageErrorCode, { title: string; detail: string }> = {
  tooLarge: {
    title: 'This image is too large',
    detail: `Choose one of up to ${MAX_IMAGE_MEGABYTES} MB.`,
  },
  unreadable: {
    title: 'This image can’t be read',
    detail: 'Try another one, or free up some storage.',
  },
  cameraUnavailable: {
    title: 'The camera isn’t available',
    detail: 'Try again, or choose a photo instead.',
  },
};

export function ImageErrorNotice({ errorCode }: { errorCode: ImageErrorCode }): ReactElement {
  return <Notice tone="error" {...TEXTS_BY_ERROR_CODE[errorCode]} />;
}
