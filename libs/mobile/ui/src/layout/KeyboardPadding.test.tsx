import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { KeyboardPadding } from './KeyboardPadding';

const KEYBOARD_METRICS = { screenX: 0, screenY: 500, width: 390, height: 300 };

describe('on Android, with a keyboard that is open at mounting', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);
    render(<KeyboardPadding />);
  });

  it('ends above the keyboard', () => {
    expect(screen.root).toHaveStyle({ marginBottom: 300 });
  });

  it.each(['keyboardDidShow', 'keyboardDidHide'])('removes the margin on %s', async (eventName) => {
    await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_METRICS }));

    expect(screen.root).toHaveStyle({ marginBottom: 0 });
  });
});
