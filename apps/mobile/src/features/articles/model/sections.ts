import type { ArticleSection } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import HardHatIcon from 'lucide-react-native/icons/hard-hat';
import InfoIcon from 'lucide-react-native/icons/info';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

/** The title key and the icon of each article section. */
export const ARTICLE_SECTION_APPEARANCE = {
  info: { titleKey: 'info', icon: InfoIcon },
  safety: { titleKey: 'safety', icon: ShieldCheckIcon },
  accessibility: { titleKey: 'accessibility', icon: AccessibilityIcon },
  project: { titleKey: 'projects', icon: HardHatIcon },
  press: { titleKey: 'media', icon: NewspaperIcon },
} as const satisfies Record<ArticleSection, unknown>;
