import { createFakeApi, TEST_EMAIL } from '@pinfold/test/fake-api';
import { createFakeServices } from '@pinfold/test/fakes';
import { openTab, renderApp } from '@pinfold/test/render';
import { openDevice } from '@pinfold/test/sync';
import { waitFor } from '@testing-library/react-native';

it('downloads a cover on a metered connection once it is shown', async () => {
  const tablet = await openDevice();
  tablet.addLocation({ cover: await tablet.createCover() });
  await tablet.signIn();
  const services = createFakeServices();
  services.network.setState({ isMetered: true });
  const api = createFakeApi({ server: tablet.server });
  const { readStorage } = await renderApp({ services, api, signedInAs: TEST_EMAIL });
  expect(readStorage().photos).toMatchObject([{ localUri: null }]);

  await openTab('Last Added');

  await waitFor(() => expect(readStorage().photos[0].localUri).not.toBeNull());
});
