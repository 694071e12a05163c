import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: jest.fn(),
  setString: jest.fn(),
}));

it('reads the system clipboard', async () => {
  jest.mocked(NativeClipboard.getString).mockResolvedValue('41.9, -87.6');

  expect(await clipboard.readText()).toBe('41.9, -87.6');
});

it('writes the system clipboard', () => {
  clipboard.writeText('41.9, -87.6');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('41.9, -87.6');
});
