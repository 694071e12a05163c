import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import type { Glyph } from '../../typography';

export interface CategoryIcon {
  key: string;
  label: string;
  glyph: Glyph;
}

/** An unknown key, as from a later release, gives the default pin. */
export function getCategoryIcon(iconKey: string): CategoryIcon {
  return iconKey === 'mountain'
    ? { key: iconKey, label: 'Mountain', glyph: Mountain }
    : { key: 'pin', label: 'Pin', glyph: MapPin };
}
