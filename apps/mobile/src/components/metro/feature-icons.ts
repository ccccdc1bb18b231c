import type { FeatureType } from '@raseef/shared';
import type { LucideIcon } from 'lucide-react-native';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import ArmchairIcon from 'lucide-react-native/icons/armchair';
import ChevronsUpDownIcon from 'lucide-react-native/icons/chevrons-up-down';
import SirenIcon from 'lucide-react-native/icons/siren';
import TicketIcon from 'lucide-react-native/icons/ticket';
import Volume2Icon from 'lucide-react-native/icons/volume-2';

export const FEATURE_ICONS: Record<FeatureType, LucideIcon> = {
  wheelchair: AccessibilityIcon,
  elevator: ChevronsUpDownIcon,
  ticketOutlet: TicketIcon,
  reservedSeats: ArmchairIcon,
  lightAlarm: SirenIcon,
  audioAlarm: Volume2Icon,
};
