import {
  fillField,
  openDraftEditor,
  openPrefilledEditor,
  saveLocation,
} from '@pinfold/test/editor';
import { screen } from '@testing-library/react-native';

it('shows the coordinates as the placeholder without an address', async () => {
  await openDraftEditor();

  expect(screen.getByLabelText('Name')).toHaveProp('placeholder', 'Place at 45.500000, 10.250000');
});

it('shows the address as the placeholder', async () => {
  await openDraftEditor();

  await fillField('Address', 'Rua do Cais 14');

  expect(screen.getByLabelText('Name')).toHaveProp('placeholder', 'Rua do Cais 14');
});

it('saves the placeholder as the name when the field is blank', async () => {
  const { readStorage } = await openDraftEditor();

  await saveLocation();

  expect(readStorage().locations[0].name).toBe('Place at 45.500000, 10.250000');
});

it('shortens a prefilled name to 120 code points', async () => {
  await openPrefilledEditor({ name: '🍕'.repeat(200) });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(`${'🍕'.repeat(119)}…`);
});
