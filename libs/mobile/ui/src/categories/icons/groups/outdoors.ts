import Binoculars from 'lucide-react-native/icons/binoculars';
import Clover from 'lucide-react-native/icons/clover';
import Compass from 'lucide-react-native/icons/compass';
import Dam from 'lucide-react-native/icons/dam';
import FishingRod from 'lucide-react-native/icons/fishing-rod';
import FlameKindling from 'lucide-react-native/icons/flame-kindling';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HotAirBalloon from 'lucide-react-native/icons/hot-air-balloon';
import Leaf from 'lucide-react-native/icons/leaf';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Parasol from 'lucide-react-native/icons/parasol';
import Park from 'lucide-react-native/icons/park';
import PersonCycling from 'lucide-react-native/icons/person-cycling';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Shrub from 'lucide-react-native/icons/shrub';
import Signpost from 'lucide-react-native/icons/signpost';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sprout from 'lucide-react-native/icons/sprout';
import Stone from 'lucide-react-native/icons/stone';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import Telescope from 'lucide-react-native/icons/telescope';
import Tent from 'lucide-react-native/icons/tent';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Tractor from 'lucide-react-native/icons/tractor';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TreePine from 'lucide-react-native/icons/tree-pine';
import Trees from 'lucide-react-native/icons/trees';
import Volcano from 'lucide-react-native/icons/volcano';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import { defineIcon } from '../CategoryIcon';
import {
  Barbecue,
  Cabin,
  Cave,
  Hiker,
  HotSpring,
  Mushroom,
  PicnicTable,
  Waterfall,
} from '../customGlyphs';

export const OUTDOOR_ICONS = [
  defineIcon('mountain', 'Mountain', Mountain, 'viewpoint, peak, summit, hill, climbing'),
  defineIcon('glacier', 'Snowy mountain', MountainSnow, 'glacier, alps, alpine'),
  defineIcon('forest', 'Forest', Trees, 'wood, woodland, nature, national park'),
  defineIcon('camping', 'Camping', Tent, 'camp, campsite, campground, tent'),
  defineIcon('lookout', 'Lookout', Binoculars, 'view, viewpoint, panorama, scenic'),
  defineIcon('sunset', 'Sunset', Sunset, 'dusk, evening, golden hour'),
  defineIcon('sailboat', 'Sailing', Sailboat, 'sail, sailboat, boat, yacht'),
  defineIcon('island', 'Island', TreePalm, 'palm, tropical, holiday, vacation, honeymoon'),
  defineIcon('garden', 'Garden', Flower2, 'botanical, blossom, flower'),
  defineIcon('walk', 'Walk', Footprints, 'walking, stroll, footpath, hike, trail'),
  defineIcon('cycling', 'Cycling', PersonCycling, 'bike, biking, bicycle, mountain bike'),
  defineIcon('hiking', 'Hiking', Hiker, 'hike, trek, trekking, trail, ramble'),
  defineIcon('park', 'Park', Park, 'bench, green space, square, outdoor'),
  defineIcon('compass', 'Compass', Compass, 'explore, adventure, geocache'),
  defineIcon('campfire', 'Campfire', FlameKindling, 'fire pit, bonfire, bushcraft'),
  defineIcon('snow', 'Snow', Snowflake, 'winter, sledging, ice, frost'),
  defineIcon('leaf', 'Leaf', Leaf, 'autumn, foliage, nature reserve'),
  defineIcon('stargazing', 'Stargazing', Telescope, 'telescope, observatory, astronomy'),
  defineIcon('beach', 'Beach', Parasol, 'seaside, coast, sand, parasol, cove'),
  defineIcon('water', 'Water', WavesHorizontal, 'lake, river, sea, ocean, canal, bay'),
  defineIcon('waterfall', 'Waterfall', Waterfall, 'falls, cascade, stream, gorge'),
  defineIcon('volcano', 'Volcano', Volcano, 'crater, lava, geyser'),
  defineIcon('rock', 'Rock', Stone, 'boulder, crag, cliff, stone, geology'),
  defineIcon('tree', 'Tree', TreeDeciduous, 'oak, arboretum, shade'),
  defineIcon('pine', 'Pine', TreePine, 'fir, conifer, evergreen, forest'),
  defineIcon('hedge', 'Hedge', Shrub, 'shrub, bush, maze, heath'),
  defineIcon('meadow', 'Meadow', Clover, 'field, clover, countryside'),
  defineIcon('allotment', 'Allotment', Sprout, 'gardening, seedling, spring'),
  defineIcon('wild-camping', 'Wild camping', TentTree, 'bivouac, glamping, shelter'),
  defineIcon('sunrise', 'Sunrise', Sunrise, 'dawn, morning'),
  defineIcon('signpost', 'Signpost', Signpost, 'trailhead, junction, hike'),
  defineIcon('fishing', 'Fishing', FishingRod, 'angling, rod, fly fishing'),
  defineIcon('farm', 'Farm', Tractor, 'ranch, rural, farm shop, tractor'),
  defineIcon('mine', 'Quarry', Pickaxe, 'mining, fossil, mineral'),
  defineIcon('dam', 'Dam', Dam, 'reservoir, weir'),
  defineIcon('balloon-ride', 'Hot-air balloon', HotAirBalloon, 'ballooning'),
  defineIcon('cave', 'Cave', Cave, 'grotto, cavern, caving'),
  defineIcon('picnic', 'Picnic', PicnicTable, 'rest area, table, bench'),
  defineIcon('barbecue', 'Barbecue', Barbecue, 'bbq, grill, cookout'),
  defineIcon('hot-spring', 'Hot spring', HotSpring, 'thermal, onsen, geothermal'),
  defineIcon('mushroom', 'Mushroom', Mushroom, 'foraging, fungi, truffle'),
  defineIcon('cabin', 'Cabin', Cabin, 'hut, chalet, lodge, refuge, mountain hut'),
];
