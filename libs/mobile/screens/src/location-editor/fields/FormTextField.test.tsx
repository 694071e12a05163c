import { fillField, openDraftEditor, openPrefilledEditor } from '@pinfold/test/editor';
import { pressButton } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

const INVALID_PHONE = '+1 312 555 0100 ext. 12';

it('shows the error of prefilled text at once', async () => {
  await openPrefilledEditor({ phone: INVALID_PHONE });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Leave out the extension/);
});

it('clears the error of prefilled text as soon as it is corrected', async () => {
  await openPrefilledEditor({ phone: INVALID_PHONE });

  await fillField('Phone', '+1 312 555 0100');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('shows no error during the first entry into a field', async () => {
  await openDraftEditor();

  await fillField('E-mail', 'hello@');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('shows the error when the field loses focus', async () => {
  const { user } = await openDraftEditor();

  await user.paste(screen.getByLabelText('E-mail'), 'hello@');

  expect(await screen.findByRole('alert')).toHaveTextContent(/name@example.com/);
});

it('answers Save with the error, and stores nothing', async () => {
  const { readStorage } = await openDraftEditor();
  await fillField('Website', 'ftp://example.com');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/starts with http/);
  expect(readStorage().locations).toEqual([]);
});
