import { cleanSingleLineText, removeInvisibleCharacters } from '../text';
import { decodePercentEscapes } from '../urls/decodePercentEscapes';
import { MAX_LENGTHS } from './maxLengths';
import { convertEmptyToNull, createTextSchema } from './textSchema';

const DELIMITERS = String.raw`\s@<>,;:()"“”«»`;
const DOMAIN_LABEL = `[^${DELIMITERS}/?.]+`;
const EMAIL = new RegExp(`^[^${DELIMITERS}]+@${DOMAIN_LABEL}(?:\\.${DOMAIN_LABEL})+$`);
const ADDRESS_WITH_DISPLAY_NAME = /^[^<>]*<([^<>]+)>$/;
const MAILTO_URL = /^mailto:([^?]*).*$/i;

function cleanEmail(text: string): string {
  return cleanSingleLineText(removeInvisibleCharacters(text))
    .replace(ADDRESS_WITH_DISPLAY_NAME, '$1')
    .replace(MAILTO_URL, (_url, address: string) =>
      cleanSingleLineText(decodePercentEscapes(address)),
    );
}

export const emailSchema = createTextSchema(cleanEmail, MAX_LENGTHS.email)
  .refine((email) => email === '' || EMAIL.test(email), 'Enter an address like name@example.com')
  .transform(convertEmptyToNull);
