import { deviceHandoff, type HandoffService } from '@raseef/mobile/src/services/handoff';
import { isAllowedLink } from '@raseef/shared';

export const browserHandoff: HandoffService = {
  ...deviceHandoff,

  // expo-linking would navigate the preview's own tab away.
  async openLink(url) {
    if (isAllowedLink(url)) window.open(url, '_blank', 'noopener,noreferrer');
    return isAllowedLink(url);
  },

  // A page cannot open the browser's settings.
  openSettings: () => Promise.resolve(false),
};
