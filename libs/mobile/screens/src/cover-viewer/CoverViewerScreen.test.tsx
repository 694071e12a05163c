import { buildLocationWithCover } from '@pinfold/test/builders';
import { openTab, pressButton, renderApp } from '@pinfold/test/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

async function openViewer() {
  const { location, photo } = buildLocationWithCover();
  await renderApp({ locations: [location], photos: [photo] });
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await pressButton('View cover photo');
  const viewer = screen.getByRole('img', { name: 'Cover photo of Harbour Café' });
  return { photo, image: viewer.findByType(Image) };
}

it('shows the full-size file', async () => {
  const { photo, image } = await openViewer();

  expect(image.props.source.uri).toContain(`${photo.id}.jpg`);
});

it('returns to Detail on Close', async () => {
  await openViewer();

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

it('explains a file that fails to load', async () => {
  const { image } = await openViewer();

  fireEvent(image, 'error');

  expect(screen.getByText('This photo isn’t available')).toBeOnTheScreen();
});
