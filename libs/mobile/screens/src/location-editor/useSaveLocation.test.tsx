import { updateLocation } from '@pinfold/features/catalog';
import { buildLocation } from '@pinfold/test/builders';
import { fillField, openStoredEditor, saveLocation } from '@pinfold/test/editor';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { flushPromises, openSignedInDevice } from '@pinfold/test/sync';
import { act, screen } from '@testing-library/react-native';

/** Opens the editor, and then syncs another device's change of the phone number. */
async function openEditorWithRemoteEdit() {
  const location = buildLocation();
  const app = await openStoredEditor({ locations: [location], signedInAs: TEST_EMAIL });
  await act(async () => {
    const tablet = await openSignedInDevice({ server: app.api.server });
    updateLocation(tablet.catalog, location.id, { phone: '5550199' });
    await tablet.sync.syncNow();
    tablet.close();
    app.services.lifecycle.emitForeground();
    await flushPromises();
  });
  return app;
}

it('merges with a synced change of another field', async () => {
  const { readStorage } = await openEditorWithRemoteEdit();

  await fillField('Name', 'Kiosk');
  await saveLocation();

  expect(readStorage().locations).toMatchObject([{ name: 'Kiosk', phone: '5550199' }]);
});

it('opens and explains the conflict copy after a synced change of the same field', async () => {
  await openEditorWithRemoteEdit();

  await fillField('Phone', '5550100');
  await saveLocation();

  expect(screen.getByRole('heading', { name: 'Harbour Café (conflict copy)' })).toBeOnTheScreen();
  expect(screen.getByText(/your version was saved as a copy/)).toBeOnTheScreen();
});
