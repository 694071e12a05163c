import type { LinkParts } from './linkParts';

/** The parts of a link that may hold its position, best first: a marker before the viewport. */
type Candidates = (string | undefined)[];

export interface MapProvider {
  /** Matches the start of a link whose http or https scheme was removed. */
  pattern: RegExp;
  listCandidates: (link: LinkParts) => Candidates;
}

function getParameters({ parameters }: LinkParts, names: string[]): string[] {
  return names.flatMap((name) => parameters.get(name) || []);
}

function joinPair(latitude?: string, longitude?: string): string | undefined {
  return latitude && longitude && `${latitude}, ${longitude}`;
}

function listGeoUriCandidates({ path, parameters }: LinkParts): Candidates {
  const [latitude, longitude] = path.slice('geo:'.length).split(/[,;]/);
  const query = parameters.get('q');
  // Android writes 0,0 when the query alone names the location.
  const isPlaceholder = query !== undefined && Number(latitude) === 0 && Number(longitude) === 0;
  const isWgs84Position = /^geo:[^,]+(?:,[^,]+){1,2}$/i.test(path) && !/;crs=(?!wgs84)/i.test(path);
  return isWgs84Position && !isPlaceholder ? [query, joinPair(latitude, longitude)] : [query];
}

function listGoogleCandidates(link: LinkParts): Candidates {
  const routeStops = /\/maps\/dir\/(.*?)(?:\/@|\/data=|\/?$)/.exec(link.path)?.[1]?.split('/');
  const destinations = getParameters(link, ['destination', 'daddr']);
  // The viewport of a route lies between its ends, so only the destination counts.
  if (routeStops || destinations.length > 0) {
    return [...destinations, routeStops?.pop()];
  }
  // Earlier markers belong to locations that the user viewed before this one.
  const lastMarker = [...link.path.matchAll(/!3d(-?[\d.]+)!4d(-?[\d.]+)/g)].pop();
  return [
    joinPair(lastMarker?.[1], lastMarker?.[2]),
    /\/(?:place|search)\/([^/]+)/.exec(link.path)?.[1],
    ...getParameters(link, ['q', 'query', 'viewpoint', 'cbll', 'll', 'center']),
    /\/@(-?[\d.]+,-?[\d.]+)/.exec(link.path)?.[1],
  ];
}

function listAppleCandidates(link: LinkParts): Candidates {
  const destinations = getParameters(link, ['destination', 'daddr']);
  return destinations.length > 0
    ? destinations
    : getParameters(link, ['coordinate', 'll', 'q', 'query', 'address', 'sll', 'center']);
}

function listOpenStreetMapCandidates({ path, parameters, fragment }: LinkParts): Candidates {
  if (path.endsWith('/directions')) {
    return [parameters.get('to'), parameters.get('route')?.split(';')[1]];
  }
  const viewport = /map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/.exec(fragment);
  return [
    joinPair(parameters.get('mlat'), parameters.get('mlon')),
    parameters.get('query'),
    joinPair(parameters.get('lat'), parameters.get('lon')),
    joinPair(viewport?.[1], viewport?.[2]),
  ];
}

const GOOGLE_DOMAIN = String.raw`google\.(?:com?\.)?[a-z]{2,3}(?=[/?]|$)`;

export const MAP_PROVIDERS: readonly MapProvider[] = [
  { pattern: /^geo:./i, listCandidates: listGeoUriCandidates },
  {
    pattern: new RegExp(String.raw`^(?:maps\.${GOOGLE_DOMAIN}|${GOOGLE_DOMAIN}/maps\b)`, 'i'),
    listCandidates: listGoogleCandidates,
  },
  { pattern: /^maps\.apple\.com(?=[/?]|$)/i, listCandidates: listAppleCandidates },
  {
    pattern: /^(?:openstreetmap|osm)\.org(?=[/?#]|$)/i,
    listCandidates: listOpenStreetMapCandidates,
  },
];

export const SHORT_LINK =
  /^(?:(?:maps\.app\.)?goo\.gl|g\.co|g\.page|share\.google|maps\.apple(?:\.com)?\/p|(?:openstreetmap|osm)\.org\/go)\//i;
