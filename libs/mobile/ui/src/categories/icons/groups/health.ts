import Baby from 'lucide-react-native/icons/baby';
import Bath from 'lucide-react-native/icons/bath';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Flower from 'lucide-react-native/icons/flower';
import Glasses from 'lucide-react-native/icons/glasses';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Hospital from 'lucide-react-native/icons/hospital';
import PersonWheelchair from 'lucide-react-native/icons/person-wheelchair';
import Pill from 'lucide-react-native/icons/pill';
import Scissors from 'lucide-react-native/icons/scissors';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Toothbrush from 'lucide-react-native/icons/toothbrush';
import { defineIcon } from '../CategoryIcon';

export const HEALTH_ICONS = [
  defineIcon('hospital', 'Hospital', Hospital, 'clinic, medical, emergency'),
  defineIcon('doctor', 'Doctor', Stethoscope, 'gp, surgery, physician'),
  defineIcon('pharmacy', 'Pharmacy', Pill, 'chemist, drugstore, medicine'),
  defineIcon('dentist', 'Dentist', Toothbrush, 'dental, teeth, orthodontist'),
  defineIcon('optician', 'Optician', Glasses, 'glasses, optometrist, eyewear'),
  defineIcon('first-aid', 'First aid', BriefcaseMedical, 'paramedic, ambulance'),
  defineIcon('health', 'Health', HeartPulse, 'defibrillator, physio, therapy'),
  defineIcon('spa', 'Spa', Flower, 'wellness, massage, relax, retreat'),
  defineIcon('sauna', 'Sauna', Bath, 'bath, steam, hammam'),
  defineIcon('hairdresser', 'Hairdresser', Scissors, 'barber, hair, haircut, salon'),
  defineIcon('baby', 'Baby', Baby, 'nursery, daycare, childcare, toddler'),
  defineIcon('accessible', 'Accessible', PersonWheelchair, 'wheelchair, step free'),
];
