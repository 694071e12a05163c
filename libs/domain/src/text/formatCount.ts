const INTEGER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(value);
}

/** For example "1 place" or "2,000 places". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
