export function pickFields<Source, Name extends keyof Source>(
  source: Source,
  fieldNames: readonly Name[],
): Pick<Source, Name> {
  return Object.fromEntries(fieldNames.map((name) => [name, source[name]])) as Pick<Source, Name>;
}

export function getChangedFieldNames<Name extends string>(
  before: Record<NoInfer<Name>, unknown>,
  after: Record<NoInfer<Name>, unknown>,
  fieldNames: readonly Name[],
): Name[] {
  return fieldNames.filter((name) => before[name] !== after[name]);
}
