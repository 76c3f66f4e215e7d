import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import House from 'lucide-react-native/icons/house';

export const NAMED_PLACE_KINDS = [
  { kind: 'home', title: 'Home', icon: House },
  { kind: 'work', title: 'Work', icon: BriefcaseBusiness },
] as const;
