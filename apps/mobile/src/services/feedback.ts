import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Vibration, type HostInstance } from 'react-native';
import { didSucceed } from './did-succeed';

export interface FeedbackService {
  /** Speaks `message` through the screen reader, if one is running. */
  announce(message: string): void;
  /** Moves the screen reader's focus. */
  focusElement(element: HostInstance): void;
  vibrate(): void;
  setKeepAwake(isEnabled: boolean): Promise<boolean>;
}

/** Long enough to be felt in a pocket on a moving train, unlike a haptic tap. */
const ALERT_PATTERN_MS = [0, 500, 200, 500];

export const deviceFeedback: FeedbackService = {
  announce: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  vibrate: () => Vibration.vibrate(ALERT_PATTERN_MS),
  setKeepAwake: (isEnabled) =>
    didSucceed(isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
