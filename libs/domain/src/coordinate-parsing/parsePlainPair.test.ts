import { parseCoordinatePair } from './parseCoordinatePair';

function expectCoordinates(text: string, latitude: number, longitude: number) {
  expect(parseCoordinatePair(text)).toEqual({ ok: true, coordinates: { latitude, longitude } });
}

it.each([
  ['38.691584, -9.215977', 38.691584, -9.215977],
  ['-25.344428 131.036882', -25.344428, 131.036882],
  ['46.3625/14.0938', 46.3625, 14.0938],
  ['46.3625 | 14.0938', 46.3625, 14.0938],
  ['46.3625\t14.0938', 46.3625, 14.0938],
  ['46.3625,\r\n14.0938', 46.3625, 14.0938],
  ['27.17514479831206,78.04214220417593', 27.175145, 78.042142],
  ['36.1069°,-112.1129°', 36.1069, -112.1129],
  ['36° -112°', 36, -112],
  ['+36.1069, +112.1129', 36.1069, 112.1129],
  ['51.5, -.12', 51.5, -0.12],
  ['  -13.1631 -72.5449\n', -13.1631, -72.5449],
  ['-13.1631, -72.5449.', -13.1631, -72.5449],
  ['45 10', 45, 10],
  ['42,-19', 42, -19],
  ['42,19.5', 42, 19.5],
  ['90, 180', 90, 180],
  ['-0.0, -0.0', 0, 0],
])('parses the decimal degrees %j', expectCoordinates);

it.each([
  ['-34,6037 -58,3816', -34.6037, -58.3816],
  ['48,8584, 2,2945', 48.8584, 2.2945],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['62,0079; −6,7909', 62.0079, -6.7909],
  ['41,28664° S, 174,77557° E', -41.28664, 174.77557],
  ['48°51′30,2″N 2°17′40,2″E', 48.858389, 2.2945],
])('parses the decimal commas in %j', expectCoordinates);

it.each([
  'Lat: 59.9075 Lon: 10.7531',
  'Latitude: 59.9075, Longitude: 10.7531',
  'Longitude 10.7531\nLatitude 59.9075',
  'lng=10.7531; lat=59.9075',
  'lat=59.9075&lon=10.7531',
  'Lat. 59.9075° N, Long. 10.7531° E',
  '{ "lng": 10.7531, "lat": 59.9075 }',
  '{"latitude":"59.9075","longitude":"10.7531"}',
  'lat="59.9075" lon="10.7531"',
  'GPS coordinates: 59.9075, 10.7531',
  'Lat/Long: 59.9075, 10.7531',
  'Latitude, Longitude: 59.9075, 10.7531',
  'LatLng(59.9075, 10.7531)',
])('parses the labels in %j', (text) => expectCoordinates(text, 59.9075, 10.7531));

it.each(['(59.9, -10.7)', '[ 59.9, -10.7 ]', '<59.9, -10.7>', '“59.9, -10.7”', '(59.9, -10.7).'])(
  'ignores the brackets or quotes of %j',
  (text) => expectCoordinates(text, 59.9, -10.7),
);

it.each([
  ['full-width characters', '（５９．９，　－１０．７）'],
  ['an ideographic comma', '59.9、-10.7'],
  ['Arabic-Indic digits', '٥٩٫٩، -١٠٫٧'],
  ['no-break spaces', '59.9,\u00A0\u202F-10.7'],
  ['direction marks', '\u202A59.9, \u200E-10.7\u202C'],
  ['an en dash', '59.9, –10.7'],
])('parses a pair with %s', (_name, text) => expectCoordinates(text, 59.9, -10.7));

it.each([
  ['33.96282° S, 18.40984° E', -33.96282, 18.40984],
  ['S16.4897 W68.1193', -16.4897, -68.1193],
  ['19.35S 23.42E', -19.35, 23.42],
  ['19.35s23.42e', -19.35, 23.42],
  ['N: 19.35 W: 23.42', 19.35, -23.42],
  ['19.35 South, 23.42 West', -19.35, -23.42],
  ['19.35 degrees north 23.42 degrees east', 19.35, 23.42],
  ['W3.1999, N55.9486', 55.9486, -3.1999],
])('parses the hemispheres in %j', expectCoordinates);

it.each([
  [`41°24'13.1"N 2°10'27.7"E`, 41.403639, 2.174361],
  [`41º24’13.1”n 2˚10’27.7”e`, 41.403639, 2.174361],
  [`41 deg 24' 13.10" N, 2 deg 10' 27.70" E`, 41.403639, 2.174361],
  ['41d24m13.1sS 2d10m27.7sE', -41.403639, 2.174361],
  ['41 24 13.1 N 2 10 27.7 E', 41.403639, 2.174361],
  ['41 24 13.1, -2 10 27.7', 41.403639, -2.174361],
  [`41°N 2°10'E`, 41, 2.166667],
  ['44°27′37.71″N 110°49′41.3″W', 44.460475, -110.828139],
  ['27°7′32.9′′S, 109°16′37.2′′W', -27.125806, -109.277],
  ['47°33‘27.3“N 10°44‘59.3“E', 47.557583, 10.749806],
  ['37° 10´ 34.1" N 3° 35´ 17.3" W', 37.176139, -3.588139],
  ['45:30:16.2N 73:33:22.4W', 45.5045, -73.556222],
  [`20°40'59" -88°34'7"`, 20.683056, -88.568611],
  [`-0°13'13", -78°30'44"`, -0.220278, -78.512222],
  [`S 89° 59' 59.9995", W 179° 59' 59.9995"`, -90, -180],
])('parses the degrees, minutes and seconds %j', expectCoordinates);

it.each([
  ['N52 58.291 W009 25.583', 52.971517, -9.426383],
  ['N37°34.777E126°58.622', 37.579617, 126.977033],
  ['29° 57.4483, -90° 3.7771', 29.957472, -90.062952],
  ['41 24.2028, 2 10.4418', 41.40338, 2.17403],
  [`N 46° 32.849' · E 007° 58.937'`, 46.547483, 7.982283],
])('parses the decimal minutes %j', expectCoordinates);

it.each([
  ['-16.8, 180.000001', 'longitudeOutOfRange'],
  ['10, -182.55', 'longitudeOutOfRange'],
  ['200, 10', 'latitudeOutOfRange'],
  ['N 90° 00′ 00.5″ E 14° 00′ 00.0″', 'latitudeOutOfRange'],
  ['139.7454, 35.6586', 'swappedAxes'],
  ['S 31° 57′ 60.00″ E 115° 51′ 38.00″', 'secondsOutOfRange'],
  [`31°60'S 115°51'E`, 'minutesOutOfRange'],
  ['N 42° -26.183 E 19° 15.667', 'minutesOutOfRange'],
  ['N 42° 26.183', 'incompletePair'],
  [`51°28'`, 'incompletePair'],
  ['38,691584', 'incompletePair'],
  ['42,19', 'ambiguous'],
  ['1,2,3', 'ambiguous'],
  ['4,11,23,37', 'ambiguous'],
  ['4 11 23 37', 'ambiguous'],
  ['-26.2041 S, 28.0473 E', 'signWithHemisphere'],
  ['40.7128° N, 74.0060°', 'missingHemisphere'],
  ['40.7 N, 74.0 S', 'wrongAxis'],
  ['Lat: 40.7 Lat: 74.0', 'wrongAxis'],
  ['Lat: 40.7 E Lon: 74.0 N', 'wrongAxis'],
])('rejects %j as %s', (text, errorCode) => {
  expect(parseCoordinatePair(text)).toEqual({ ok: false, errorCode });
});

it.each([
  '4, 11, 23, 37',
  '38.69, -9.21, 120',
  '38.69 9 12',
  '38.69 - 9.21',
  '38.69-9.21',
  'Lon/Lat: 10.75, 59.9',
  'POINT(10.75 59.9)',
  'NaN, Infinity',
  '1e1, 2e1',
  '0x10, 0x20',
  '60614',
  '12 Main Street, 20018',
  'Harbour Café',
])('does not recognize %j', (text) => {
  expect(parseCoordinatePair(text)).toEqual({ ok: false, errorCode: 'unrecognized' });
});
