import { convertArabicDigits } from '../text';

/** Consecutive characters that need more than lowercasing: apostrophes, and all beyond ASCII. */
const SPECIAL_SEQUENCE = /[^\n -&(-_a-~]+/g;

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

const FOLDED_CHARACTERS = new RegExp(
  `[${OPTIONAL_MARKS}${FORMAT_CHARACTERS}${ARABIC_DIGITS}${APOSTROPHES}${REPLACED_LETTERS}ァ-ヶ]`,
  'g',
);

function foldCharacter(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ') {
    return String.fromCharCode(character.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET);
  }
  const digit = convertArabicDigits(character);
  return digit === character ? (REPLACEMENT_BY_LETTER[character] ?? '') : digit;
}

// Sequences repeat, and on Android Hermes calls into Java for each `normalize`.
const foldedSequences = new Map<string, string>();

function foldSequence(sequence: string): string {
  let foldedSequence = foldedSequences.get(sequence);
  if (foldedSequence === undefined) {
    // NFKD would turn an acute accent that was typed as an apostrophe into a space.
    foldedSequence = sequence
      .replaceAll('´', '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(FOLDED_CHARACTERS, foldCharacter);
    foldedSequences.set(sequence, foldedSequence);
  }
  return foldedSequence;
}

/** The form in which search compares text: without case, accents, apostrophes or width. */
export function foldSearchText(text: string): string {
  return text.replace(SPECIAL_SEQUENCE, foldSequence).toLowerCase();
}
