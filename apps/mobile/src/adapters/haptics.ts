import type { Haptics } from '@pinfold/services';
import { trigger } from 'react-native-haptic-feedback';

export const haptics: Haptics = {
  playLightImpact: () => trigger('impactLight'),
};
