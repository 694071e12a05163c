import {
  buildLocation,
  buildLocationInput,
  buildLocationWithCover,
  openTestCatalog,
} from '@pinfold/test/builders';
import {
  createLocation,
  deleteLocations,
  updateLocation,
  updateLocations,
} from './locationCommands';
import { selectLocations } from './selectors';

const COVER = { id: 'new-cover', width: 2048, height: 1536, byteSize: 1000 };

it('keeps a new location unchanged after a restart', () => {
  const { catalog, getStateAfterRestart } = openTestCatalog();

  const location = createLocation(
    catalog,
    buildLocationInput({ infoText: 'Best slice 🍕' }),
    'camera',
  );

  expect(selectLocations(getStateAfterRestart())).toEqual([location]);
});

it('keeps two locations of the same name', () => {
  const { catalog, getStateAfterRestart } = openTestCatalog();

  createLocation(catalog, buildLocationInput({ name: 'Parking' }), 'longPress');
  createLocation(catalog, buildLocationInput({ name: 'Parking' }), 'longPress');

  expect(getStateAfterRestart().locations.size).toBe(2);
});

it.each([
  [null, 'local'],
  ['account-id', 'pending'],
])('with accountId %p creates a location as %s', (accountId, expected) => {
  const { catalog } = openTestCatalog({ checkpoint: { accountId, cursor: 0 } });

  expect(createLocation(catalog, buildLocationInput(), 'longPress').syncState).toBe(expected);
});

it('marks an edited synced location as pending', () => {
  const location = buildLocation({ syncState: 'synced' });
  const { catalog } = openTestCatalog({ locations: [location] });

  updateLocation(catalog, location.id, { phone: '5550100' });

  expect(selectLocations(catalog.store.getState())).toMatchObject([
    { phone: '5550100', syncState: 'pending' },
  ]);
});

it('ignores an edit that changes no value', () => {
  const location = buildLocation({ syncState: 'synced' });
  const { catalog } = openTestCatalog({ locations: [location] });

  updateLocation(catalog, location.id, { name: location.name });

  expect(selectLocations(catalog.store.getState())).toEqual([location]);
});

it('advances updatedAt by 1 ms when the clock is behind it', () => {
  const location = buildLocation({ updatedAt: '2999-01-01T00:00:00.000Z' });
  const { catalog } = openTestCatalog({ locations: [location] });

  updateLocation(catalog, location.id, { name: 'Kiosk' });

  expect(selectLocations(catalog.store.getState())[0].updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

it('replaces the photo record together with the cover', () => {
  const { location, photo } = buildLocationWithCover();
  const { catalog, getStateAfterRestart } = openTestCatalog({
    locations: [location],
    photos: [photo],
  });

  updateLocation(catalog, location.id, { cover: COVER });

  expect([...getStateAfterRestart().photos.keys()]).toEqual([COVER.id]);
});

describe('with Undo', () => {
  beforeEach(() => jest.useFakeTimers());

  it('moves only the given locations', () => {
    const locations = [buildLocation(), buildLocation()];
    const { catalog } = openTestCatalog({ locations });

    updateLocations(catalog, [locations[0].id], { categoryId: 'target' });

    expect(selectLocations(catalog.store.getState())).toMatchObject([
      { categoryId: 'target' },
      { categoryId: null },
    ]);
  });

  it('refuses to edit a deleted location', () => {
    const location = buildLocation();
    const { catalog } = openTestCatalog({ locations: [location] });
    deleteLocations(catalog, [location.id]);

    expect(() => updateLocation(catalog, location.id, { name: 'Kiosk' })).toThrow(location.id);
  });
});

it('stores a new location in the replacement of a duplicate category', () => {
  const { catalog } = openTestCatalog();
  catalog.commit({ replacementCategoryIds: new Map([['duplicate-id', 'replacement-id']]) });

  const location = createLocation(
    catalog,
    buildLocationInput({ categoryId: 'duplicate-id' }),
    'longPress',
  );

  expect(location.categoryId).toBe('replacement-id');
});
