import { buildCategory, buildLocation } from '@pinfold/test/builders';
import {
  DRAFT_POSITION,
  fillField,
  openAddMenu,
  openDraftEditor,
  openStoredEditor,
  saveLocation,
} from '@pinfold/test/editor';
import { pressAndroidBackButton, pressButton, pressInSheet } from '@pinfold/test/render';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

describe('a new location', () => {
  it('is saved with every field', async () => {
    const { user, readStorage } = await openDraftEditor();
    await fillField('Name', 'Harbour Café');
    await fillField('Address', 'Rua do Cais 14');
    await fillField('Notes', 'Best slice 🍕');
    await fillField('Website', 'example.com/кафе');
    await fillField('Phone', '+351 21 000 0000');
    await fillField('E-mail', 'hello@example.com');
    await user.press(screen.getByRole('switch', { name: 'Favourite' }));

    await saveLocation();

    expect(readStorage().locations).toMatchObject([
      {
        ...DRAFT_POSITION,
        name: 'Harbour Café',
        address: 'Rua do Cais 14',
        infoText: 'Best slice 🍕',
        homepage: 'https://example.com/кафе',
        phone: '+351 21 000 0000',
        email: 'hello@example.com',
        isFavorite: true,
        source: 'longPress',
      },
    ]);
  });

  it('is saved in a category with two presses', async () => {
    const category = buildCategory({ name: 'Cafés' });
    const { user, readStorage } = await openDraftEditor({ categories: [category] });

    await user.press(screen.getByRole('radio', { name: 'Cafés' }));
    await saveLocation();

    expect(readStorage().locations[0].categoryId).toBe(category.id);
  });

  it('starts in the default category', async () => {
    const category = buildCategory({ name: 'Cafés' });

    await openDraftEditor({ categories: [category], settings: { defaultCategoryId: category.id } });

    expect(screen.getByRole('radio', { name: 'Cafés' })).toBeChecked();
  });

  it('ignores a default category that was deleted', async () => {
    const { readStorage } = await openDraftEditor({ settings: { defaultCategoryId: 'deleted' } });

    await saveLocation();

    expect(readStorage().locations[0].categoryId).toBeNull();
  });

  it('is saved once on a double tap', async () => {
    const { readStorage } = await openDraftEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStorage().locations).toHaveLength(1);
  });

  it('gives one haptic impact when saved', async () => {
    const { services } = await openDraftEditor();
    services.haptics.impactCount = 0;

    await saveLocation();

    expect(services.haptics.impactCount).toBe(1);
  });

  it('leads back from Detail to the map', async () => {
    await openDraftEditor();
    await saveLocation();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  });

  it('leads back from Detail past Address Search', async () => {
    const { api } = await openAddMenu();
    api.geocoderResults = [{ ...DRAFT_POSITION, title: 'Navy Pier', subtitle: 'Chicago' }];
    await pressInSheet(/Search address/);
    await fillField('Address or landmark', 'navy');
    await pressButton(/Navy Pier/);
    await saveLocation();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Add a place' })).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', () => pressButton('Cancel')],
    ['the Android back button', pressAndroidBackButton],
  ])('asks before %s discards it, even without edits', async (_name, leaveEditor) => {
    await openDraftEditor();

    await leaveEditor();

    expect(await screen.findByText('Discard this place?')).toBeOnTheScreen();
  });

  it('keeps its text after Keep editing', async () => {
    await openDraftEditor();
    await fillField('Name', 'Kiosk');

    await pressButton('Cancel');
    await pressInSheet('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kiosk');
  });

  it('is not stored after Discard', async () => {
    const { readStorage } = await openDraftEditor();

    await pressButton('Cancel');
    await pressInSheet('Discard');

    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
    expect(readStorage().locations).toEqual([]);
  });
});

describe('a failed write', () => {
  async function failSave() {
    const app = await openDraftEditor();
    await fillField('Name', 'Kiosk');
    app.services.keyValueStore.failWritesAfter(0);
    await pressButton('Save');
    return app;
  }

  it('shows an error and keeps the draft', async () => {
    await failSave();

    expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kiosk');
  });

  it('can be retried', async () => {
    const { services, readStorage } = await failSave();
    services.keyValueStore.failWritesAfter(Infinity);

    await saveLocation();

    expect(readStorage().locations).toMatchObject([{ name: 'Kiosk' }]);
  });
});

describe('a stored location', () => {
  it('keeps its id and source when edited', async () => {
    const location = buildLocation({ source: 'import' });
    const { readStorage } = await openStoredEditor({ locations: [location] });

    await fillField('Phone', '5550100');
    await saveLocation();

    expect(readStorage().locations).toMatchObject([
      { id: location.id, source: 'import', phone: '5550100' },
    ]);
  });

  it('updates a default name when its pin moves', async () => {
    const { readStorage } = await openDraftEditor();
    await saveLocation();
    await pressButton('Edit');

    await fireEventAsync(screen.getByLabelText('Pin'), 'dragEnd', { latitude: 46, longitude: 11 });
    await saveLocation();

    expect(readStorage().locations).toMatchObject([{ name: 'Place at 46.000000, 11.000000' }]);
  });

  it('closes without a question when unchanged', async () => {
    await openStoredEditor({ locations: [buildLocation()] });

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  });

  it('asks before discarding a change', async () => {
    await openStoredEditor({ locations: [buildLocation()] });
    await fillField('Notes', 'Closed on Mondays');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
