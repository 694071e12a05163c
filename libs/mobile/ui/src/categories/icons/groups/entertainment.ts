import Balloon from 'lucide-react-native/icons/balloon';
import Cake from 'lucide-react-native/icons/cake';
import ChessKnight from 'lucide-react-native/icons/chess-knight';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dices from 'lucide-react-native/icons/dices';
import Drama from 'lucide-react-native/icons/drama';
import EighthNotes from 'lucide-react-native/icons/eighth-notes';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Guitar from 'lucide-react-native/icons/guitar';
import Joystick from 'lucide-react-native/icons/joystick';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import MoonStar from 'lucide-react-native/icons/moon-star';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Piano from 'lucide-react-native/icons/piano';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RollerCoaster from 'lucide-react-native/icons/roller-coaster';
import Spade from 'lucide-react-native/icons/spade';
import Speaker from 'lucide-react-native/icons/speaker';
import Theater from 'lucide-react-native/icons/theater';
import Ticket from 'lucide-react-native/icons/ticket';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { defineIcon } from '../CategoryIcon';
import { Swing } from '../customGlyphs';

export const ENTERTAINMENT_ICONS = [
  defineIcon('music', 'Music', EighthNotes, 'concert, gig, venue'),
  defineIcon('live-music', 'Live music', Guitar, 'guitar, band, folk, blues'),
  defineIcon('piano', 'Piano', Piano, 'jazz, classical, recital'),
  defineIcon('karaoke', 'Karaoke', MicVocal, 'comedy, open mic, singing, choir'),
  defineIcon('nightclub', 'Nightclub', Speaker, 'club, dance, dancing, disco, techno'),
  defineIcon('theater', 'Theatre', Drama, 'theater, drama, musical, show'),
  defineIcon('opera', 'Opera', Theater, 'stage, ballet, concert hall'),
  defineIcon('cinema', 'Cinema', Popcorn, 'movie, film, popcorn'),
  defineIcon('film-set', 'Film set', Clapperboard, 'filming, film location, movie'),
  defineIcon('ticket', 'Ticket', Ticket, 'event, attraction, box office'),
  defineIcon('party', 'Party', PartyPopper, 'festival, celebration, fun'),
  defineIcon('carnival', 'Carnival', VenetianMask, 'mask, costume, cabaret'),
  defineIcon('playground', 'Playground', Swing, 'play, kid, child, children, swing'),
  defineIcon('funfair', 'Funfair', FerrisWheel, 'fair, ferris wheel, fairground'),
  defineIcon('theme-park', 'Theme park', RollerCoaster, 'amusement park, roller coaster'),
  defineIcon('balloon', 'Balloon', Balloon, 'circus, kid, playground'),
  defineIcon('arcade', 'Arcade', Joystick, 'pinball, retro, joystick'),
  defineIcon('gaming', 'Gaming', Gamepad2, 'video game, game, esports'),
  defineIcon('board-games', 'Board game', Dices, 'dice, tabletop'),
  defineIcon('casino', 'Casino', Spade, 'poker, card, betting'),
  defineIcon('chess', 'Chess', ChessKnight, 'knight, horse, riding, stable'),
  defineIcon('escape-room', 'Escape room', Puzzle, 'puzzle, quiz, trivia'),
  defineIcon('nightlife', 'Nightlife', MoonStar, 'night, late, moon, going out'),
  defineIcon('birthday', 'Birthday', Cake, 'anniversary, cake'),
];
