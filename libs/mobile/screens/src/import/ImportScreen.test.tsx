import { buildCategory, buildLocation, encodeTestPayload } from '@pinfold/test/builders';
import { createFakeLinks, createFakeServices } from '@pinfold/test/fakes';
import { openTab, pressButton, renderApp, type RenderAppOptions } from '@pinfold/test/render';
import { act, fireEvent, screen } from '@testing-library/react-native';

function buildLink(payload = {}) {
  return `https://links.pinfold.example/import#${encodeTestPayload(payload)}`;
}

async function openLink(url: string, options?: RenderAppOptions) {
  const app = await renderApp(options);
  await act(async () => app.services.links.emitUrl(url));
  return app;
}

describe('opening', () => {
  it('shows the link that launched the app', async () => {
    await renderApp({ services: { ...createFakeServices(), links: createFakeLinks(buildLink()) } });

    expect(await screen.findByRole('heading', { name: 'Harbour Café' })).toBeOnTheScreen();
  });

  it('shows a pinfold: link that arrives while the app runs', async () => {
    await openLink(`pinfold://import#${encodeTestPayload({ infoText: 'Best slice 🍕' })}`);

    expect(screen.getByText('Best slice 🍕')).toBeOnTheScreen();
  });

  it('shows a link that arrives twice only once', async () => {
    const { services } = await openLink(buildLink());
    await act(async () => services.links.emitUrl(buildLink()));

    await pressButton('Cancel');

    expect(screen.queryByText('Shared place')).not.toBeOnTheScreen();
  });

  it('ignores the link in a recommendation', async () => {
    await openLink('https://links.pinfold.example/import');

    expect(screen.queryByText('Shared place')).not.toBeOnTheScreen();
  });

  it('keeps the draft of an open editor', async () => {
    const { user, services } = await renderApp({ locations: [buildLocation({ name: 'Kiosk' })] });
    await openTab('Last Added');
    await pressButton(/Kiosk/);
    await pressButton('Edit');
    await user.type(screen.getByLabelText('Name'), ' 2');

    await act(async () => services.links.emitUrl(buildLink()));
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kiosk 2');
  });

  it('warns of a similar location', async () => {
    await openLink(buildLink(), { locations: [buildLocation({ name: 'Kiosk' })] });

    expect(screen.getByRole('alert')).toHaveTextContent(/Similar place exists/);
  });

  it('says that a truncated link cannot be read', async () => {
    await openLink(buildLink().slice(0, -5));

    expect(screen.getByRole('heading', { name: "This link can't be read" })).toBeOnTheScreen();
  });

  it('suggests updating for a link of a newer version', async () => {
    await openLink(buildLink({ version: 2 }));

    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores every shared field with the source import', async () => {
    const fields = {
      name: 'Pier 7',
      address: 'Rua do Cais 14',
      homepage: 'https://example.com',
      phone: '+351 21 000 0000',
      email: 'hello@example.com',
      infoText: 'Best slice 🍕',
    };
    const { readStorage } = await openLink(buildLink({ ...fields, lat: 1.5, lng: 2.5 }));

    await pressButton('Save');

    expect(readStorage().locations).toMatchObject([
      { ...fields, latitude: 1.5, longitude: 2.5, source: 'import' },
    ]);
  });

  it('leads to Detail', async () => {
    await openLink(buildLink());

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Delete place' })).toBeOnTheScreen();
  });

  it('stores one location after a double tap', async () => {
    const { readStorage } = await openLink(buildLink());
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStorage().locations).toHaveLength(1);
  });

  it('stores nothing on Cancel', async () => {
    const { user, readStorage } = await openLink(buildLink({ categoryName: 'Cafés' }));
    await user.press(screen.getByRole('radio', { name: /Cafés/ }));

    await pressButton('Cancel');

    expect(readStorage()).toMatchObject({ locations: [], categories: [] });
  });

  it('keeps the preview after a failed write', async () => {
    const { services } = await openLink(buildLink());
    services.keyValueStore.failWritesAfter(0);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save/);
  });
});

describe('category', () => {
  it('preselects the one with the same name in any case', async () => {
    await openLink(buildLink({ categoryName: 'CAFÉS' }), {
      categories: [buildCategory({ name: 'Cafés' })],
    });

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Cafés');
  });

  it('creates the proposed one when it is chosen', async () => {
    const { user, readStorage } = await openLink(buildLink({ categoryName: 'Trip: Kyoto' }));

    await user.press(screen.getByRole('radio', { name: /Trip: Kyoto/ }));
    await pressButton('Save');

    const { categories, locations } = readStorage();
    expect(categories).toMatchObject([{ id: locations[0].categoryId, name: 'Trip: Kyoto' }]);
  });

  it('uses the default one unless the proposal is chosen', async () => {
    const category = buildCategory({ name: 'Inbox' });
    const { readStorage } = await openLink(buildLink({ categoryName: 'Cafés' }), {
      categories: [category],
      settings: { defaultCategoryId: category.id },
    });

    await pressButton('Save');

    expect(readStorage()).toMatchObject({
      categories: [category],
      locations: [{ categoryId: category.id }],
    });
  });

  it('uses another one that the user chooses', async () => {
    const categories = [buildCategory({ name: 'Cafés' }), buildCategory({ name: 'Dinner' })];
    const { user, readStorage } = await openLink(buildLink({ categoryName: 'Cafés' }), {
      categories,
    });

    await user.press(screen.getByRole('radio', { name: 'Dinner' }));
    await pressButton('Save');

    expect(readStorage().locations).toMatchObject([{ categoryId: categories[1].id }]);
  });
});
