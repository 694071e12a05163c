import type { Clipboard } from '@pinfold/services';
import NativeClipboard from '@react-native-clipboard/clipboard';

export const clipboard: Clipboard = {
  readText: () => NativeClipboard.getString(),
  writeText: (text) => NativeClipboard.setString(text),
};
