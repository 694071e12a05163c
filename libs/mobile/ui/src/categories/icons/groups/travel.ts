import Backpack from 'lucide-react-native/icons/backpack';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BedSingle from 'lucide-react-native/icons/bed-single';
import Caravan from 'lucide-react-native/icons/caravan';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Earth from 'lucide-react-native/icons/earth';
import Hotel from 'lucide-react-native/icons/hotel';
import Info from 'lucide-react-native/icons/info';
import Luggage from 'lucide-react-native/icons/luggage';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Van from 'lucide-react-native/icons/van';
import { defineIcon } from '../CategoryIcon';

export const TRAVEL_ICONS = [
  defineIcon('bed', 'Bed', BedDouble, 'stay, sleep, accommodation, guesthouse, hotel'),
  defineIcon('hotel', 'Hotel', Hotel, 'motel, resort, inn'),
  defineIcon('hostel', 'Hostel', BedSingle, 'dorm, bunk, backpacker'),
  defineIcon('reception', 'Reception', ConciergeBell, 'concierge, lobby, check in'),
  defineIcon('caravan', 'Caravan', Caravan, 'motorhome, rv, trailer, camping'),
  defineIcon('camper', 'Camper van', Van, 'campervan, van, vanlife, minibus'),
  defineIcon('luggage', 'Luggage', Luggage, 'trip, travel, suitcase, weekend'),
  defineIcon('backpack', 'Backpack', Backpack, 'backpacking, day trip, rucksack'),
  defineIcon('world', 'World', Earth, 'globe, abroad, country, international'),
  defineIcon('map', 'Map', MapIcon, 'tour, guide, region, area'),
  defineIcon('route', 'Route', Route, 'itinerary, journey, stopover'),
  defineIcon('information', 'Information', Info, 'tourist, visitor centre, help'),
];
