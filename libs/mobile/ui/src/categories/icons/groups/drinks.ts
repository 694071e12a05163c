import Barrel from 'lucide-react-native/icons/barrel';
import Beer from 'lucide-react-native/icons/beer';
import BottleWine from 'lucide-react-native/icons/bottle-wine';
import Citrus from 'lucide-react-native/icons/citrus';
import Coffee from 'lucide-react-native/icons/coffee';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Grape from 'lucide-react-native/icons/grape';
import Hop from 'lucide-react-native/icons/hop';
import Martini from 'lucide-react-native/icons/martini';
import Wine from 'lucide-react-native/icons/wine';
import { defineIcon } from '../CategoryIcon';
import { Teapot } from '../customGlyphs';

export const DRINK_ICONS = [
  defineIcon('coffee', 'Coffee', Coffee, 'cafe, espresso, roastery, roaster'),
  defineIcon('tea', 'Tea', Teapot, 'tearoom, teahouse, teapot, matcha'),
  defineIcon('beer', 'Beer', Beer, 'pub, beer garden, taproom, tavern, pint'),
  defineIcon('brewery', 'Brewery', Hop, 'craft beer, hop, ale'),
  defineIcon('wine', 'Wine', Wine, 'wine bar, tasting, aperitif'),
  defineIcon('cocktail', 'Cocktail', Martini, 'bar, drink, lounge, speakeasy, dive bar'),
  defineIcon('wine-shop', 'Wine shop', BottleWine, 'bottle, off licence, liquor'),
  defineIcon('vineyard', 'Vineyard', Grape, 'winery, grape, wine'),
  defineIcon('distillery', 'Distillery', Barrel, 'whisky, whiskey, gin, cellar, barrel'),
  defineIcon('soft-drink', 'Soft drink', CupSoda, 'soda, bubble tea, milkshake'),
  defineIcon('juice', 'Juice', Citrus, 'smoothie, lemonade, citrus'),
  defineIcon('drinking-water', 'Drinking water', GlassWater, 'refill, glass'),
];
