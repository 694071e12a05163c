import { buildLocation } from '@pinfold/test/builders';
import { DRAFT_POSITION, fillField, openDraftEditor, saveLocation } from '@pinfold/test/editor';
import { pressButton } from '@pinfold/test/render';
import { fireEventAsync, screen } from '@testing-library/react-native';

function openDraftNearKiosk() {
  const position = { ...DRAFT_POSITION, latitude: DRAFT_POSITION.latitude + 0.00005 };
  return openDraftEditor({ locations: [buildLocation({ name: 'Kiosk', ...position })] });
}

it('names a location within 10 m and its distance', async () => {
  await openDraftNearKiosk();

  expect(screen.getByRole('alert')).toHaveTextContent('Similar place exists · Kiosk, 6 m');
});

it('disappears when the pin moves away', async () => {
  await openDraftNearKiosk();

  await fireEventAsync(screen.getByLabelText('Pin'), 'dragEnd', { latitude: 46, longitude: 10 });

  expect(screen.queryByText('Similar place exists')).not.toBeOnTheScreen();
});

it('does not block Save', async () => {
  const { readStorage } = await openDraftNearKiosk();

  await saveLocation();

  expect(readStorage().locations).toHaveLength(2);
});

it('keeps the draft while the similar location is viewed', async () => {
  await openDraftNearKiosk();
  await fillField('Name', 'Harbour Café');

  await pressButton('View');
  await screen.findByRole('heading', { name: 'Kiosk' });
  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Harbour Café');
});
