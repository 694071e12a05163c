import type { Location } from '@pinfold/domain';

/** Names the kinds of detail that at least one of `locations` has. */
export function describeDetails(locations: readonly Location[]): string {
  const details = [
    locations.some(({ address }) => address) ? 'Address' : 'Coordinates',
    locations.some(({ infoText }) => infoText) && 'notes',
    locations.some(({ homepage, phone, email }) => homepage ?? phone ?? email) && 'contact details',
  ].filter(Boolean);
  return details.join(', ').replace(/, ([^,]+)$/, ' and $1');
}
