import { decodePercentEscapes } from '../urls/decodePercentEscapes';

/** The percent-decoded parts of a link. */
export interface LinkParts {
  /** Everything before the query, with the scheme and the host. */
  path: string;
  parameters: ReadonlyMap<string, string>;
  fragment: string;
}

function decodeComponent(component: string): string {
  return decodePercentEscapes(component.replaceAll('+', ' '));
}

function parseParameter(parameter: string): [name: string, value: string] {
  const [name = '', value = ''] = parameter.split('=');
  return [name.toLowerCase(), decodeComponent(value)];
}

/** Unlike `URL`, this accepts a link without its scheme and one copied from HTML source. */
export function splitLink(link: string): LinkParts {
  const [, path = '', query = '', fragment = ''] = /^([^?#]*)\??([^#]*)#?(.*)$/.exec(link) ?? [];
  return {
    path: path.split('/').map(decodeComponent).join('/'),
    parameters: new Map(query.split(/&(?:amp;)?/).map(parseParameter)),
    fragment: decodeComponent(fragment),
  };
}
