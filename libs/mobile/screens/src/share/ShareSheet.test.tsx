import { buildLocation, buildLocationWithCover } from '@pinfold/test/builders';
import { createFakeApi, TEST_EMAIL } from '@pinfold/test/fake-api';
import { createFakeServices } from '@pinfold/test/fakes';
import {
  findSheet,
  openTab,
  pressButton,
  pressInSheet,
  renderApp,
  type RenderAppOptions,
} from '@pinfold/test/render';
import { openDevice } from '@pinfold/test/sync';
import { screen } from '@testing-library/react-native';

async function shareFromDetail(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await pressButton('Share');
  return { ...app, drafts: app.services.mailComposer.drafts, sheet: await findSheet() };
}

async function shareAllLocations(options: RenderAppOptions) {
  const { services } = await renderApp(options);
  await openTab('Last Added');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Share');
  return { drafts: services.mailComposer.drafts, sheet: await findSheet() };
}

function buildLocations(count: number) {
  return Array.from({ length: count }, () => buildLocation());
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

it('downloads and attaches covers that no row shows', async () => {
  const tablet = await openDevice();
  for (let index = 0; index < 40; index += 1) {
    tablet.addLocation({ cover: await tablet.createCover() });
  }
  await tablet.signIn();
  const services = createFakeServices();
  services.network.setState({ isMetered: true });
  const api = createFakeApi({ server: tablet.server });

  const { sheet } = await shareAllLocations({ services, api, signedInAs: TEST_EMAIL });

  expect(await sheet.findByText(/^40 photos,/)).toBeOnTheScreen();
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
  const { drafts } = await shareAllLocations({ locations: buildLocations(50) });

  await pressInSheet('Write e-mail');

  expect(drafts[0].body.match(/\/import#/g)).toHaveLength(50);
});

it('ends the selection after sharing', async () => {
  await shareAllLocations({ locations: buildLocations(2) });

  await pressInSheet('Write e-mail');

  expect(await screen.findByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('states the limit instead of sharing 51 locations', async () => {
  const { sheet } = await shareAllLocations({ locations: buildLocations(51) });

  expect(sheet.getByText(/up to 50 places, and you selected 51/)).toBeOnTheScreen();
  expect(sheet.queryByRole('button', { name: /Write e-mail/ })).not.toBeOnTheScreen();
});
