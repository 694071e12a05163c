import type { SearchableIcon } from '@pinfold/domain';
import type { Glyph } from '../../typography';

export interface CategoryIcon extends SearchableIcon {
  /** Stored and synced as `iconKey`, so a released key is never renamed or removed. */
  key: string;
  glyph: Glyph;
}

/** `keywordList` is comma-separated and singular, with the most typical keyword first. */
export function defineIcon(
  key: string,
  label: string,
  glyph: Glyph,
  keywordList: string,
): CategoryIcon {
  return { key, label, glyph, keywords: keywordList.split(', ') };
}
