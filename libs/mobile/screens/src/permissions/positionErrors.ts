import type { PositionErrorCode } from '@pinfold/services';

interface ErrorText {
  title: string;
  description: string;
}

export const POSITION_ERROR_TEXTS: Record<PositionErrorCode, ErrorText> = {
  denied: {
    title: 'Location access is off',
    description:
      'Pinfold needs it to find where you are, and only looks when you ask. You can allow it in Settings.',
  },
  unavailable: {
    title: 'Your position isn’t available',
    description: 'Check that location services are turned on for this device, then try again.',
  },
  timeout: {
    title: 'Couldn’t find your position',
    description: 'The signal is too weak here. It’s usually better outdoors or near a window.',
  },
};
