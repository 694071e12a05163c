import { buildCategory, buildLocation, buildLocationCreatedAt } from '@pinfold/test/builders';
import { advanceTime, openTab, renderApp } from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function openLastAdded(records = {}) {
  await renderApp(records);
  await openTab('Last Added');
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-08T23:50')));

it('explains an empty list', async () => {
  await openLastAdded();

  expect(screen.getByText('The places you save appear here, newest first.')).toBeOnTheScreen();
});

it('has a heading for each day, newest first', async () => {
  await openLastAdded({
    locations: ['2027-01-02T10:00', '2027-01-08T10:00', '2027-01-07T10:00'].map(
      buildLocationCreatedAt,
    ),
  });

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Last Added',
    'Today',
    'Yesterday',
    'Sat 2 January',
  ]);
});

it('renames Today to Yesterday at midnight', async () => {
  await openLastAdded({ locations: [buildLocationCreatedAt('2027-01-08T10:00')] });

  await advanceTime(11 * 60_000);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('lists a location whose category is hidden on the map', async () => {
  const category = buildCategory({ isVisibleOnMap: false });

  await openLastAdded({
    categories: [category],
    locations: [buildLocation({ name: 'Kiosk', categoryId: category.id })],
  });

  expect(screen.getByRole('button', { name: /Kiosk/ })).toBeOnTheScreen();
});

it('mounts only a few of 2,000 rows', async () => {
  await openLastAdded({
    locations: Array.from({ length: 2000 }, () => buildLocation({ name: 'Kiosk' })),
  });

  expect(screen.getAllByText('Kiosk').length).toBeLessThan(40);
});
