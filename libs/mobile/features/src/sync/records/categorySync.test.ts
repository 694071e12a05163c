import { openTwoDevices, syncInOrder } from '@pinfold/test/sync';
import { deleteCategory, endUndoOffer, updateCategories } from '../../catalog';

const WEEK_MS = 7 * 86_400_000;

jest.useFakeTimers();

async function shareCategory() {
  const devices = await openTwoDevices();
  const { id } = devices.phone.addCategory('Cafés');
  devices.phone.addLocation({ categoryId: id });
  await syncInOrder(devices.phone, devices.tablet);
  return { ...devices, id };
}

function deleteWithoutUndo({ catalog }, id) {
  deleteCategory(catalog, id);
  endUndoOffer(catalog);
}

it('joins "France" and "france" from two devices into one category with two locations', async () => {
  const { phone, tablet } = await openTwoDevices();
  const categoryId = phone.addCategory('France').id;
  phone.addLocation({ categoryId });
  tablet.addLocation({ categoryId: tablet.addCategory('france').id });

  await syncInOrder(phone, tablet, phone);

  expect(tablet.getCategoryNames()).toEqual(['France']);
  expect(phone.getLocations()).toMatchObject([{ categoryId }, { categoryId }]);
});

it('moves defaultCategoryId from a dropped duplicate to the remaining category', async () => {
  const { phone, tablet } = await openTwoDevices();
  const { id } = phone.addCategory('France');
  tablet.settings.updateValues({ defaultCategoryId: tablet.addCategory('france').id });

  await syncInOrder(phone, tablet);

  expect(tablet.settings.store.getState().defaultCategoryId).toBe(id);
});

it('saves a draft that names a dropped duplicate in the remaining category', async () => {
  const { phone, tablet } = await openTwoDevices();
  const remaining = phone.addCategory('France');
  const dropped = tablet.addCategory('france');

  await syncInOrder(phone, tablet);

  expect(tablet.addLocation({ categoryId: dropped.id }).categoryId).toBe(remaining.id);
});

it('keeps a category deleted, and its locations, when a device syncs weeks later', async () => {
  const { phone, tablet, id } = await shareCategory();
  deleteWithoutUndo(phone, id);
  await syncInOrder(phone);
  jest.setSystemTime(Date.now() + 3 * WEEK_MS);
  updateCategories(tablet.catalog, [id], { isVisibleOnMap: false });

  await syncInOrder(tablet, phone);

  expect([phone.getCategories(), tablet.getCategories()]).toEqual([[], []]);
  expect(tablet.getLocations()).toHaveLength(1);
});

it('pushes a deletion again after a later edit on another device', async () => {
  const { phone, tablet, id } = await shareCategory();
  deleteWithoutUndo(phone, id);
  jest.setSystemTime(Date.now() + WEEK_MS);
  updateCategories(tablet.catalog, [id], { name: 'Coffee' });
  jest.setSystemTime(Date.now() - WEEK_MS);

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.getCategories()).toEqual([]);
});

it('merges edits of different fields', async () => {
  const { phone, tablet, id } = await shareCategory();
  updateCategories(phone.catalog, [id], { name: 'Coffee' });
  updateCategories(tablet.catalog, [id], { iconKey: 'coffee' });

  await syncInOrder(tablet, phone, tablet);

  expect(tablet.getCategories()).toMatchObject([{ name: 'Coffee', iconKey: 'coffee' }]);
});

it.each([
  ['phone', 'tablet'],
  ['tablet', 'phone'],
])('keeps the later edit of one field when the %s syncs before the %s', async (first, second) => {
  const devices = await shareCategory();
  updateCategories(devices.phone.catalog, [devices.id], { name: 'Earlier' });
  jest.setSystemTime(Date.now() + 1000);
  updateCategories(devices.tablet.catalog, [devices.id], { name: 'Later' });

  await syncInOrder(devices[first], devices[second], devices[first]);

  expect(devices[first].getCategoryNames()).toEqual(['Later']);
});

it.each([
  [['Parks'], 'Parks 2'],
  [['Parks', 'parks 2'], 'Parks 3'],
  [['P'.repeat(40)], `${'P'.repeat(37)}… 2`],
])('numbers a rename that collides with %j as "%s"', async (takenNames, expectedName) => {
  const { phone, tablet, serverAccount, id } = await shareCategory();
  takenNames.forEach((name) => tablet.addCategory(name));
  updateCategories(phone.catalog, [id], { name: takenNames[0] });

  await syncInOrder(tablet, phone);

  expect(serverAccount.categories.get(id).name).toBe(expectedName);
});

it('lets a new category take the name of a deleted one', async () => {
  const { phone, tablet, id } = await shareCategory();
  deleteWithoutUndo(phone, id);
  const newCategory = phone.addCategory('Cafés');

  await syncInOrder(phone, tablet);

  expect(tablet.getCategories()).toMatchObject([{ id: newCategory.id, name: 'Cafés' }]);
});

it('lets a rename take the name that another pending rename releases', async () => {
  const { phone, tablet, id } = await shareCategory();
  const parks = phone.addCategory('Parks');
  await syncInOrder(phone);
  updateCategories(phone.catalog, [parks.id], { name: 'Gardens' });
  updateCategories(phone.catalog, [id], { name: 'Parks' });

  await syncInOrder(phone, tablet);

  expect(tablet.getCategoryNames()).toEqual(['Gardens', 'Parks']);
});

it('holds a new category and its locations while the holder of its name is pending', async () => {
  const { phone, id } = await shareCategory();
  updateCategories(phone.catalog, [id], { name: 'Coffee' });
  const categoryId = phone.addCategory('Cafés').id;
  const location = phone.addLocation({ categoryId });
  phone.api.intercept = ({ path }, forward) => (path.endsWith(id) ? { status: 400 } : forward());

  await syncInOrder(phone);

  expect(phone.getLocation(location.id)).toMatchObject({ categoryId, baseRevision: null });
});
