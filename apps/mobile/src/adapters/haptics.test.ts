import { trigger } from 'react-native-haptic-feedback';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it('plays a light impact without overriding the system settings', () => {
  haptics.playLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
