import Amphora from 'lucide-react-native/icons/amphora';
import Atom from 'lucide-react-native/icons/atom';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bridge from 'lucide-react-native/icons/bridge';
import Camera from 'lucide-react-native/icons/camera';
import Castle from 'lucide-react-native/icons/castle';
import ChessRook from 'lucide-react-native/icons/chess-rook';
import Church from 'lucide-react-native/icons/church';
import Crown from 'lucide-react-native/icons/crown';
import Dome from 'lucide-react-native/icons/dome';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import HandsFolded from 'lucide-react-native/icons/hands-folded';
import ImageIcon from 'lucide-react-native/icons/image';
import Landmark from 'lucide-react-native/icons/landmark';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lighthouse from 'lucide-react-native/icons/lighthouse';
import Mosque from 'lucide-react-native/icons/mosque';
import Orbit from 'lucide-react-native/icons/orbit';
import Palette from 'lucide-react-native/icons/palette';
import Pyramid from 'lucide-react-native/icons/pyramid';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Swords from 'lucide-react-native/icons/swords';
import Tombstone from 'lucide-react-native/icons/tombstone';
import { defineIcon } from '../CategoryIcon';
import { Fountain, Obelisk, Pagoda, Ruins, StarOfDavid, Torii } from '../customGlyphs';

export const SIGHT_ICONS = [
  defineIcon('museum', 'Museum', Landmark, 'landmark, culture, history'),
  defineIcon('castle', 'Castle', Castle, 'palace, fort, fortress, chateau'),
  defineIcon('tower', 'Tower', ChessRook, 'city wall, medieval'),
  defineIcon('church', 'Church', Church, 'cathedral, chapel, abbey, monastery'),
  defineIcon('mosque', 'Mosque', Mosque, 'minaret, masjid'),
  defineIcon('synagogue', 'Synagogue', StarOfDavid, 'jewish, kosher'),
  defineIcon('temple', 'Temple', Pagoda, 'pagoda, buddhist, hindu'),
  defineIcon('shrine', 'Shrine', Torii, 'torii, shinto, japan'),
  defineIcon('worship', 'Worship', HandsFolded, 'prayer, pilgrimage, sacred'),
  defineIcon('monument', 'Monument', Obelisk, 'obelisk, statue, sculpture'),
  defineIcon('ruins', 'Ruin', Ruins, 'column, ancient, excavation'),
  defineIcon('bell', 'Bell', Bell, 'bell tower, belfry, carillon'),
  defineIcon('dome', 'Dome', Dome, 'basilica, parliament, capitol'),
  defineIcon('pyramid', 'Pyramid', Pyramid, 'ancient, wonder, heritage, unesco'),
  defineIcon('archaeology', 'Archaeology', Amphora, 'roman, pottery, ceramic, historic'),
  defineIcon('lighthouse', 'Lighthouse', Lighthouse, 'beacon, cape, coast'),
  defineIcon('bridge', 'Bridge', Bridge, 'viaduct, aqueduct, crossing'),
  defineIcon('memorial', 'Memorial', Tombstone, 'cemetery, graveyard, grave'),
  defineIcon('art', 'Art', Palette, 'painting, artist, studio'),
  defineIcon('gallery', 'Gallery', ImageIcon, 'exhibition, picture, art'),
  defineIcon('street-art', 'Street art', SprayCan, 'graffiti, mural'),
  defineIcon('architecture', 'Architecture', DraftingCompass, 'design, architect'),
  defineIcon('camera', 'Camera', Camera, 'photo, photography, sight, sightseeing'),
  defineIcon('book', 'Book', BookOpen, 'bookshop, bookstore, reading, literature'),
  defineIcon('library', 'Library', LibraryBig, 'archive, book, study'),
  defineIcon('crown', 'Crown', Crown, 'royal, palace, king, queen'),
  defineIcon('battlefield', 'Battlefield', Swords, 'battle, sword, fencing'),
  defineIcon('science', 'Science', Atom, 'physics, discovery, technology'),
  defineIcon('planetarium', 'Planetarium', Orbit, 'planet, orbit, astronomy'),
  defineIcon('fountain', 'Fountain', Fountain, 'well, splash, water'),
];
