import { buildLocation, buildLocationWithCover } from '@pinfold/test/builders';
import {
  findSheet,
  openTab,
  pressButton,
  pressInSheet,
  renderApp,
  type RenderAppOptions,
} from '@pinfold/test/render';
import { screen } from '@testing-library/react-native';

async function shareFromDetail(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await pressButton('Share');
  return { ...app, drafts: app.services.mailComposer.drafts, sheet: await findSheet() };
}

async function shareSelection(locationCount: number) {
  const { services } = await renderApp({
    locations: Array.from({ length: locationCount }, () => buildLocation({ name: 'Parking' })),
  });
  await openTab('Last Added');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Share');
  return { drafts: services.mailComposer.drafts, sheet: await findSheet() };
}

function buildCoverRecords(photoOverrides = {}) {
  const { location, photo } = buildLocationWithCover();
  return { locations: [location], photos: [{ ...photo, ...photoOverrides }] };
}

it('opens the composer with the location and its cover', async () => {
  const records = buildCoverRecords();
  const { drafts, services } = await shareFromDetail(records);

  await pressInSheet('Write e-mail');

  expect(drafts).toEqual([
    {
      subject: 'Harbour Café',
      body: expect.stringContaining('https://links.pinfold.example/import#'),
      attachments: [
        {
          uri: services.photoFiles.getUri(records.photos[0].localUri),
          fileName: 'Harbour Café.jpg',
        },
      ],
    },
  ]);
});

it('previews the count and size of the covers', async () => {
  const { sheet } = await shareFromDetail(buildCoverRecords({ byteSize: 640_000 }));

  expect(sheet.getByText('1 photo, 640 KB')).toBeOnTheScreen();
});

it('offers to send without covers past 18 MB', async () => {
  const { drafts } = await shareFromDetail(buildCoverRecords({ byteSize: 19_000_000 }));

  await pressInSheet('Write e-mail without photos');

  expect(drafts).toMatchObject([{ attachments: [] }]);
});

it('says that a cover is not downloaded', async () => {
  const { sheet } = await shareFromDetail(buildCoverRecords({ localUri: null }));

  expect(sheet.getByRole('alert')).toHaveTextContent(/1 photo isn’t on this device yet/);
});

it('says that the link shortens a long info text', async () => {
  const { sheet } = await shareFromDetail({
    locations: [buildLocation({ infoText: '語'.repeat(5000) })],
  });

  expect(sheet.getByRole('alert')).toHaveTextContent(/1 long note is shortened/);
});

it('reports a composer that fails to open', async () => {
  const { services } = await shareFromDetail({ locations: [buildLocation()] });
  services.mailComposer.composeMail = () => Promise.reject(new Error('no handler'));

  await pressInSheet('Write e-mail');

  expect(await screen.findByText(/Couldn’t open your mail app/)).toBeOnTheScreen();
});

it('puts 50 selected locations into one mail', async () => {
  const { drafts } = await shareSelection(50);

  await pressInSheet('Write e-mail');

  expect(drafts[0].body.match(/\/import#/g)).toHaveLength(50);
});

it('ends the selection after sharing', async () => {
  await shareSelection(2);

  await pressInSheet('Write e-mail');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('states the limit instead of sharing 51 locations', async () => {
  const { sheet } = await shareSelection(51);

  expect(sheet.getByText(/up to 50 places, and you selected 51/)).toBeOnTheScreen();
  expect(sheet.queryByRole('button', { name: /Write e-mail/ })).not.toBeOnTheScreen();
});
