import { buildSharedLocation } from '@pinfold/test/builders';
import { buildShareMail, type MailLocation } from './shareMail';

function buildMail(...overrides: Partial<MailLocation>[]) {
  return buildShareMail(
    overrides.map((fields) => ({ ...buildSharedLocation(), coverUri: null, ...fields })),
    { linkOrigin: 'https://links.pinfold.example', coordinateFormat: 'decimal' },
  );
}

it('lays out every field of a location', () => {
  const { body, importLinks } = buildMail({
    address: 'Rua do Cais 14, Lisbon',
    infoText: 'Best slice 🍕',
    homepage: 'https://example.com',
    phone: '+351 21 000 0000',
    email: 'hello@example.com',
    coverUri: 'file:///photos/1.jpg',
  });

  expect(body).toBe(`Harbour Café
Rua do Cais 14, Lisbon
38.706300, -9.144700

Best slice 🍕

Website: https://example.com
Phone: +351 21 000 0000
E-mail: hello@example.com
Photo: Harbour Café.jpg

Get directions:
https://www.google.com/maps/dir/?api=1&destination=38.706300,-9.144700

Save it in Pinfold:
${importLinks[0].url}

------------------------

Sent with Pinfold, a private album of places.`);
});

it('leaves no gap for absent fields', () => {
  expect(buildMail({}).body).toMatch(/^Harbour Café\n38.706300, -9.144700\n\nGet directions:/);
});

it('does not repeat an address that is also the name', () => {
  expect(buildMail({ name: 'Pier 7', address: 'Pier 7' }).body).toMatch(/^Pier 7\n38/);
});

it('keeps an info text whole in the body when the link shortens it', () => {
  const infoText = '語'.repeat(5000);

  const { body, importLinks } = buildMail({ infoText });

  expect(importLinks[0].isInfoTextShortened).toBe(true);
  expect(body).toContain(infoText);
});

it('attaches each cover under a name of its own', () => {
  const { attachments } = buildMail(
    { name: 'Parking' },
    { name: 'Parking', coverUri: 'file:///1.jpg' },
    { name: 'Parking', coverUri: 'file:///2.jpg' },
  );

  expect(attachments).toEqual([
    { uri: 'file:///1.jpg', fileName: 'Parking.jpg' },
    { uri: 'file:///2.jpg', fileName: 'Parking 2.jpg' },
  ]);
});
