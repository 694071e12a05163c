import type { Glyph } from '@pinfold/ui';
import Cloud from 'lucide-react-native/icons/cloud';
import ImageGlyph from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import MapGlyph from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

export interface PrivacyTopic {
  glyph: Glyph;
  title: string;
  description: string;
}

/** docs/privacy.md gives the same facts in technical terms. Change both together. */
export const PRIVACY_SECTIONS: { title: string; topics: PrivacyTopic[] }[] = [
  {
    title: 'What is stored where',
    topics: [
      {
        glyph: Smartphone,
        title: 'On this device',
        description:
          'Your places, categories, photos and settings. Your device’s own backup may include them.',
      },
      {
        glyph: Cloud,
        title: 'In your account, if you sign in',
        description:
          'Pinfold’s server keeps your e-mail address, places, categories and photos, and a random ID for each device. No other account can see them. They travel encrypted, but whoever runs the server could read them.',
      },
      {
        glyph: LocateFixed,
        title: 'Your position',
        description:
          'Read only when you ask for it, and never in the background. Pinfold keeps it only as a place you save, or as where you left the map.',
      },
      {
        glyph: ImageGlyph,
        title: 'Your photos',
        description:
          'Pinfold reads only the photos you choose. A cover is a smaller copy, without the position or camera details.',
      },
    ],
  },
  {
    title: 'What others see',
    topics: [
      {
        glyph: MapGlyph,
        title: 'The map',
        description:
          'Google draws the map. It sees your IP address and the areas you look at, and collects device and usage data under its own privacy policy. It isn’t sent your places’ names, notes or photos.',
      },
      {
        glyph: Search,
        title: 'Address search',
        description:
          'What you type in address search, or the pin when you tap Find address, goes through Pinfold’s server to an address service, without your account or IP address. Pinfold keeps no record of it. Searching your own places stays on this device.',
      },
      {
        glyph: Navigation,
        title: 'Directions',
        description: 'Route opens Google Maps with the place’s coordinates.',
      },
      {
        glyph: Mail,
        title: 'Places you share',
        description:
          'They go from your own mail app, not through Pinfold’s server. The link holds the place itself, with its notes and category name, so anyone who has it can read it.',
      },
    ],
  },
  {
    title: 'Removing your data',
    topics: [
      {
        glyph: Trash2,
        title: 'Whenever you like',
        description:
          'Deleting a place erases its details and photo, on the server too. Delete account, under Account in Settings, erases everything in your account.',
      },
    ],
  },
];
