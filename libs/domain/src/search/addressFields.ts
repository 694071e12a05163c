import { MAX_LENGTHS } from '../fields';
import { truncateText } from '../text';

const DIGIT = /\d/;

/**
 * The editor's fields for an address search result. Its `title` is a name or a street, so it leads
 * the address unless `subtitle` has the house number.
 */
export function getAddressFields(
  title: string,
  subtitle: string,
): { name: string; address: string } {
  const isSubtitleComplete = DIGIT.test(subtitle) && !DIGIT.test(title);
  const addressParts = isSubtitleComplete ? [subtitle] : [title, subtitle];
  return {
    name: truncateText(title, MAX_LENGTHS.locationName),
    address: truncateText(addressParts.filter(Boolean).join(', '), MAX_LENGTHS.address),
  };
}
