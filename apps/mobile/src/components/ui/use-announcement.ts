import { createContext, useContext, useEffect } from 'react';
import { useServices } from '../../services/services';

/** Speaks `message` through the screen reader whenever it changes, unless its screen is hidden. */
export function useAnnouncement(message: string | undefined): void {
  const { feedback } = useServices();
  const isVisible = useContext(ScreenVisibilityContext);
  useEffect(() => {
    if (message !== undefined && isVisible()) feedback.announce(message);
  }, [feedback, isVisible, message]);
}

/** Whether the enclosing screen is in front. Screens behind it stay mounted. */
export const ScreenVisibilityContext = createContext<() => boolean>(() => true);
