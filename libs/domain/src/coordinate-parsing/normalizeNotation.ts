import { cleanSingleLineText, convertArabicDigits, removeInvisibleCharacters } from '../text';

/** Longer text is rejected unread. It leaves room for a long link inside a message. */
export const MAX_INPUT_LENGTH = 10_000;
/** No pair of coordinates outside a link is longer. */
export const MAX_NOTATION_LENGTH = 160;

const FULL_WIDTH_CHARACTERS = /[\uFF01-\uFF5E]/g;

/** Applied in order, to upper-case text. */
const REPLACEMENTS: readonly [pattern: RegExp, replacement: string][] = [
  [/[\u2010-\u2015\u2212]/g, '-'],
  // The ideographic and Arabic commas, and the Arabic decimal separator.
  [/[\u3001\u060C]/g, ', '],
  [/\u066B/g, '.'],
  [/[º˚⁰]|DEG(?:REES?)?/g, '°'],
  [/[′‘’´`ʹʼ]|MIN(?:UTES?)?/g, "'"],
  [/[″“”„˝ʺ]|''|SEC(?:ONDS?)?/g, '"'],
  // The S of 41D24M13S could be south, unless both angles end with it or a hemisphere follows.
  [/(\d)D ?(\d+)M ?([\d.,]+)S(.*\d)D ?(\d+)M ?([\d.,]+)S/, `$1°$2'$3"$4°$5'$6"`],
  [/(\d)D ?(\d+)M ?([\d.,]+)S(?= ?[NSEW])/g, `$1°$2'$3"`],
  [/(\d)D(?= ?[\d.,]+')/g, '$1°'],
  // Nautical forms: 48°51'.5N, and 48-51-30N.
  [/(\d)([°'"])(\.\d+)/g, '$1$3$2'],
  [/(\d)-(?=(?:\d+-)?[\d.]+ ?[NSEW])/g, '$1:'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/["']?LAT(?:ITUDE)?["'.]? ?[:=]? ?/g, 'LAT '],
  [/["']?(?:LON(?:G(?:ITUDE)?)?|LNG)["'.]? ?[:=]? ?/g, 'LON '],
  [/(LAT|LON) ["']([^"']*)["']/g, '$1 $2'],
  // A caption for the whole pair, such as "GPS coordinates:" or "Lat/Long".
  [/^(?:(?:GPS|GEO|COORD(?:INATE)?S|LOCATION|POSITION|LAT [/,&]? ?LON) ?[:=]? ?)+/, ''],
  // The viewport, cut out of a Google link.
  [/^@(.+?)(?:,[\d.]+Z)?$/, '$1'],
  // One mark only: an ellipsis means that digits were cut off.
  [/ ?[.,;] ?$/, ''],
  [/^[([{<"'] ?(.*?) ?[)\]}>"']$/, '$1'],
];

export function cleanInput(text: string): string {
  return cleanSingleLineText(removeInvisibleCharacters(text));
}

/** Rewrites clean input with one spelling for each symbol (° ' " -), hemisphere and label. */
export function normalizeNotation(text: string): string {
  // NFKC on the whole text would turn º into o, and a superscript into a digit.
  const asciiText = text.replace(FULL_WIDTH_CHARACTERS, (character) => character.normalize('NFKC'));
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    convertArabicDigits(asciiText).toUpperCase(),
  );
}
