import { buildLocation } from '@pinfold/test/builders';
import { fillField, openDraftEditor, openStoredEditor, saveLocation } from '@pinfold/test/editor';
import { pressButton, pressInSheet } from '@pinfold/test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

const NEW_POSITION = { latitude: -33.85, longitude: 151.21 };

it.each([
  ['a drag of the pin', 'Pin', 'dragEnd'],
  ['a press on the map', 'Position on the map', 'press'],
])('saves the position after %s', async (_gesture, label, eventName) => {
  const { readStorage } = await openDraftEditor();

  await fireEventAsync(screen.getByLabelText(label), eventName, NEW_POSITION);
  await saveLocation();

  expect(readStorage().locations).toMatchObject([NEW_POSITION]);
});

it('saves typed coordinates', async () => {
  const { readStorage } = await openDraftEditor();

  await pressButton(/Edit coordinates/);
  await fillField('Latitude', '-33.85');
  await fillField('Longitude', '151.21');
  await pressInSheet('Move the pin');
  await saveLocation();

  expect(readStorage().locations).toMatchObject([NEW_POSITION]);
});

it('shows the coordinates in the selected format', async () => {
  await openDraftEditor({ settings: { coordinateFormat: 'dms' } });

  expect(screen.getByText(`45°30'0"N, 10°15'0"E`)).toBeOnTheScreen();
});

it('counts a moved pin as an unsaved change', async () => {
  await openStoredEditor({ locations: [buildLocation()] });
  await fireEventAsync(screen.getByLabelText('Pin'), 'dragEnd', NEW_POSITION);

  await pressButton('Cancel');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('does not report a stored location as similar to itself', async () => {
  await openStoredEditor({ locations: [buildLocation()] });

  expect(screen.queryByText('Similar place exists')).not.toBeOnTheScreen();
});
