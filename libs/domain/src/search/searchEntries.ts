import { memoizeByIdentity } from '../lists';
import type { Location } from '../model';
import { foldSearchText } from './foldSearchText';

export interface SearchEntry {
  location: Location;
  /** The folded name, address and info text in one string, so that one scan covers all three. */
  text: string;
  nameEnd: number;
  addressEnd: number;
  categoryId: string | null;
}

export const getSearchEntry = memoizeByIdentity((location: Location): SearchEntry => {
  const { name, address, infoText, categoryId } = location;
  // A name and an address hold no line break.
  const text = foldSearchText(`${name}\n ${address ?? ''}\n ${infoText ?? ''}`);
  const nameEnd = text.indexOf('\n');
  return { location, text, nameEnd, addressEnd: text.indexOf('\n', nameEnd + 1), categoryId };
});

/** After an edit, only the edited locations are folded again. */
export const getSearchEntries = memoizeByIdentity((locations: readonly Location[]) =>
  locations.map(getSearchEntry),
);
