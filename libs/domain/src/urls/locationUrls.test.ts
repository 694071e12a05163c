import { buildEmailUrl, buildHomepageUrl, buildPhoneUrl } from './locationUrls';

it.each([
  ['https://Example.com:8080/menu', 'https://Example.com:8080/menu'],
  ['HTTPS://example.com', 'https://example.com'],
  ['https://example.com/caf%C3%A9/é', 'https://example.com/caf%C3%A9/%C3%A9'],
  ['https://example.com/100%', 'https://example.com/100%25'],
  ['https://example.com/🍕?a=b#c', 'https://example.com/%F0%9F%8D%95?a=b#c'],
])('opens the homepage %s as %s', (homepage, expected) => {
  expect(buildHomepageUrl(homepage)).toBe(expected);
});

it.each(['javascript:alert(1)', 'intent://example.com', 'example.com'])(
  'has no URL for the homepage %s',
  (homepage) => {
    expect(buildHomepageUrl(homepage)).toBeNull();
  },
);

it.each([
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+44) (0)20 7946 0000', 'tel:+442079460000'],
  ['0044 (0)20 7946 0000', 'tel:00442079460000'],
])('omits the trunk prefix after the country code of %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

it('keeps the trunk prefix of a national number', () => {
  expect(buildPhoneUrl('(0)20 7946 0000')).toBe('tel:02079460000');
});

it('keeps header syntax in an e-mail address as text', () => {
  expect(buildEmailUrl('a?bcc=b&c@example.com')).toBe('mailto:a%3Fbcc%3Db%26c@example.com');
});
