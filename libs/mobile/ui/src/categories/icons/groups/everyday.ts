import Balcony from 'lucide-react-native/icons/balcony';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Building from 'lucide-react-native/icons/building';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import Factory from 'lucide-react-native/icons/factory';
import Faucet from 'lucide-react-native/icons/faucet';
import FireExtinguisher from 'lucide-react-native/icons/fire-extinguisher';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Handshake from 'lucide-react-native/icons/handshake';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Houses from 'lucide-react-native/icons/houses';
import KeyRound from 'lucide-react-native/icons/key-round';
import Laptop from 'lucide-react-native/icons/laptop';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Package from 'lucide-react-native/icons/package';
import Recycle from 'lucide-react-native/icons/recycle';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Siren from 'lucide-react-native/icons/siren';
import Toilet from 'lucide-react-native/icons/toilet';
import UsersRound from 'lucide-react-native/icons/users-round';
import Warehouse from 'lucide-react-native/icons/warehouse';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import { defineIcon } from '../CategoryIcon';

export const EVERYDAY_ICONS = [
  defineIcon('home', 'Home', House, 'house, cottage, address'),
  defineIcon('neighborhood', 'Neighbourhood', Houses, 'neighborhood, village, town, local'),
  defineIcon('city', 'City', BuildingComplex, 'downtown, skyline, urban, skyscraper'),
  defineIcon('apartment', 'Apartment', Building, 'flat, building, property'),
  defineIcon('terrace', 'Terrace', Balcony, 'balcony, rooftop, patio'),
  defineIcon('family', 'Family', HouseHeart, 'relative, parent, childhood'),
  defineIcon('friends', 'Friend', UsersRound, 'people, meetup, community'),
  defineIcon('work', 'Work', Briefcase, 'office, job, business'),
  defineIcon('clients', 'Client', Handshake, 'customer, meeting, partner, supplier'),
  defineIcon('coworking', 'Coworking', Laptop, 'laptop, remote work, desk'),
  defineIcon('wifi', 'Wi-Fi', Wifi, 'wifi, internet, hotspot'),
  defineIcon('school', 'School', School, 'kindergarten, class, education'),
  defineIcon('university', 'University', GraduationCap, 'college, campus, course'),
  defineIcon('bank', 'Bank', Banknote, 'atm, cash, money, exchange'),
  defineIcon('post', 'Post', Mailbox, 'post office, mail, postbox, letter'),
  defineIcon('parcel', 'Parcel', Package, 'package, locker, collection point'),
  defineIcon('laundry', 'Laundry', WashingMachine, 'launderette, laundromat, dry cleaner'),
  defineIcon('toilet', 'Toilet', Toilet, 'wc, restroom, loo, bathroom'),
  defineIcon('shower', 'Shower', ShowerHead, 'wash, changing room'),
  defineIcon('tap', 'Tap', Faucet, 'faucet, water point, plumber'),
  defineIcon('recycling', 'Recycling', Recycle, 'recycle, waste, rubbish, bottle bank'),
  defineIcon('repair', 'Repair', Wrench, 'service, maintenance, spanner'),
  defineIcon('police', 'Police', Siren, 'siren, emergency, security'),
  defineIcon('fire-station', 'Fire station', FireExtinguisher, 'fire brigade'),
  defineIcon('court', 'Law', Scale, 'lawyer, courthouse, notary, embassy, government'),
  defineIcon('charity', 'Charity', HandHeart, 'volunteer, volunteering, donation'),
  defineIcon('factory', 'Factory', Factory, 'industry, industrial, urbex'),
  defineIcon('warehouse', 'Warehouse', Warehouse, 'storage, depot, barn'),
  defineIcon('building-site', 'Building site', HardHat, 'construction, project'),
  defineIcon('key', 'Key', KeyRound, 'locksmith, viewing, house hunting, rent'),
];
