import { buildSharedLocation } from '@pinfold/test/builders';
import fc from 'fast-check';
import { MAX_LENGTHS } from '../fields';
import { cleanMultilineText, cleanSingleLineText } from '../text';
import {
  buildImportLink,
  getImportFragment,
  MAX_LINK_LENGTH,
  parseImportFragment,
} from './importLink';

const ORIGIN = 'https://links.pinfold.example';
const PARAMETERS = { seed: 1, numRuns: 200 };
const UNREADABLE = { ok: false, errorCode: 'unreadable' };

// Links like this one are in people's mailboxes. Every later release must read it.
const VERSION_1_FRAGMENT =
  'eyJ2ZXJzaW9uIjoxLCJuYW1lIjoiSGFyYm91ciBDYWbDqSIsImxhdCI6MzguNzA2MywibG5nIjotOS4xNDQ3LCJhZGRyZXNzIjoiUnVhIGRvIENhaXMgMTQsIExpc2JvbiIsImhvbWVwYWdlIjoiaHR0cHM6Ly9leGFtcGxlLmNvbS_QutCw0YTQtSIsInBob25lIjoiKzM1MSAyMSAwMDAgMDAwMCIsImVtYWlsIjoiaGVsbG9AZXhhbXBsZS5jb20iLCJpbmZvVGV4dCI6IkJlc3Qgc2xpY2Ug8J-NlVxu16nXnNeV150iLCJjYXRlZ29yeU5hbWUiOiJUcmlwOiBLeW90byJ9';
const VERSION_1_LINK = `${ORIGIN}/import#${VERSION_1_FRAGMENT}`;
const VERSION_1_LOCATION = {
  name: 'Harbour Café',
  latitude: 38.7063,
  longitude: -9.1447,
  address: 'Rua do Cais 14, Lisbon',
  homepage: 'https://example.com/кафе',
  phone: '+351 21 000 0000',
  email: 'hello@example.com',
  infoText: 'Best slice 🍕\nשלום',
  categoryName: 'Trip: Kyoto',
};

function openLink(url: string) {
  return parseImportFragment(getImportFragment(url) ?? '');
}

function createTextArbitrary(maxLength: number, cleanText = cleanSingleLineText) {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'a "\\\n🍕שم\u200F\u0001'),
  );
  return fc.string({ unit, maxLength, size: 'max' }).map(cleanText).filter(Boolean);
}

function createLocationArbitrary(maxInfoTextLength: number) {
  return fc
    .record({
      name: createTextArbitrary(MAX_LENGTHS.locationName),
      latitude: fc.integer({ min: -90e6, max: 90e6 }).map((microdegrees) => microdegrees / 1e6),
      address: fc.option(createTextArbitrary(100)),
      infoText: fc.option(createTextArbitrary(maxInfoTextLength, cleanMultilineText)),
      categoryName: fc.option(createTextArbitrary(MAX_LENGTHS.categoryName)),
    })
    .map((fields) => ({ ...VERSION_1_LOCATION, ...fields }));
}

it('reads a version 1 link', () => {
  expect(openLink(VERSION_1_LINK)).toEqual({ ok: true, location: VERSION_1_LOCATION });
});

it('writes a version 1 link', () => {
  expect(buildImportLink(ORIGIN, VERSION_1_LOCATION).url).toBe(VERSION_1_LINK);
});

it('round-trips any location that fits', () => {
  fc.assert(
    fc.property(createLocationArbitrary(600), (location) => {
      expect(openLink(buildImportLink(ORIGIN, location).url)).toEqual({ ok: true, location });
    }),
    PARAMETERS,
  );
});

it('keeps the start of any long info text in a link within the limit', () => {
  fc.assert(
    fc.property(createLocationArbitrary(MAX_LENGTHS.infoText), (location) => {
      const { url } = buildImportLink(ORIGIN, location);
      const result = openLink(url);
      const keptText = (result.ok && result.location.infoText?.replace(/…$/, '')) || '';

      return (
        result.ok && url.length <= MAX_LINK_LENGTH && (location.infoText ?? '').startsWith(keptText)
      );
    }),
    { ...PARAMETERS, numRuns: 40 },
  );
});

it('keeps an ASCII info text of the maximum length whole', () => {
  const location = buildSharedLocation({ infoText: 'a'.repeat(MAX_LENGTHS.infoText) });

  expect(openLink(buildImportLink(ORIGIN, location).url)).toEqual({ ok: true, location });
});

it('shortens an info text no more than needed', () => {
  const link = buildImportLink(ORIGIN, buildSharedLocation({ infoText: '🍕'.repeat(5000) }));

  expect(link.isInfoTextShortened).toBe(true);
  expect(link.url.length).toBeGreaterThan(MAX_LINK_LENGTH - 6);
});

it('omits a homepage that cannot fit', () => {
  const homepage = `https://example.com/${'🍕'.repeat(1980)}`;
  const link = buildImportLink(ORIGIN, buildSharedLocation({ homepage, infoText: 'Kept' }));

  expect(link.isHomepageOmitted).toBe(true);
  expect(openLink(link.url)).toMatchObject({ location: { homepage: null, infoText: 'Kept' } });
});

it('stays within the limit with the longest host and six bytes for every character', () => {
  const buildControlText = (length: number) => '\u0001'.repeat(length);
  const location = {
    name: buildControlText(MAX_LENGTHS.locationName),
    latitude: -89.999999,
    longitude: -179.999999,
    address: buildControlText(MAX_LENGTHS.address),
    homepage: buildControlText(MAX_LENGTHS.homepage),
    phone: '1'.repeat(MAX_LENGTHS.phone),
    email: buildControlText(MAX_LENGTHS.email),
    infoText: buildControlText(MAX_LENGTHS.infoText),
    categoryName: buildControlText(MAX_LENGTHS.categoryName),
  };

  const { url } = buildImportLink(`https://${'a'.repeat(253)}`, location);

  expect(url.length).toBeLessThanOrEqual(MAX_LINK_LENGTH);
});

it.each([
  ['the custom scheme', `pinfold://import#${VERSION_1_FRAGMENT}`],
  ['an upper-case host', `HTTPS://LINKS.PINFOLD.EXAMPLE/import#${VERSION_1_FRAGMENT}`],
  ['a final slash', VERSION_1_LINK.replace('#', '/#')],
  ['an escaped #', VERSION_1_LINK.replace('#', '%23')],
  ['a query before the fragment', VERSION_1_LINK.replace('#', '?utm_source=mail#')],
  ['a query after the fragment', `${VERSION_1_LINK}?utm_source=mail`],
  ['final punctuation', `${VERSION_1_LINK}>).`],
  ['escaped padding', `${VERSION_1_LINK}%3D%3D`],
  ['quoted line breaks', VERSION_1_LINK.replace(/.{72}/g, '$&\r\n> ')],
  ['escaped line breaks', VERSION_1_LINK.replace(/.{72}/g, '$&%0D%0A%20')],
  ['zero-width spaces', VERSION_1_LINK.replace(/.{72}/g, '$&%E2%80%8B')],
])('reads a link with %s', (_name, url) => {
  expect(openLink(url)).toEqual({ ok: true, location: VERSION_1_LOCATION });
});

it.each([`${ORIGIN}/import`, `${ORIGIN}/important#abc`, 'pinfold://other#abc', 'mailto:a@b.co'])(
  'finds no fragment in %s',
  (url) => expect(getImportFragment(url)).toBeNull(),
);

it('rejects every truncation of a fragment', () => {
  for (let length = 0; length < VERSION_1_FRAGMENT.length; length += 1) {
    expect(parseImportFragment(VERSION_1_FRAGMENT.slice(0, length))).toEqual(UNREADABLE);
  }
});

it('rejects an oversized fragment whose fields are valid', () => {
  const payload = { version: 1, name: 'A', lat: 0, lng: 0, infoText: 'é'.repeat(4000) };
  const fragment = Buffer.from(JSON.stringify(payload)).toString('base64url');

  expect(parseImportFragment(fragment)).toEqual(UNREADABLE);
});

it('rejects any other string without throwing', () => {
  const encodedJson = fc.json().map((json) => Buffer.from(json).toString('base64url'));

  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.base64String(), encodedJson),
      (fragment) => !parseImportFragment(fragment).ok,
    ),
    { ...PARAMETERS, numRuns: 2000 },
  );
});
