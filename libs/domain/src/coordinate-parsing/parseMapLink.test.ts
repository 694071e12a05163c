import { parseCoordinatePair } from './parseCoordinatePair';

function expectPosition(text: string) {
  expect(parseCoordinatePair(text)).toEqual({
    ok: true,
    coordinates: { latitude: 38.5, longitude: -9.25 },
  });
}

function expectError(text: string, errorCode: string) {
  expect(parseCoordinatePair(text)).toEqual({ ok: false, errorCode });
}

it.each([
  'geo:38.5,-9.25',
  'GEO:38.5,-9.25',
  'geo:38.5,-9.25?z=17',
  'geo:38.5,-9.25,2962;u=35',
  'geo:38.5,-9.25;crs=WGS84;u=35',
  'geo:38.5,-9.25?q=Harbour+Café',
  'geo:0,0?q=38.5,-9.25(Pier 7 Café)',
  'geo:0,0?q=38.5%2C-9.25%20(Pier%207)',
  'geo:0,0?q=Pier+7@38.5,-9.25',
])('parses the geo URI %s', expectPosition);

it.each([
  'https://maps.google.co.uk/?q=38.5,-9.25',
  'https://maps.google.com/?q=38.5, -9.25',
  'https://maps.google.com/maps?q=loc:38.5+-9.25&z=12',
  'https://maps.google.com/maps?q=38.5,-9.25+(Pier+7)&ll=1.5,2.5',
  'https://maps.google.com/maps?q=Pier+7&ll=38.5,-9.25',
  'https://maps.google.com/maps?hl=en&amp;ll=38.5,-9.25',
  'https://www.google.com.br/maps/@38.5,-9.25,15z',
  'https://www.google.com/maps/@38.5,-9.25,3a,75y,90t/data=!3m6!1e1',
  'https://www.google.com/maps/@?api=1&map_action=map&center=38.5%2C-9.25',
  'https://www.google.com/maps/place/38.5,-9.25',
  'https://www.google.com/maps/place/100%+Café/@38.5,-9.25,17z',
  `https://www.google.com/maps/place/38%C2%B030'00.0%22N+9%C2%B015'00.0%22W/@1.5,2.5,17z`,
  'https://www.google.com/maps/search/38.5,+-9.25?entry=tts',
  'https://www.google.com/maps/search/7+11/@38.5,-9.25,14z',
  'https://www.google.com/maps/search/?api=1&query=38.5%2C-9.25',
  'https://www.google.com/maps/dir/1.5,2.5/38.5,-9.25/@20.1,-3.1,5z/data=!4m2!4m1!3e0',
  'https://www.google.com/maps/dir//38.5,-9.25/',
  'https://www.google.com/maps/dir/?api=1&origin=1.5,2.5&destination=38.5,-9.25',
  'https://maps.google.com/maps?saddr=My+Location&daddr=38.5,-9.25&hl=en',
])('parses the Google link %s', expectPosition);

it.each([
  'https://maps.apple.com/?ll=38.5,-9.25&z=14',
  'https://maps.apple.com/?q=38.5,-9.25',
  'https://maps.apple.com/?q=Pier+7&sll=38.5,-9.25',
  'https://maps.apple.com/?saddr=1.5,2.5&daddr=38.5,-9.25',
  'https://maps.apple.com/directions?source=1.5,2.5&destination=38.5%2C-9.25',
  'https://maps.apple.com/place?address=12+Example+Rd+NE%2C+20018&coordinate=38.5%2C-9.25',
])('parses the Apple link %s', expectPosition);

it.each([
  'https://www.openstreetmap.org/#map=12/38.5/-9.25&layers=C',
  'https://osm.org/way/123#map=17.5/38.5/-9.25',
  'https://www.openstreetmap.org/search?query=38.5%2C-9.25',
  'https://www.openstreetmap.org/query?lat=38.5&lon=-9.25',
  'https://www.openstreetmap.org/directions?route=1.5%2C2.5%3B38.5%2C-9.25#map=5/20.1/-3.1',
])('parses the OpenStreetMap link %s', expectPosition);

it.each([
  'https://www.google.at/maps/place/Falls/@1.5,2.5,14.08z/data=!4m6!8m2!3d38.5!4d-9.25?entry=ttu',
  'https://www.openstreetmap.org/?mlat=38.5&mlon=-9.25#map=12/1.5/2.5',
  'https://maps.apple.com/?sll=1.5,2.5&ll=38.5,-9.25',
])('prefers the marker to the viewport in %s', expectPosition);

it('takes the last marker of a Google link', () => {
  expectPosition('https://www.google.com/maps/place/A/data=!8m2!3d1.5!4d2.5!8m2!3d38.5!4d-9.25');
});

it.each([
  'maps.google.com/?q=38.5,-9.25',
  'www.openstreetmap.org/#map=12/38.5/-9.25',
  'HTTPS://MAPS.APPLE.COM/?LL=38.5,-9.25',
  'Meet at 7.30, 2 streets down: https://maps.google.com/?q=38.5,-9.25. See you!',
  'Try https://maps.google.com/?q=38.5,-9.25, 5 minutes from here',
  'Dropped pin\nhttps://maps.apple.com/?ll=38.5,-9.25\n',
  'Pier 7 (https://maps.apple.com/?ll=38.5,-9.25)',
  'https://example.com and <https://maps.apple.com/?ll=38.5,-9.25>',
  'maps.apple.com/?ll=38.5,-9.25 <https://maps.apple.com/?ll=38.5,-9.25>',
])('finds the link in %j', expectPosition);

it('reads the comma between two integers in a link as a separator', () => {
  expect(parseCoordinatePair('https://maps.google.com/?q=42,19')).toMatchObject({
    coordinates: { latitude: 42, longitude: 19 },
  });
});

it.each([
  'https://maps.app.goo.gl/Example12Link34',
  'Pier 7 https://goo.gl/maps/Example12',
  'g.co/kgs/Example',
  'https://maps.apple/p/Example12',
  'https://osm.org/go/0EEQjE--?m=',
])('rejects the short link %s', (text) => expectError(text, 'shortLink'));

it.each([
  'geo:0,0?q=Rua+do+Cais+14',
  'geo:38,5,-9,25',
  'geo:38.5,-9.25;crs=moon-2011',
  'https://www.google.com/maps/place/Pier+7/data=!4m2!3m1!1s0x0:0x1',
  'https://www.google.com/maps/dir/38.5,-9.25/Porto/@40.1,-8.9,8z',
  'https://www.google.com/maps/dir/38.5,-9.25//@40.1,-8.9,8z',
  'https://maps.google.com/maps?saddr=38.5,-9.25&daddr=Porto&ll=40.1,-8.9',
  'https://maps.google.com/maps?q=Porto&sll=37.0625,-95.677068',
  'https://maps.apple.com/?address=Rua+do+Cais+14',
  'https://www.openstreetmap.org/node/123',
])('finds no position in %s', (text) => expectError(text, 'linkWithoutPosition'));

it('does not fall back to the viewport when the marker is out of range', () => {
  expectError('https://maps.google.com/?q=38.5,190.5&ll=38.5,-9.25', 'longitudeOutOfRange');
});

it('rejects two links to different positions', () => {
  expectError('geo:38.5,-9.25 or geo:1.5,2.5', 'multipleLinks');
});

it.each(['https://example.com/?q=38.5,-9.25', 'https://maps.google.com.example.com/?q=38.5,-9.25'])(
  'does not recognize the host of %s',
  (text) => expectError(text, 'unrecognized'),
);

it.each([
  'https://www.google.com/maps/place/A/@51.4,-0.002,17z/data=!8m2!3d51.4779!4d-5.0E-4',
  'https://www.google.com/maps/search/?api=1&query=51.4779%2C-5e-04',
  'https://www.openstreetmap.org/#map=17/51.4779/-5e-4',
  'geo:51.4779,-5.0E-4',
])('parses the exponent in %s', (text) => {
  expect(parseCoordinatePair(text)).toMatchObject({
    coordinates: { latitude: 51.4779, longitude: -0.0005 },
  });
});

it.each(['google.com/maps/@37.7749,-12…', 'See https://maps.apple.com/?ll=37.7749,-122....'])(
  'rejects the truncated link in %j',
  (text) => expectError(text, 'truncatedLink'),
);

it.each(['https://maps.apple.com/?ll=37.7749,-122.4\n194&z=14', 'geo:37.7749,-122\r\n.4194'])(
  'rejects the link in %j, which is wrapped inside a number',
  (text) => expectError(text, 'truncatedLink'),
);

it('accepts a link above a line that starts with a house number', () => {
  expectPosition('geo:38.5,-9.25\n14 Rua do Cais');
});
