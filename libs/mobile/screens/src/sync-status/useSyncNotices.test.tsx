import { buildLocation } from '@pinfold/test/builders';
import { TEST_EMAIL } from '@pinfold/test/fake-api';
import { advanceTime, openTab, pressButton, pressInSheet, renderApp } from '@pinfold/test/render';
import { holdResponses } from '@pinfold/test/sync';
import { act, screen } from '@testing-library/react-native';

/** Returns the function that delivers the 409 of an edit of "Harbour Café". */
async function startConflictingWrite() {
  const locations = [buildLocation({ name: 'Harbour Café' }), buildLocation({ name: 'Cove' })];
  const { api, user } = await renderApp({ signedInAs: TEST_EMAIL, locations });
  const releaseResponses = holdResponses(api, ({ method }) => method === 'PUT');
  api.hasConcurrentWriter = true;
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await user.press(screen.getByText('Favourite'));
  await advanceTime(500);
  api.hasConcurrentWriter = false;
  return releaseResponses;
}

it('offers to view a new conflict copy', async () => {
  await act(await startConflictingWrite());

  await pressButton('View');

  expect(screen.getByRole('heading', { name: 'Harbour Café (conflict copy)' })).toBeOnTheScreen();
});

it('waits until Undo is no longer offered', async () => {
  const deliverConflict = await startConflictingWrite();
  await pressButton('Back');
  await pressButton(/Cove/);
  await pressButton('Delete place');
  await pressInSheet('Delete place');

  await act(deliverConflict);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  await advanceTime(5000);

  expect(screen.getByRole('alert')).toHaveTextContent(/Harbour Café \(conflict copy\)/);
});
