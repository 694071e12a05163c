import { DEFAULT_ICON_KEY } from '@pinfold/domain';
import Award from 'lucide-react-native/icons/award';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Calendar from 'lucide-react-native/icons/calendar';
import CandyCane from 'lucide-react-native/icons/candy-cane';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Ghost from 'lucide-react-native/icons/ghost';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Rainbow from 'lucide-react-native/icons/rainbow';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Sun from 'lucide-react-native/icons/sun';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleExclamationPoint from 'lucide-react-native/icons/triangle-exclamation-point';
import Umbrella from 'lucide-react-native/icons/umbrella';
import Zap from 'lucide-react-native/icons/zap';
import { defineIcon } from '../CategoryIcon';

export const DEFAULT_ICON = defineIcon(DEFAULT_ICON_KEY, 'Pin', MapPin, 'marker, default, other');

export const SYMBOL_ICONS = [
  DEFAULT_ICON,
  defineIcon('star', 'Star', Star, 'best, top, highlight, must see'),
  defineIcon('heart', 'Heart', Heart, 'favourite, favorite, love, romantic, date, wedding'),
  defineIcon('bookmark', 'Bookmark', Bookmark, 'want to go, to visit, to try, wishlist'),
  defineIcon('flag', 'Flag', Flag, 'bucket list, to do, destination, start'),
  defineIcon('check', 'Tick', CircleCheck, 'check, visited, been, done'),
  defineIcon('thumbs-up', 'Thumbs up', ThumbsUp, 'recommended, recommendation, tip'),
  defineIcon('thumbs-down', 'Thumbs down', ThumbsDown, 'avoid, never again'),
  defineIcon('award', 'Award', Award, 'prize, winner, medal'),
  defineIcon('sparkles', 'Sparkles', Sparkles, 'special, magic, memory'),
  defineIcon('idea', 'Idea', Lightbulb, 'inspiration, light bulb'),
  defineIcon('question', 'Question', CircleQuestionMark, 'maybe, unknown, unsure'),
  defineIcon('warning', 'Warning', TriangleExclamationPoint, 'danger, hazard, caution'),
  defineIcon('secret', 'Secret', Lock, 'private, lock, hidden'),
  defineIcon('flame', 'Flame', Flame, 'fire, hot, spicy, trending'),
  defineIcon('lightning', 'Lightning', Zap, 'power, electricity, quick'),
  defineIcon('sun', 'Sun', Sun, 'summer, sunny, sunshine'),
  defineIcon('rain', 'Rain', Umbrella, 'rainy, umbrella, indoor'),
  defineIcon('rainbow', 'Rainbow', Rainbow, 'pride, queer, lgbt'),
  defineIcon('christmas', 'Christmas', CandyCane, 'xmas, festive, advent'),
  defineIcon('ghost', 'Ghost', Ghost, 'haunted, halloween, abandoned'),
  defineIcon('budget', 'Budget', PiggyBank, 'cheap, bargain, deal'),
  defineIcon('calendar', 'Calendar', Calendar, 'plan, planned, appointment'),
  defineIcon('clock', 'Clock', Clock, 'later, someday, time, hours'),
];
