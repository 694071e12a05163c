import { Linking } from 'react-native';
import { links } from './links';

const IMPORT_URL = 'pinfold://import#payload';

it('rejects if no app can open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('no handler'));

  await expect(links.openUrl('tel:1234')).rejects.toThrow('no handler');
});

it('returns the launch URL', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(IMPORT_URL);

  expect(await links.getInitialUrl()).toBe(IMPORT_URL);
});

it('reports a URL that arrives while the app is running', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: IMPORT_URL });

  expect(listener).toHaveBeenCalledWith(IMPORT_URL);
});
