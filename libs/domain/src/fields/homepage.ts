import { cleanSingleLineText, removeInvisibleCharacters } from '../text';
import { MAX_LENGTHS } from './maxLengths';
import { convertEmptyToNull, createTextSchema } from './textSchema';

// The lookahead keeps the port in "example.com:8080" from reading as a scheme.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
const WEB_SCHEME = /^https?:/;
// The gaps are Unicode's punctuation blocks, whose quotes and ellipses come with pasted text.
const HOST_LABEL = '[\\w\\u00C0-\\u1FFF\\u2070-\\u2FFF\\u3005\\u3040-\\uFEFF-]+';
const HOST = `(?:${HOST_LABEL}(?:\\.${HOST_LABEL})+\\.?|\\[[\\da-fA-F:.]+\\])`;
// A pattern, not `new URL`, whose handling of non-ASCII hosts differs between Node and the phone.
const WEB_URL = new RegExp(`^https?://${HOST}(?::\\d{1,5})?(?:[/?#]\\S*)?$`);

function cleanHomepage(text: string): string {
  const homepage = cleanSingleLineText(removeInvisibleCharacters(text));
  if (homepage === '') {
    return '';
  }
  const url = SCHEME.test(homepage)
    ? homepage.replace(SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${homepage.replace(/^\/\//, '')}`;
  return url.replaceAll(' ', '%20');
}

export const homepageSchema = createTextSchema(cleanHomepage, MAX_LENGTHS.homepage)
  .refine((url) => url === '' || WEB_SCHEME.test(url), {
    abort: true,
    error: 'A website starts with http:// or https://',
  })
  .refine((url) => url === '' || WEB_URL.test(url), 'Enter a website like example.com')
  .transform(convertEmptyToNull);
