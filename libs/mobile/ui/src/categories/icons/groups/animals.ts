import Bird from 'lucide-react-native/icons/bird';
import Birdhouse from 'lucide-react-native/icons/birdhouse';
import Bug from 'lucide-react-native/icons/bug';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import Duck from 'lucide-react-native/icons/duck';
import Panda from 'lucide-react-native/icons/panda';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import Shell from 'lucide-react-native/icons/shell';
import Squirrel from 'lucide-react-native/icons/squirrel';
import Turtle from 'lucide-react-native/icons/turtle';
import { defineIcon } from '../CategoryIcon';

export const ANIMAL_ICONS = [
  defineIcon('animals', 'Animal', PawPrint, 'pet, vet, paw, wildlife, safari'),
  defineIcon('dog', 'Dog', Dog, 'puppy, dog walk, kennel'),
  defineIcon('cat', 'Cat', Cat, 'kitten, cattery'),
  defineIcon('bird', 'Bird', Bird, 'birdwatching, birding, aviary'),
  defineIcon('birdhouse', 'Birdhouse', Birdhouse, 'nest, bird hide'),
  defineIcon('duck', 'Duck', Duck, 'pond, wetland, waterfowl'),
  defineIcon('zoo', 'Zoo', Panda, 'panda, bear, sanctuary'),
  defineIcon('rabbit', 'Rabbit', Rabbit, 'petting zoo, bunny, easter'),
  defineIcon('squirrel', 'Squirrel', Squirrel, 'wildlife, woodland'),
  defineIcon('turtle', 'Turtle', Turtle, 'tortoise, reptile, reef'),
  defineIcon('shell', 'Shell', Shell, 'rock pool, tide pool, beachcombing'),
  defineIcon('insect', 'Insect', Bug, 'bug, beetle, bee, butterfly'),
];
