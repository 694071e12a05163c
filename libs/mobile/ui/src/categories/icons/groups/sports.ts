import Baseball from 'lucide-react-native/icons/baseball';
import Basketball from 'lucide-react-native/icons/basketball';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import BigWave from 'lucide-react-native/icons/big-wave';
import BowArrow from 'lucide-react-native/icons/bow-arrow';
import Bowling from 'lucide-react-native/icons/bowling';
import BoxingGlove from 'lucide-react-native/icons/boxing-glove';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FootballHelmet from 'lucide-react-native/icons/football-helmet';
import HockeyStick from 'lucide-react-native/icons/hockey-stick';
import IceSkate from 'lucide-react-native/icons/ice-skate';
import Kayak from 'lucide-react-native/icons/kayak';
import LandPlot from 'lucide-react-native/icons/land-plot';
import PersonArmsSpread from 'lucide-react-native/icons/person-arms-spread';
import PersonRunning from 'lucide-react-native/icons/person-running';
import PersonSwimming from 'lucide-react-native/icons/person-swimming';
import RugbyBall from 'lucide-react-native/icons/rugby-ball';
import Shuttlecock from 'lucide-react-native/icons/shuttlecock';
import Target from 'lucide-react-native/icons/target';
import TennisBall from 'lucide-react-native/icons/tennis-ball';
import Trophy from 'lucide-react-native/icons/trophy';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Wind from 'lucide-react-native/icons/wind';
import { defineIcon } from '../CategoryIcon';
import { Climber, DivingMask, Skateboard, Skier, SoccerBall, Stadium } from '../customGlyphs';

export const SPORT_ICONS = [
  defineIcon('swimming', 'Swimming', PersonSwimming, 'swim, bathing, water'),
  defineIcon('pool', 'Pool', WavesLadder, 'swimming pool, lido, water park'),
  defineIcon('surfing', 'Surfing', BigWave, 'surf, wave, bodyboarding'),
  defineIcon('kayak', 'Kayak', Kayak, 'kayaking, canoe, paddle, rowing, rafting'),
  defineIcon('running', 'Running', PersonRunning, 'run, jogging, marathon, athletics'),
  defineIcon('gym', 'Gym', Dumbbell, 'fitness, workout, weights, training, sport'),
  defineIcon('yoga', 'Yoga', PersonArmsSpread, 'pilates, meditation, gymnastics'),
  defineIcon('strength', 'Strength', BicepsFlexed, 'calisthenics, climbing gym'),
  defineIcon('football', 'Football', SoccerBall, 'soccer, goal, pitch'),
  defineIcon('american-football', 'American football', FootballHelmet, 'gridiron'),
  defineIcon('rugby', 'Rugby', RugbyBall, 'ball, pitch'),
  defineIcon('basketball', 'Basketball', Basketball, 'hoop, court, netball'),
  defineIcon('baseball', 'Baseball', Baseball, 'softball, ballpark, cricket'),
  defineIcon('tennis', 'Tennis', TennisBall, 'padel, squash, pickleball, court'),
  defineIcon('badminton', 'Badminton', Shuttlecock, 'shuttlecock, racket'),
  defineIcon('volleyball', 'Volleyball', Volleyball, 'beach volleyball, handball'),
  defineIcon('golf', 'Golf', LandPlot, 'minigolf, driving range, putting'),
  defineIcon('bowling', 'Bowling', Bowling, 'skittles, alley'),
  defineIcon('boxing', 'Boxing', BoxingGlove, 'martial art, judo, karate, dojo'),
  defineIcon('hockey', 'Hockey', HockeyStick, 'ice hockey, puck'),
  defineIcon('skating', 'Skating', IceSkate, 'ice rink, ice skating, ice skate'),
  defineIcon('archery', 'Archery', BowArrow, 'bow, arrow, shooting, hunting'),
  defineIcon('wind', 'Wind', Wind, 'kite, kitesurfing, windsurfing, paragliding'),
  defineIcon('stadium', 'Stadium', Stadium, 'arena, match, sports ground'),
  defineIcon('skiing', 'Skiing', Skier, 'ski, snowboarding, slope, piste'),
  defineIcon('climbing', 'Climbing', Climber, 'climb, bouldering, rock climbing, via ferrata'),
  defineIcon('diving', 'Diving', DivingMask, 'dive, scuba, snorkel, snorkelling'),
  defineIcon('skateboarding', 'Skateboard', Skateboard, 'skate, skatepark, skateboarding'),
  defineIcon('darts', 'Darts', Target, 'target, bullseye, shooting range'),
  defineIcon('trophy', 'Trophy', Trophy, 'tournament, competition, cup'),
];
