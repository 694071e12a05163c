import Anchor from 'lucide-react-native/icons/anchor';
import Bus from 'lucide-react-native/icons/bus';
import CableCar from 'lucide-react-native/icons/cable-car';
import Car from 'lucide-react-native/icons/car';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Engine from 'lucide-react-native/icons/engine';
import EvCharger from 'lucide-react-native/icons/ev-charger';
import Fuel from 'lucide-react-native/icons/fuel';
import Helicopter from 'lucide-react-native/icons/helicopter';
import Moped from 'lucide-react-native/icons/moped';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Plane from 'lucide-react-native/icons/plane';
import Road from 'lucide-react-native/icons/road';
import Scooter from 'lucide-react-native/icons/scooter';
import Ship from 'lucide-react-native/icons/ship';
import ShipWheel from 'lucide-react-native/icons/ship-wheel';
import SquareLetterP from 'lucide-react-native/icons/square-letter-p';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TrainFront from 'lucide-react-native/icons/train-front';
import TrainFrontTunnel from 'lucide-react-native/icons/train-front-tunnel';
import TrainTrack from 'lucide-react-native/icons/train-track';
import TramFront from 'lucide-react-native/icons/tram-front';
import Truck from 'lucide-react-native/icons/truck';
import { defineIcon } from '../CategoryIcon';

export const TRANSPORT_ICONS = [
  defineIcon('parking', 'Parking', SquareLetterP, 'car park, parking lot, park and ride'),
  defineIcon('car', 'Car', Car, 'drive, driving, car hire, rental'),
  defineIcon('taxi', 'Taxi', CarTaxiFront, 'cab, rank, pickup'),
  defineIcon('fuel', 'Fuel', Fuel, 'petrol, gas, diesel, petrol station, gas station'),
  defineIcon('charging', 'Charging', EvCharger, 'charger, ev, electric car'),
  defineIcon('garage', 'Garage', Engine, 'mechanic, engine, car repair'),
  defineIcon('road', 'Road', Road, 'road trip, motorway, highway, street'),
  defineIcon('bus', 'Bus', Bus, 'bus stop, coach, public transport'),
  defineIcon('tram', 'Tram', TramFront, 'streetcar, light rail, trolley'),
  defineIcon('train', 'Train', TrainFront, 'station, railway, rail, transport'),
  defineIcon('metro', 'Metro', TrainFrontTunnel, 'subway, underground, tube, tunnel'),
  defineIcon('railway', 'Railway line', TrainTrack, 'track, trainspotting'),
  defineIcon('airport', 'Airport', Plane, 'plane, flight, airfield, aviation'),
  defineIcon('helicopter', 'Helicopter', Helicopter, 'heliport, helipad'),
  defineIcon('ferry', 'Ferry', Ship, 'ship, cruise, boat'),
  defineIcon('harbor', 'Harbour', Anchor, 'harbor, marina, port, anchorage, pier'),
  defineIcon('boat-hire', 'Boat hire', ShipWheel, 'charter, helm, maritime'),
  defineIcon('cable-car', 'Cable car', CableCar, 'gondola, ski lift, funicular'),
  defineIcon('motorbike', 'Motorbike', Motorbike, 'motorcycle, biker'),
  defineIcon('moped', 'Moped', Moped, 'delivery, scooter'),
  defineIcon('scooter', 'Scooter', Scooter, 'kick scooter'),
  defineIcon('racetrack', 'Racetrack', SteeringWheel, 'karting, racing, motorsport'),
  defineIcon('truck', 'Truck', Truck, 'lorry, freight, removals'),
  defineIcon('roadworks', 'Roadworks', TrafficCone, 'traffic, cone, diversion'),
];
