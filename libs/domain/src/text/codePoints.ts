const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** The length as the server and PostgreSQL count it. */
export function countCodePoints(text: string): number {
  return text.replace(SURROGATE_PAIR, '_').length;
}

/** Shortens `text` to at most `maxLength` code points, of which the last is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) {
    return text;
  }
  const codePoints = Array.from(text).slice(0, maxLength - 1);
  return `${codePoints.join('').trimEnd()}…`;
}

/** Appends `suffix`, shortening `text` so that the result has at most `maxLength` code points. */
export function appendSuffix(text: string, suffix: string, maxLength: number): string {
  return truncateText(text, maxLength - countCodePoints(suffix)) + suffix;
}
