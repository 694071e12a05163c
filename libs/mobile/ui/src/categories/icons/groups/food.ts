import Apple from 'lucide-react-native/icons/apple';
import Avocado from 'lucide-react-native/icons/avocado';
import Beef from 'lucide-react-native/icons/beef';
import BowlChopsticks from 'lucide-react-native/icons/bowl-chopsticks';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Candy from 'lucide-react-native/icons/candy';
import Carrot from 'lucide-react-native/icons/carrot';
import Cheese from 'lucide-react-native/icons/cheese';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Cherry from 'lucide-react-native/icons/cherry';
import ChocolateBar from 'lucide-react-native/icons/chocolate-bar';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Croissant from 'lucide-react-native/icons/croissant';
import Cupcake from 'lucide-react-native/icons/cupcake';
import Dessert from 'lucide-react-native/icons/dessert';
import Donut from 'lucide-react-native/icons/donut';
import Drumstick from 'lucide-react-native/icons/drumstick';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Fish from 'lucide-react-native/icons/fish';
import Ham from 'lucide-react-native/icons/ham';
import Hamburger from 'lucide-react-native/icons/hamburger';
import HandPlatter from 'lucide-react-native/icons/hand-platter';
import IceCreamBowl from 'lucide-react-native/icons/ice-cream-bowl';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import PaperBag from 'lucide-react-native/icons/paper-bag';
import Pizza from 'lucide-react-native/icons/pizza';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Vegan from 'lucide-react-native/icons/vegan';
import Wheat from 'lucide-react-native/icons/wheat';
import WheatOff from 'lucide-react-native/icons/wheat-off';
import { defineIcon } from '../CategoryIcon';
import { Sushi } from '../customGlyphs';

export const FOOD_ICONS = [
  defineIcon('restaurant', 'Restaurant', Utensils, 'dinner, food, eat, eating, lunch'),
  defineIcon('bistro', 'Bistro', UtensilsCrossed, 'diner, canteen, brasserie, restaurant'),
  defineIcon('fine-dining', 'Fine dining', ChefHat, 'chef, gourmet, restaurant'),
  defineIcon('tapas', 'Tapas', HandPlatter, 'buffet, catering, meze, dining'),
  defineIcon('pizza', 'Pizza', Pizza, 'pizzeria, italian, slice'),
  defineIcon('burger', 'Burger', Hamburger, 'hamburger, fast food'),
  defineIcon('sandwich', 'Sandwich', Sandwich, 'deli, snack, lunch, kebab'),
  defineIcon('noodles', 'Noodles', BowlChopsticks, 'noodle, ramen, asian, chinese, thai'),
  defineIcon('soup', 'Soup', Soup, 'stew, curry, indian, pasta, dumpling, pho'),
  defineIcon('salad', 'Salad', Salad, 'healthy, poke, bowl'),
  defineIcon('vegan', 'Vegan', Vegan, 'vegetarian, veggie, plant based'),
  defineIcon('steak', 'Steak', Beef, 'steakhouse, meat, grill, beef'),
  defineIcon('chicken', 'Chicken', Drumstick, 'wings, roast, rotisserie'),
  defineIcon('butcher', 'Butcher', Ham, 'ham, charcuterie, meat'),
  defineIcon('sushi', 'Sushi', Sushi, 'japanese, maki, sashimi'),
  defineIcon('fish', 'Fish', Fish, 'fishmonger, aquarium, chippy'),
  defineIcon('seafood', 'Seafood', Shrimp, 'shrimp, prawn, lobster, oyster'),
  defineIcon('breakfast', 'Breakfast', EggFried, 'brunch, egg'),
  defineIcon('bakery', 'Bakery', Croissant, 'croissant, bread, pastry, baker'),
  defineIcon('cheese', 'Cheese', Cheese, 'fondue, dairy, cheesemonger'),
  defineIcon('cooking', 'Cooking', CookingPot, 'kitchen, hotpot, cookery'),
  defineIcon('takeaway', 'Takeaway', PaperBag, 'takeout, street food, food truck'),
  defineIcon('fruit', 'Fruit', Apple, 'apple, orchard, cider'),
  defineIcon('vegetables', 'Vegetables', Carrot, 'greengrocer, farmers market, organic'),
  defineIcon('berries', 'Cherry', Cherry, 'berry, fruit picking'),
  defineIcon('grain', 'Grain', Wheat, 'wheat, mill, harvest'),
  defineIcon('gluten-free', 'Gluten-free', WheatOff, 'coeliac, celiac, allergy'),
  defineIcon('ice-cream', 'Ice cream', IceCreamCone, 'gelato, gelateria, icecream'),
  defineIcon('sundae', 'Sundae', IceCreamBowl, 'frozen yoghurt, ice cream'),
  defineIcon('cake', 'Cake', CakeSlice, 'patisserie, pie, tart'),
  defineIcon('cupcake', 'Cupcake', Cupcake, 'muffin, treat'),
  defineIcon('doughnut', 'Doughnut', Donut, 'donut, bagel'),
  defineIcon('dessert', 'Dessert', Dessert, 'pudding, pancake, waffle'),
  defineIcon('chocolate', 'Chocolate', ChocolateBar, 'chocolatier, cocoa'),
  defineIcon('sweets', 'Sweets', Candy, 'candy, confectionery, sweet shop'),
  defineIcon('avocado', 'Avocado', Avocado, 'mexican, taco, burrito, brunch'),
];
