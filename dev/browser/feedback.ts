import { deviceFeedback, type FeedbackService } from '@raseef/mobile/src/services/feedback';

const MAX_ANNOUNCEMENT_COUNT = 5;

export const browserFeedback: FeedbackService = {
  ...deviceFeedback,

  announce(message) {
    const liveRegion = document.getElementById('announcements');
    if (!liveRegion) return;
    liveRegion.append(Object.assign(document.createElement('p'), { textContent: message }));
    if (liveRegion.childElementCount > MAX_ANNOUNCEMENT_COUNT)
      liveRegion.firstElementChild?.remove();
  },

  focusElement(element) {
    if (!(element instanceof HTMLElement)) return;
    element.tabIndex = -1;
    element.focus({ preventScroll: true });
  },
};
