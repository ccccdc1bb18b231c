import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GavelIcon from 'lucide-react-native/icons/gavel';
import HardHatIcon from 'lucide-react-native/icons/hard-hat';
import ImagesIcon from 'lucide-react-native/icons/images';
import InfoIcon from 'lucide-react-native/icons/info';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import LayersIcon from 'lucide-react-native/icons/layers';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageSquareTextIcon from 'lucide-react-native/icons/message-square-text';
import PhoneIcon from 'lucide-react-native/icons/phone';
import RouteIcon from 'lucide-react-native/icons/route';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import StoreIcon from 'lucide-react-native/icons/store';

export const SECTION_ICONS = {
  trip: RouteIcon,
  map: MapIcon,
  nearest: LocateFixedIcon,
  landmarks: LandmarkIcon,
  subscriptions: CreditCardIcon,
  zones: LayersIcon,
  fines: GavelIcon,
  info: InfoIcon,
  safety: ShieldCheckIcon,
  accessibility: AccessibilityIcon,
  projects: HardHatIcon,
  media: ImagesIcon,
  contact: PhoneIcon,
  complaints: MessageSquareTextIcon,
  tenders: FileTextIcon,
  commercial: StoreIcon,
  advertising: MegaphoneIcon,
};

/** Also the section's route and its message key. */
export type SectionName = keyof typeof SECTION_ICONS;

export const SECTION_GROUPS = [
  { titleKey: 'travelGroup', columnCount: 2, sections: ['trip', 'map', 'nearest', 'landmarks'] },
  {
    titleKey: 'ridingGroup',
    columnCount: 3,
    sections: ['subscriptions', 'zones', 'fines', 'info', 'safety', 'accessibility'],
  },
  {
    titleKey: 'newsGroup',
    columnCount: 2,
    sections: ['projects', 'media', 'contact', 'complaints'],
  },
  { titleKey: 'businessGroup', columnCount: 3, sections: ['tenders', 'commercial', 'advertising'] },
] as const;
