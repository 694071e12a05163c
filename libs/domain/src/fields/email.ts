import { cleanSingleLineText, removeInvisibleCharacters } from '../text';
import { MAX_LENGTHS } from './maxLengths';
import { convertEmptyToNull, createTextSchema } from './textSchema';

const EMAIL = /^[^\s@<>,;]+@[^\s@<>,;?.]+(?:\.[^\s@<>,;?.]+)+$/;
const ADDRESS_WITH_DISPLAY_NAME = /^[^<>]*<([^<>]+)>$/;
const MAILTO_URL = /^mailto:([^?]*).*$/i;

function cleanEmail(text: string): string {
  return cleanSingleLineText(removeInvisibleCharacters(text))
    .replace(ADDRESS_WITH_DISPLAY_NAME, '$1')
    .replace(MAILTO_URL, '$1');
}

export const emailSchema = createTextSchema(cleanEmail, MAX_LENGTHS.email)
  .refine((email) => email === '' || EMAIL.test(email), 'Enter an address like name@example.com')
  .transform(convertEmptyToNull);
