import { DRAFT_POSITION, fillField, openDraftEditor, saveLocation } from '@pinfold/test/editor';
import { advanceTime, pressButton } from '@pinfold/test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

const FOUND_ADDRESS = 'Rua do Cais 14, Lisbon';
const RESPONSE_DELAY_MS = 5000;

async function startLookup(apiOverrides = {}) {
  const app = await openDraftEditor();
  const geocoderResults = [{ ...DRAFT_POSITION, title: 'Rua do Cais 14', subtitle: 'Lisbon' }];
  Object.assign(app.api, { geocoderResults, delayMs: RESPONSE_DELAY_MS }, apiOverrides);
  await pressButton('Find address');
  return app;
}

function waitForResponse() {
  return advanceTime(RESPONSE_DELAY_MS);
}

it('sends no request until Find address is pressed', async () => {
  const { api } = await openDraftEditor();

  await saveLocation();

  expect(api.requests).toEqual([]);
});

it('shows progress while the request is pending', async () => {
  await startLookup();

  expect(screen.getByLabelText('Finding the address')).toBeOnTheScreen();
});

it('fills an empty field with the nearest address', async () => {
  await startLookup();

  await waitForResponse();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(FOUND_ADDRESS);
});

it('keeps text that was typed before the response', async () => {
  await startLookup();
  await fillField('Address', 'By the river');

  await waitForResponse();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('By the river');
});

it('replaces typed text when the suggestion is accepted', async () => {
  await startLookup();
  await fillField('Address', 'By the river');
  await waitForResponse();

  await pressButton('Use');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue(FOUND_ADDRESS);
});

it('ignores a response for a position that the pin has left', async () => {
  await startLookup();
  await fireEventAsync(screen.getByLabelText('Pin'), 'dragEnd', { latitude: 1, longitude: 2 });

  await waitForResponse();

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('');
});

it('saves without waiting for the response', async () => {
  const { readStorage } = await startLookup();

  await saveLocation();

  expect(readStorage().locations).toMatchObject([{ address: null }]);
});

it.each([
  [{ geocoderResults: [] }, 'No address found here'],
  [{ isOffline: true }, 'Search needs a connection'],
  [{ forcedStatus: 503 }, 'Address search isn’t available'],
  [{ forcedStatus: 429 }, 'Address search isn’t available'],
])('explains the outcome of %j', async (apiOverrides, expectedTitle) => {
  await startLookup(apiOverrides);

  await waitForResponse();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
