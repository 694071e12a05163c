import { convertArabicDigits } from '../text';

const PLAIN_ASCII = /^[\n -&(-_a-~]*$/;

// Accents, Hebrew and Arabic vowel points and variation selectors. The marks of Indic scripts, Thai
// and kana are absent on purpose: they spell different words.
const OPTIONAL_MARKS =
  '\\u0300-\\u036F\\u0591-\\u05BD\\u05BF-\\u05C7\\u064B-\\u065F\\u0670\\uFE00-\\uFE0F';
const FORMAT_CHARACTERS = '\\u00AD\\u0640\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';
const ARABIC_DIGITS = '\\u0660-\\u0669\\u06F0-\\u06F9';
const APOSTROPHES = "'`‘’‛′ʹʻʼʾʿ׳";
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Lowercase letters that Unicode does not decompose, and what people type for them. */
const REPLACEMENT_BY_LETTER: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ı: 'i',
  ς: 'σ',
  // Persian keyboards have their own code points for the Arabic letters yeh and kaf.
  '\u06CC': '\u064A',
  '\u06A9': '\u0643',
};

const REPLACED_LETTERS = Object.keys(REPLACEMENT_BY_LETTER).join('');

// One pattern for all, because each pass over the text is slow without a JIT.
const FOLDED_CHARACTERS = new RegExp(
  `[${OPTIONAL_MARKS}${FORMAT_CHARACTERS}${ARABIC_DIGITS}${APOSTROPHES}${REPLACED_LETTERS}ァ-ヶ]`,
  'g',
);

function computeReplacement(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ') {
    return String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
  }
  const digit = convertArabicDigits(character);
  return digit === character ? '' : digit;
}

const replacementCache = { ...REPLACEMENT_BY_LETTER };

function foldCharacter(character: string): string {
  return (replacementCache[character] ??= computeReplacement(character));
}

/** The form in which search compares text: without case, accents, apostrophes or width. */
export function foldSearchText(text: string): string {
  // On Android, Hermes calls into Java for `normalize`.
  if (PLAIN_ASCII.test(text)) {
    return text.toLowerCase();
  }
  // NFKD would turn an acute accent that was typed as an apostrophe into a space.
  return text
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, foldCharacter);
}
