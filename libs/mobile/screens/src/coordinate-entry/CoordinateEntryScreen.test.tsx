import { pressButton, pressInSheet, renderApp, type RenderAppOptions } from '@pinfold/test/render';
import { fireEvent, screen } from '@testing-library/react-native';

async function openCoordinateEntry(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Add a place');
  await pressInSheet(/Enter coordinates/);
  const latitude = await screen.findByLabelText('Latitude');
  return { ...app, latitude, longitude: screen.getByLabelText('Longitude') };
}

async function typeCoordinates(latitudeText: string, longitudeText: string) {
  const app = await openCoordinateEntry();
  await app.user.type(app.latitude, latitudeText);
  await app.user.type(app.longitude, longitudeText);
  return app;
}

it('disables Save and says why when latitude exceeds 90', async () => {
  await typeCoordinates('91', '10');

  expect(screen.getByRole('alert')).toHaveTextContent('Latitude must be between −90 and 90');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('shows the pin at valid coordinates', async () => {
  await typeCoordinates(`51° 28'`, `-0° 18'`);

  expect(screen.getByLabelText('Pin')).toHaveProp('coordinates', {
    latitude: 51.466667,
    longitude: -0.3,
  });
});

it('removes the pin when a coordinate becomes invalid', async () => {
  await typeCoordinates('45.5', '182');

  expect(screen.queryByLabelText('Pin')).not.toBeOnTheScreen();
});

it('saves through the editor with the source coordinates', async () => {
  const { readStorage } = await typeCoordinates('45.5', '10');

  await pressButton('Save');
  await screen.findByLabelText('Name');
  await pressButton('Save');

  expect(readStorage().locations).toMatchObject([
    { latitude: 45.5, longitude: 10, source: 'coordinates' },
  ]);
});

it('converts the typed values when the format changes', async () => {
  const { user, latitude } = await typeCoordinates('-45.5', '10');

  await user.press(screen.getByRole('radio', { name: 'Deg, min, sec' }));

  expect(latitude).toHaveDisplayValue(`45°30'0"S`);
});

it('starts in the format of the settings', async () => {
  await openCoordinateEntry({ settings: { coordinateFormat: 'dms' } });

  expect(screen.getByRole('radio', { name: 'Deg, min, sec' })).toBeChecked();
});

it('fills both fields from a link pasted into one', async () => {
  const { latitude, longitude } = await openCoordinateEntry();

  fireEvent.changeText(longitude, 'https://maps.apple.com/?ll=41.88266,-87.62331');

  expect(latitude).toHaveDisplayValue('41.882660');
  expect(longitude).toHaveDisplayValue('-87.623310');
});

it('fills both fields from a pair typed into one', async () => {
  const { user, latitude, longitude } = await openCoordinateEntry();

  await user.type(latitude, '38.5, -9.25');

  expect(longitude).toHaveDisplayValue('-9.250000');
});

it('fills both fields from the clipboard', async () => {
  const { services, latitude, longitude } = await openCoordinateEntry();
  services.clipboard.writeText('19.35S 23.42E');

  await pressButton('Paste coordinates or a map link');

  expect(latitude).toHaveDisplayValue('-19.350000');
  expect(longitude).toHaveDisplayValue('23.420000');
});

it.each([
  ['https://maps.app.goo.gl/Example', /copy the full link/],
  ['', /nothing to paste/],
])('explains the clipboard text %j and keeps the fields', async (text, expectedMessage) => {
  const { services, latitude } = await typeCoordinates('45.5', '10');
  services.clipboard.writeText(text);

  await pressButton('Paste coordinates or a map link');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(latitude).toHaveDisplayValue('45.5');
});
