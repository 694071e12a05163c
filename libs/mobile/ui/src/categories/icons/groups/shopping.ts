import Disc3 from 'lucide-react-native/icons/disc-3';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Groceries from 'lucide-react-native/icons/groceries';
import Hammer from 'lucide-react-native/icons/hammer';
import Handbag from 'lucide-react-native/icons/handbag';
import Jacket from 'lucide-react-native/icons/jacket';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Pencil from 'lucide-react-native/icons/pencil';
import PerfumeBottle from 'lucide-react-native/icons/perfume-bottle';
import PlantPot from 'lucide-react-native/icons/plant-pot';
import RockingChair from 'lucide-react-native/icons/rocking-chair';
import Rose from 'lucide-react-native/icons/rose';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sofa from 'lucide-react-native/icons/sofa';
import Spool from 'lucide-react-native/icons/spool';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import Store from 'lucide-react-native/icons/store';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import Watch from 'lucide-react-native/icons/watch';
import { defineIcon } from '../CategoryIcon';

export const SHOPPING_ICONS = [
  defineIcon('shopping', 'Shopping', ShoppingBag, 'mall, outlet, bag'),
  defineIcon('shop', 'Shop', Store, 'store, kiosk, corner shop'),
  defineIcon('supermarket', 'Supermarket', ShoppingCart, 'trolley, cart, grocery'),
  defineIcon('market', 'Market', ShoppingBasket, 'bazaar, flea market, stall, basket'),
  defineIcon('groceries', 'Grocery', Groceries, 'grocer, food shop, provisions'),
  defineIcon('clothes', 'Clothes', Shirt, 'clothing, fashion, shirt'),
  defineIcon('vintage', 'Vintage', Jacket, 'second hand, thrift, charity shop, jacket'),
  defineIcon('boutique', 'Boutique', Handbag, 'handbag, accessory, luxury'),
  defineIcon('shoes', 'Shoe', SportShoe, 'sneaker, trainer, cobbler'),
  defineIcon('jewelry', 'Jewellery', Gem, 'jewelry, gem, hidden gem, diamond'),
  defineIcon('watch', 'Watchmaker', Watch, 'wristwatch, clock'),
  defineIcon('perfume', 'Perfume', PerfumeBottle, 'cosmetics, beauty, fragrance'),
  defineIcon('gift', 'Gift', Gift, 'present, souvenir'),
  defineIcon('florist', 'Florist', Rose, 'flower shop, rose, bouquet'),
  defineIcon('plants', 'Plant', PlantPot, 'garden centre, houseplant'),
  defineIcon('furniture', 'Furniture', Sofa, 'sofa, interior, homeware'),
  defineIcon('antiques', 'Antique', RockingChair, 'collectible, auction'),
  defineIcon('toys', 'Toy', ToyBrick, 'brick, model, hobby'),
  defineIcon('records', 'Record', Disc3, 'vinyl, album, music shop'),
  defineIcon('electronics', 'Electronics', Smartphone, 'phone, mobile, gadget'),
  defineIcon('hardware', 'Hardware', Hammer, 'diy, tool, workshop'),
  defineIcon('crafts', 'Craft', Spool, 'fabric, sewing, tailor, yarn, haberdashery'),
  defineIcon('stationery', 'Stationery', Pencil, 'pen, paper, drawing, sketching'),
  defineIcon('newsagent', 'Newsagent', Newspaper, 'newspaper, magazine, news'),
];
